module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    // Mirrors `paths` in tsconfig.json.
    ["module-resolver", { alias: { "@": "./app", core: "./core" } }],
    "react-native-worklets/plugin",
  ],
}
