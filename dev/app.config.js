const path = require('node:path');

const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = expo;

// Native settings and plugins stay in the root config: Expo Go and the browser apply none of them.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments: { ...experiments, typedRoutes: false },
  platforms: [...expo.platforms, 'web'],
  web: { favicon: path.join('..', expo.icon) },
};
