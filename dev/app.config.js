const { readFileSync } = require('node:fs');

// Asset paths are relative to the project directory, which here is dev/.
const { expo: release } = JSON.parse(
  readFileSync(require.resolve('../app.json'), 'utf8').replaceAll('"./assets/', '"../assets/'),
);

// Its own identifiers let a development build be installed beside the release.
module.exports = {
  ...release,
  name: `${release.name} Dev`,
  platforms: [...release.platforms, 'web'],
  ios: { ...release.ios, bundleIdentifier: `${release.ios.bundleIdentifier}.dev` },
  android: {
    ...release.android,
    package: `${release.android.package}.dev`,
    // A development build loads its bundle from Metro.
    blockedPermissions: release.android.blockedPermissions.filter(
      (permission) => permission !== 'android.permission.INTERNET',
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: require.resolve(release.icon) },
};
