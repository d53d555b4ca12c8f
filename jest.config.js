const {join} = require('node:path');

const transform = {
  '\\.[cm]?[jt]sx?$': ['babel-jest', {configFile: join(__dirname, 'app/babel.config.js')}],
};

module.exports = {
  projects: [
    {
      displayName: 'core',
      roots: ['core'],
      testRegex: '\\.test\\.ts$',
      transform,
      transformIgnorePatterns: ['node_modules/(?!(nanoevents|@exodus)/)'],
    },
    {
      displayName: 'app',
      roots: ['app'],
      testRegex: '\\.test\\.tsx?$',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/app/src/$1',
        // Metro takes the source. In the CommonJS build, worklets capture all of React Native.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/testing/support/jestSetup.js',
        '<rootDir>/testing/support/nativeFakes.js',
      ],
      transform,
      transformIgnorePatterns: [
        'node_modules/(?!((jest-)?react-native[^/]*|@react-native[^/]*|@react-navigation|@gorhom|@d11|gifted-charts-core|standard-navigation|nanoid|nanoevents|axios|@exodus)/)',
      ],
    },
  ],
};
