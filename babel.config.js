const { version: runtimeVersion } = require('@babel/runtime/package.json');
const path = require('node:path');

const PRESET = 'module:@react-native/babel-preset';
const TEST_DIRECTORY = path.join(__dirname, 'test');

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Without the version, Babel copies its newer helpers into every module that uses one.
      presets: [[PRESET, { enableBabelRuntime: runtimeVersion }]],
      plugins: ['react-native-paper/babel'],
    },
  },
  overrides: [
    {
      // As with Metro's inline requires, a module loads on first use, so a Jest suite loads few.
      // `exclude` is a function because Metro also loads this file without a `fileName`.
      exclude: fileName => fileName?.startsWith(TEST_DIRECTORY),
      env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};
