const { getDefaultConfig } = require('expo/metro-config');

const { getMigrationsDigest } = require('./config/migrations-digest');

const config = getDefaultConfig(__dirname);

config.cacheVersion = getMigrationsDigest();

module.exports = config;
