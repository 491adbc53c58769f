module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro drops no unused export. This plugin imports each Paper component by its own path.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
