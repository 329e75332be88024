import { LIMITS } from '@machiakari/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import type { Jpeg, PhotoSource } from '@/types/photos';

// At full quality the picker only copies the file, which is then encoded once, here.
const PICKER_OPTIONS: Picker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };
const SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8, base64: true };

/** Picks and shrinks photos, on a phone or in a browser. `discard` gets each file that the libraries leave behind. */
export function photoPicker(discard: (uri: string) => void): Pick<PhotoSource, 'pick' | 'recover'> {
  /** A small photo is encoded anew as well, since that is what drops its metadata. */
  async function shrink({ uri }: Picker.ImagePickerAsset): Promise<Jpeg> {
    const context = ImageManipulator.manipulate(uri);
    const held: { release(): void }[] = [context];
    try {
      // The picker's own width and height may be 0, or those of the photo before it is turned upright.
      let image = await context.renderAsync();
      held.push(image);
      const longestSide = image.width >= image.height ? 'width' : 'height';
      if (image[longestSide] > LIMITS.photoSidePx) {
        image = await context.resize({ [longestSide]: LIMITS.photoSidePx }).renderAsync();
        held.push(image);
      }
      const saved = await image.saveAsync(SAVE_OPTIONS);
      discard(saved.uri);
      if (!saved.base64) throw new Error('The photo was saved without its data');
      return saved.base64;
    } finally {
      for (const native of held) native.release();
      discard(uri);
    }
  }

  return {
    async pick(origin) {
      // The system's own photo picker needs no permission.
      if (origin === 'camera' && !(await Picker.requestCameraPermissionsAsync()).granted) return 'denied';
      const launch = origin === 'camera' ? Picker.launchCameraAsync : Picker.launchImageLibraryAsync;
      const asset = (await launch(PICKER_OPTIONS)).assets?.[0];
      return asset ? { jpeg: await shrink(asset) } : 'cancelled';
    },

    async recover() {
      const pending = await Picker.getPendingResultAsync();
      const asset = pending && 'assets' in pending && pending.assets?.[0];
      return asset ? shrink(asset) : null;
    },
  };
}
