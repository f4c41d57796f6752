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

const on = (displayName, preset, files) => ({
  displayName,
  clearMocks: true,
  preset,
  testMatch: [files],
  transform: {
    '\\.mjs$': require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')}))`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    on('iOS', 'jest-expo', '**/*.native.test.{ts,tsx}'),
    on('Android', 'jest-expo/android', '**/{app,links}.native.test.{ts,tsx}'),
  ],
};
