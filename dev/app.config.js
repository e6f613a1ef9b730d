const path = require('node:path');

const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.dirname(__dirname), { skipPlugins: true });

// Icons and plugins belong to the native build, which is made from the repository root.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  extra: appConfig.extra,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: appConfig.ios.bundleIdentifier },
  android: { package: appConfig.android.package },
  experiments: { ...appConfig.experiments, typedRoutes: false },
};
