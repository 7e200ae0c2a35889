const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Watching the whole repository would send a hot update for each file that the server writes.
config.watchFolders = ['src', 'assets', 'node_modules'].map((name) =>
  path.resolve(__dirname, '..', name),
);

module.exports = config;
