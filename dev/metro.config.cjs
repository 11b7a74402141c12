const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

// The app lies outside this Expo root. Without this, Metro never sees an edit to it.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
