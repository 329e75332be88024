// Lets this file import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig } from './config/base';
import { releaseConfig } from './config/release';
import { withoutPushVendor } from './config/without-push-vendor';

const IMAGES = './assets/images';

export default (): ExpoConfig => {
  // The web version calls the server that serves it, and so needs none of a phone release's settings.
  const web = process.env.APP_TARGET === 'web';
  const config = web ? baseConfig(IMAGES) : withoutPushVendor(releaseConfig(IMAGES));
  return {
    ...config,
    experiments: { ...config.experiments, typedRoutes: true, ...(web && { baseUrl: '/app' }) },
  };
};
