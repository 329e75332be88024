import { commonWords } from '../constants/i18n/common';
import { defineWords } from '../constants/i18n/define';

/** What the system shows outside the app: its name, and why it asks for each permission. */
export const NATIVE_WORDS = defineWords(
  {
    android: { app_name: commonWords.ja.appName },
    ios: {
      CFBundleDisplayName: commonWords.ja.appName,
      NSLocationWhenInUseUsageDescription:
        '現在地の周辺を地図に表示したり、投稿や見守りの場所を決めたりするために位置情報を使います。',
      NSCameraUsageDescription:
        '投稿に添える、看板や落書き、破損箇所などの写真を撮るためにカメラを使います。',
      NSPhotoLibraryUsageDescription: '投稿に添える写真を選ぶために写真ライブラリを使います。',
    },
  },
  {
    android: { app_name: commonWords.en.appName },
    ios: {
      CFBundleDisplayName: commonWords.en.appName,
      NSLocationWhenInUseUsageDescription:
        'Your location is used to show the map around you, and to set the place of a post or a watch.',
      NSCameraUsageDescription:
        'The camera is used to photograph the sign, graffiti or damage that you report.',
      NSPhotoLibraryUsageDescription: 'Your photo library is used to choose the photo for a report.',
    },
  },
);
