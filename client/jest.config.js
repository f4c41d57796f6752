const { transform } = require('jest-expo/jest-preset');

// These ship source or ES modules, which Jest cannot run as they are.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@exodus',
  '@reduxjs',
  '@shopify/flash-list',
  'color',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.native.test.{ts,tsx}'],
  testTimeout: 120_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')}))`],
};
