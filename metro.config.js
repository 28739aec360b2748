const { getDefaultConfig } = require("@react-native/metro-config")
const { withSentryConfig } = require("@sentry/react-native/metro")

// withSentryConfig leaves Sentry's browser-only and server-only modules out of the bundle.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {
  enableSourceContextInDevelopment: false,
  optionsFile: false,
})
