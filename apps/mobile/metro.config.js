const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Evaluating every module took half of a browser's start, so each is evaluated at its first use.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

// These settings are compiled into the modules that read them, but are not in Metro's cache key.
config.cacheVersion += [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join();

module.exports = config;
