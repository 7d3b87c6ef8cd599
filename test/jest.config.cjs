const path = require('node:path');

const rootDir = path.join(__dirname, '..');

/** These ship Flow, TypeScript or ES modules, and Jest loads only CommonJS. */
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'country-to-currency',
  'uuid',
];

const project = (displayName, folder, platform, setup = []) => ({
  displayName,
  rootDir,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/${folder}/**/*.test.{ts,tsx}`],
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: path.join(rootDir, 'app/babel.config.js') }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/mockNativeLibraries.cjs',
    ...setup,
  ],
});

const PHONE_SETUP = ['<rootDir>/test/phone/support/mockPhoneLibraries.cjs'];

module.exports = {
  // With a cold cache, a file's first test also waits for Babel to compile React Native.
  testTimeout: 60_000,
  projects: [
    project('screens', 'screens', 'ios'),
    project('ios', 'phone', 'ios', PHONE_SETUP),
    project('android', 'phone', 'android', PHONE_SETUP),
  ],
};
