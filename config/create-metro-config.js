const { getDefaultConfig } = require('expo/metro-config');

const { getMigrationsDigest } = require('./migrations-digest');

/** The configuration that the release and dev entries share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.cacheVersion = getMigrationsDigest();
  // A module runs when it is first used, so the Dashboard waits for no document, backup or bank code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
