const path = require('node:path');
const {createMetroConfig} = require('../createMetroConfig');

// Expo's dev server calls this on every reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, {resolve, reject}));
  return resolvers;
};

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

module.exports = config;
