const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const REPOSITORY_ROOT = join(__dirname, '../..');

// With this directory as the project root, the `index` that a debug build requests is the dev entry.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  projectRoot: __dirname,
  watchFolders: [REPOSITORY_ROOT],
  resolver: { blockList: [/[/\\]dev[/\\]\.(data|cache)[/\\]/] },
});
