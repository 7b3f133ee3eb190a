// The configuration of release builds. Debug builds load their bundle from `npm start`, which has its own.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readFirebaseOptions } = require('./scripts/readFirebaseOptions');

// Xcode, Gradle and `npm run build` all load this file, so each of them writes the options that index.js imports.
mkdirSync(join(__dirname, 'build'), { recursive: true });
writeFileSync(join(__dirname, 'build/firebaseOptions.json'), JSON.stringify(readFirebaseOptions()));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [join(__dirname, '../node_modules'), join(__dirname, '../packages')],
});
