module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin leaves its unused components out of release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
