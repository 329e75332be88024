import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { devicePhotos } from '@/platform/photos';

const mockDisk = new Map();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: function File(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('');
    return {
      uri,
      exists: mockDisk.has(uri),
      create: () => mockDisk.set(uri, ''),
      write: (content, { encoding }) => mockDisk.set(uri, Buffer.from(content, encoding).toString()),
      delete: () => mockDisk.delete(uri),
    };
  },
}));

let unreleased;
beforeEach(() => {
  jest.resetAllMocks();
  mockDisk.clear();
  unreleased = 0;
});

function nativeObject(fields) {
  unreleased++;
  return { ...fields, release: () => unreleased-- };
}

/** The picker's result for a photo of this size when upright. Its "JPEG" tells how it was saved. */
function picked(width, height, uri = 'file:///cache/ImagePicker/1.heic') {
  mockDisk.set(uri, 'with its location');
  ImageManipulator.manipulate = () => {
    let scale = 1;
    async function saveAsync({ format, base64 }) {
      mockDisk.set('file:///cache/ImageManipulator/1.jpg', '');
      return {
        uri: 'file:///cache/ImageManipulator/1.jpg',
        base64: base64 && `${format} ${width * scale}x${height * scale}`,
      };
    }
    return nativeObject({
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
        return this;
      },
      renderAsync: async () => nativeObject({ width: width * scale, height: height * scale, saveAsync }),
    });
  };
  return { canceled: false, assets: [{ uri, width: 0, height: 0 }] };
}

test.each([
  [4000, 3000, 'jpeg 1600x1200'],
  [3000, 4000, 'jpeg 1200x1600'],
  [800, 600, 'jpeg 800x600'],
])('a photo of %i × %i is saved anew as %s, and leaves nothing behind', async (width, height, jpeg) => {
  Picker.launchImageLibraryAsync.mockResolvedValue(picked(width, height));
  expect(await devicePhotos.pick('library')).toEqual({ jpeg });
  expect([mockDisk.size, unreleased]).toEqual([0, 0]);
  expect(Picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("a file outside the app's cache is not deleted", async () => {
  Picker.launchImageLibraryAsync.mockResolvedValue(picked(800, 600, 'file:///DCIM/1.jpg'));
  await devicePhotos.pick('library');
  expect([...mockDisk.keys()]).toEqual(['file:///DCIM/1.jpg']);
});

test('the camera opens only with permission, and can be cancelled', async () => {
  Picker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  Picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect([await devicePhotos.pick('camera'), await devicePhotos.pick('camera')]).toEqual([
    'denied',
    'cancelled',
  ]);
  expect(Picker.launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('a pending result is recovered only if it holds a photo', async () => {
  for (const [pending, jpeg] of [
    [null, null],
    [{ code: 'E_FAILED' }, null],
    [picked(800, 600), 'jpeg 800x600'],
  ]) {
    Picker.getPendingResultAsync.mockResolvedValue(pending);
    expect(await devicePhotos.recover()).toBe(jpeg);
  }
});

test('an upload gets a file with the photo in it, which goes again even if the upload fails', async () => {
  const upload = devicePhotos.asFormFile(btoa('the pixels'), async ({ uri, name, type }) => {
    throw new Error(`Could not send ${mockDisk.get(uri)} as ${name}, ${type}`);
  });
  await expect(upload).rejects.toThrow('Could not send the pixels as photo.jpg, image/jpeg');
  expect(mockDisk.size).toBe(0);
});
