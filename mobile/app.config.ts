import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Machiakari',
  slug: 'machiakari',
  scheme: 'machiakari',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    ...(process.env.APP_TARGET === 'web' && { baseUrl: '/app' }),
  },
});
