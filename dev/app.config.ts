// Lets this file import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig } from '../mobile/config/base';
import { withoutPushVendor } from '../mobile/config/without-push-vendor';

export default (): ExpoConfig => {
  const base = baseConfig('../mobile/assets/images', 'jp.machiakari.dev');
  const infoPlist = {
    ...base.ios.infoPlist,
    NSLocalNetworkUsageDescription: 'This development build loads its code and data from your computer.',
  };
  return withoutPushVendor({
    ...base,
    slug: 'machiakari-dev',
    scheme: 'machiakari-dev',
    ios: { ...base.ios, infoPlist },
  });
};
