const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser's QR decoder is served with the app.
config.resolver.assetExts.push("wasm");

// A browser runs each module when it is first used, so that Home doesn't wait for every screen.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

// These are compiled into the bundle, and Metro's cache doesn't notice when they change.
const { EXPO_PUBLIC_API_URL = "", EXPO_PUBLIC_SENTRY_DSN = "" } = process.env;
config.cacheVersion += EXPO_PUBLIC_API_URL + EXPO_PUBLIC_SENTRY_DSN;

module.exports = config;
