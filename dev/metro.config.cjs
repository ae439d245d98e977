const { availableParallelism } = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The default is one worker on two cores.
config.maxWorkers = availableParallelism();
config.resolver.assetExts.push('tsv', 'woff');

module.exports = config;
