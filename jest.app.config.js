import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const UNTRANSPILED = [
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@reduxjs|immer|react-redux',
  'd3-geo|d3-array|internmap|supercluster|kdbush',
].join('|');

const project = ({ watchPlugins, passWithNoTests, ...preset }) => ({
  ...preset,
  roots: ['<rootDir>/app', '<rootDir>/test/app'],
  testMatch: ['<rootDir>/test/app/**/*.test.js?(x)'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`, '/node_modules/@react-native/babel-preset/'],
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/nativeModules.js'],
  clearMocks: true,
});

export default { projects: [iosPreset, androidPreset].map(project), testTimeout: 120_000 };
