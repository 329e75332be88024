import { File, Paths } from 'expo-file-system';
import type { PhotoSource } from '@/types/photos';
import { photoPicker } from './photo-picker';

/** The picker's copy of a photo still holds its location. Nothing outside the app's own cache is ever deleted. */
function discard(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

let uploads = 0;

export const devicePhotos: PhotoSource = {
  ...photoPicker(discard),

  async asFormFile(jpeg, upload) {
    // Names repeat with each launch, so a file that was left by a killed app is written over.
    const file = new File(Paths.cache, `upload-${uploads++}.jpg`);
    file.create({ overwrite: true });
    try {
      file.write(jpeg, { encoding: 'base64' });
      // React Native's FormData takes a file as its address, where the web's takes a Blob.
      return await upload({ uri: file.uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    } finally {
      discard(file.uri);
    }
  },
};
