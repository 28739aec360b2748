const devicePackages = [
  "@notifee/react-native",
  "@op-engineering/op-sqlite",
  "@react-native-async-storage/async-storage",
  "@react-native-community/datetimepicker",
  "@sentry/react-native",
  "react-native-bootsplash",
  "react-native-config",
  "react-native-fs",
  "react-native-get-random-values",
  "react-native-haptic-feedback",
  "react-native-nfc-manager",
  "react-native-share",
  "react-native-view-shot",
  "react-native-vision-camera",
]

module.exports = {
  forbidden: [
    {
      name: "no-circular",
      severity: "error",
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ["type-only"] } },
    },
    {
      name: "no-unresolvable",
      severity: "error",
      from: {},
      to: { couldNotResolve: true },
    },
    {
      name: "core-is-platform-independent",
      comment: "core/ imports only itself and pure JavaScript cryptography and encoding packages.",
      severity: "error",
      from: { path: "^core/" },
      to: { pathNot: "^(core|node_modules/(@noble|@scure))/" },
    },
    {
      name: "shipped-code-excludes-dev-and-test",
      severity: "error",
      from: { path: "^(index\\.js|app/|core/|server/)" },
      to: { path: "^(dev|test)/" },
    },
    {
      name: "server-excludes-app",
      severity: "error",
      from: { path: "^server/" },
      to: { path: "^app/" },
    },
    {
      name: "app-excludes-server-and-node",
      severity: "error",
      from: { path: "^app/" },
      to: { path: "^(server/|node:)" },
    },
    {
      name: "device-packages-only-in-services",
      severity: "error",
      from: { pathNot: "^app/services/" },
      to: { path: `^(app/specs/|node_modules/(${devicePackages.join("|")}))` },
    },
    {
      name: "adapters-only-from-entry-point",
      comment: "Screens and the dev entry point receive services as arguments.",
      severity: "error",
      from: { pathNot: "^(index\\.js|app/services/)" },
      to: { path: "^app/services/" },
    },
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: "tsconfig.json" },
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "node", "default", "types"],
      mainFields: ["react-native", "module", "main", "types"],
    },
  },
}
