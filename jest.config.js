const esModulePackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@noble",
  "@op-engineering",
  "@scure",
  "@sentry",
  "@shopify",
  "phosphor-react-native",
  "standard-navigation",
]

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!${esModulePackages.join("|")})`],
  modulePathIgnorePatterns: ["<rootDir>/build/"],
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/{core,dev,scripts,server}/**/*.test.ts"],
    },
    {
      ...sharedOptions,
      displayName: "android",
      preset: "@react-native/jest-preset",
      haste: { defaultPlatform: "android", platforms: ["android", "native"] },
      resolver: "react-native-reanimated/jest/resolver",
      setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "<rootDir>/test/app/support/installNativeModules.ts",
      ],
      testMatch: ["<rootDir>/test/app/**/*.test.{ts,tsx}"],
    },
  ],
}
