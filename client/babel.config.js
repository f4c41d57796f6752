// Paper always asks for the native animation driver. A browser has none, and
// react-native-web says so in the console before it animates in JavaScript.
const animateInJavaScript = () => ({
  visitor: {
    ObjectProperty({ node: { key, value } }) {
      if (key.name === 'useNativeDriver' && value.value === true) {
        value.value = false;
      }
    },
  },
});

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.caller((caller) => caller?.platform === 'web')
    ? [animateInJavaScript]
    : [],
  // Leaves the Paper components that the app does not use out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
});
