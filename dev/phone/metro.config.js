const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const REPOSITORY_ROOT = join(__dirname, '../..');

// With this directory as the project root, the `index` that a debug build requests is the dev entry.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  projectRoot: __dirname,
  watchFolders: [REPOSITORY_ROOT],
  resolver: { blockList: [/[/\\]dev[/\\]\.(data|cache)[/\\]/] },
  // Images and lazy chunks lie outside the project root, and a URL path cannot contain `..`.
  // So an image's path goes in the query, and lazy screens are part of the main bundle, as in a release build.
  transformer: { publicPath: '/assets/?unstable_path=.' },
  server: { rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false') },
});
