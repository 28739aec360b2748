module.exports = {
  dependencies: {
    // Crash reporting sets enableNative to false, so Sentry's Android SDK is left out of the app.
    "@sentry/react-native": { platforms: { android: null } },
  },
}
