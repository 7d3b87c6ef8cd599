const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['core', 'node_modules'].map(folder => path.join(__dirname, '..', folder)),
  // Babel writes the address into the code, which Metro would otherwise take from its cache.
  cacheVersion: `server:${process.env.VANCLERK_SERVER_URL}`,
});
