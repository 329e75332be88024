import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Machiakari',
  slug: 'machiakari',
  scheme: 'machiakari',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
});
