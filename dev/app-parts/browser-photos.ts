import { photoPicker } from '@/platform/photo-picker';
import type { PhotoSource } from '@/types/photos';

/** Picks and shrinks with the phone's own code; only the files are a browser's. */
export const browserPhotos: PhotoSource = {
  ...photoPicker((uri) => URL.revokeObjectURL(uri)),
  asFormFile: async (jpeg, upload) => upload(await (await fetch(`data:image/jpeg;base64,${jpeg}`)).blob()),
};
