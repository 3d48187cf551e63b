const { getMigrationsDigest } = require('./config/migrations-digest');

module.exports = {
  presets: ['babel-preset-expo'],
  // drizzle's generated migration index imports .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'], cacheKey: getMigrationsDigest() }]],
};
