const packagesShippedUncompiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'color',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // Lets a test import its helpers as 'test/builders', however deep it lies.
  modulePaths: ['<rootDir>'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${packagesShippedUncompiled.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // With a cold cache on two cores, the first screen test compiles the whole app.
  testTimeout: 240_000,
};
