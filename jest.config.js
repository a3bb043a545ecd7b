const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'react-freeze',
  'immer',
  'lucide',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test'],
  testMatch: ['**/*.test.js'],
  testEnvironment: './test/jest/TimeZoneEnvironment.js',
  resolver: './test/jest/resolveModule.js',
  setupFilesAfterEnv: ['./test/jest/setup.js'],
  transform: {...preset.transform, '\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
  fakeTimers: {enableGlobally: true},
  // The first screen test transforms React Native when the cache is cold.
  testTimeout: 120000,
};
