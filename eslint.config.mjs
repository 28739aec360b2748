import js from "@eslint/js"
import prettier from "eslint-config-prettier"
import importPlugin from "eslint-plugin-import"
import reactHooks from "eslint-plugin-react-hooks"
import globals from "globals"
import typescript from "typescript-eslint"

const phosphorRoot = {
  name: "phosphor-react-native",
  allowTypeImports: true,
  message: "The package root doubles the bundle. Import phosphor-react-native/src/icons/<Name>.",
}

const rawTextComponents = {
  name: "react-native",
  importNames: ["Text", "TextInput", "Button", "SafeAreaView", "Alert"],
  message: "Use the base component from @/components.",
}

const localDateGetters = {
  selector:
    "CallExpression[callee.property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String)$/]",
  message: "Hermes caches the UTC offset. Use core/time with the Clock port.",
}

// Node and Chromium have these APIs, so no test notices that the phone's runtime may not.
const hermesMessage = "Hermes and React Native's polyfills do not guarantee this API."

const globalsMissingFromHermes = [
  "structuredClone",
  "TextDecoder",
  "FinalizationRegistry",
  "Iterator",
  "ReadableStream",
  "DOMException",
].map((name) => ({ name, message: hermesMessage }))

const staticMembersMissingFromHermes = {
  AbortSignal: ["abort", "any", "timeout"],
  Array: ["fromAsync"],
  crypto: ["randomUUID", "subtle"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  Promise: ["try", "withResolvers"],
  URL: ["canParse", "parse"],
}

const methodsMissingFromHermes = [
  "formatRange",
  "isWellFormed",
  "throwIfAborted",
  "toSorted",
  "toWellFormed",
]

const propertiesMissingFromHermes = [
  ...Object.entries(staticMembersMissingFromHermes).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message: hermesMessage }))
  ),
  ...methodsMissingFromHermes.map((property) => ({ property, message: hermesMessage })),
]

export default typescript.config(
  { ignores: ["android/", "build/"] },
  js.configs.recommended,
  typescript.configs.recommended,
  prettier,
  {
    languageOptions: { globals: globals.node },
    plugins: { import: importPlugin, "react-hooks": reactHooks },
    rules: {
      eqeqeq: "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import/no-duplicates": "error",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "{@,core}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  {
    files: ["{app,core,dev,scripts,server}/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  {
    files: ["{app,core}/**"],
    rules: {
      "no-restricted-globals": [
        "error",
        "document",
        "window",
        "localStorage",
        "Buffer",
        ...globalsMissingFromHermes,
      ],
      "no-restricted-properties": ["error", ...propertiesMissingFromHermes],
      "no-restricted-syntax": ["error", localDateGetters],
      "@typescript-eslint/no-restricted-imports": ["error", phosphorRoot, rawTextComponents],
    },
  },
  {
    files: ["app/components/base/**"],
    rules: { "@typescript-eslint/no-restricted-imports": ["error", phosphorRoot] },
  },
  {
    files: ["**/*.js", "test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  }
)
