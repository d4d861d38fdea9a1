const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

/** Configures Metro for an Expo project root inside dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, "..")];
  config.resolver.assetExts.push("tflite", "wasm");
  return config;
};
