// Lets this file load the server's routes, which are TypeScript.
require('tsx/cjs');

const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { withPreviewRoutes } = require('./server/routes.ts');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = withPreviewRoutes;

module.exports = config;
