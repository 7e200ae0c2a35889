const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match a reported stack trace to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
