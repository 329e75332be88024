// Packages that ship code which Node cannot load as it is.
const NEED_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'supercluster',
  'kdbush',
];

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/app/support/set-up.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL.join('|')})`],
  })),
};
