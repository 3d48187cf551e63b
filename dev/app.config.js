const { expo: releaseConfig } = require('../app.json');

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
