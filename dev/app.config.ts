// Lets this file import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { baseConfig } from '../mobile/config/base';

export default (): ExpoConfig => ({
  ...baseConfig('../mobile/assets/images', 'jp.machiakari.dev'),
  slug: 'machiakari-dev',
  scheme: 'machiakari-dev',
});
