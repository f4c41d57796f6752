module.exports = {
  dependencies: {
    // Linked into iOS, version 5.0.13 stops the app at launch on RN 0.86.
    'react-native-date-picker': { platforms: { ios: null } },
  },
};
