const path = require('node:path');

const { createMetroConfig } = require('../config/create-metro-config');
const { handleDevRequest } = require('./server/middleware.ts');

const config = createMetroConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) => {
  handleDevRequest(request, response, () => metroMiddleware(request, response, next));
};

module.exports = config;
