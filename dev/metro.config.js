const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const phoneConfig = require('../metro.config');
const { createPhoneHost } = tsx.require('./server/phoneHost.ts', module.filename);

const config = getDefaultConfig(__dirname);
const root = path.dirname(__dirname);

config.watchFolders = [root];
config.resolver.blockList.push(/[\\/]dev[\\/](dist|\.phones)([\\/]|$)/, /[\\/]test-results([\\/]|$)/);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = (metro) => {
  const host = createPhoneHost(path.resolve(root, process.env.GLOVEKEEP_DEV_DIR || 'dev/.phones'));
  return (request, response, next) => host.handle(request, response, () => metro(request, response, next));
};

module.exports = config;
