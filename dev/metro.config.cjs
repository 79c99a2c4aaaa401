const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const release = require("../metro.config.cjs");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = release.resolver.assetExts;

module.exports = config;
