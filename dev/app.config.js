// The dev project: the app's name, version and settings, with the browser as a third platform.
const { name, version, orientation, userInterfaceStyle, extra } = require('../app.json').expo;

module.exports = {
  name,
  slug: 'duples-dev',
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
};
