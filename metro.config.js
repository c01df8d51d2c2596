const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug id that links a crash report to its source map.
const config = getSentryExpoConfig(__dirname);

// With inlineRequires a module runs on first use, so a launch skips the screens that it never shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
