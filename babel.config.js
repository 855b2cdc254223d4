const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Without the version, Babel copies its newer helpers into every module that uses one.
      presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
      plugins: ['react-native-paper/babel'],
    },
  },
};
