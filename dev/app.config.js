const { name, version, orientation, userInterfaceStyle } = require('../app.json').expo;

// The native settings in app.json have no effect in Expo Go or in a browser.
module.exports = {
  name,
  slug: 'tedori-dev',
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
};
