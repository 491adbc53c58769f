const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// Anchored at the project root, because libraries have directories named "server" too.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const serverPattern = new RegExp(`^${serverDirectory.replace(/[^\w/]/g, '\\$&')}`);

module.exports = mergeConfig(defaultConfig, {
  resolver: {blockList: [defaultConfig.resolver.blockList, serverPattern].flat()},
});
