// The phone app's identity plus the web platform. Native builds use the root app.json only.
const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  plugins: expo.plugins.filter(([name]) => name === 'expo-router'),
  web: { output: 'single', favicon: '../assets/logo.png' },
};
