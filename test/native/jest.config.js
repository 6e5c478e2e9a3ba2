const { resolve } = require('node:path');

const rootDir = resolve(__dirname, '../..');

/** These need Babel, for Flow syntax, worklets or the hoisting of `jest.mock`. */
const BABEL_PACKAGES = ['@react-native', 'react-native', 'react-native-zoom-toolkit'];

/** Prefixes of the packages that publish untranspiled source, or only ES modules. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@10play',
  '@exodus',
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@scure',
  'birpc',
  'entities',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uqr',
  'uuid',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  roots: ['<rootDir>/test/native'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/support/setup.js',
  ],
  // With a cold cache, Babel takes minutes on the whole app.
  transform: {
    [`^(?!.*node_modules/(${BABEL_PACKAGES.join('|')})/).*\\.(m?js|tsx?)$`]:
      '<rootDir>/test/native/support/esbuild-transformer.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
});

module.exports = {
  rootDir,
  projects: ['android', 'ios'].map(createProject),
  globalSetup: '<rootDir>/test/native/support/global-setup.js',
  transform: {},
  maxWorkers: 2,
  testTimeout: 60_000,
};
