const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Evaluating every module took half of a browser's start, so each is evaluated at its first use.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

module.exports = config;
