import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { en } from "@/i18n/en"
import { i18n } from "@/i18n/i18n"

const APP_DIRECTORY = path.resolve(__dirname, "../../../app")
const PLURAL_SUFFIX = /_(zero|one|other)$/

function listKeys(resources, prefix = "") {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === "string" || Array.isArray(value)
      ? [prefix + name]
      : listKeys(value, `${prefix}${name}.`)
  )
}

/** Matches a key or a group of keys. Each substitution in a template matches one level. */
function createKeyPattern(reference) {
  const literalParts = reference.split(/\$\{[^}]*\}/).map((part) => part.replaceAll(".", "\\."))
  return new RegExp(`^${literalParts.join("[^.]+")}(\\.|$)`)
}

const definedKeys = listKeys(en)
const baseKeys = [...new Set(definedKeys.map((key) => key.replace(PLURAL_SUFFIX, "")))]

const sourceCode = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(path.join(APP_DIRECTORY, file), "utf8"))
  .join("\n")
const referencePattern = new RegExp(
  `["\`]((?:${Object.keys(en).join("|")})\\.(?:[\\w.]|\\$\\{[^}]*\\})+)["\`]`,
  "g"
)
const references = [...sourceCode.matchAll(referencePattern)].map(([, reference]) => ({
  reference,
  pattern: createKeyPattern(reference),
}))

it("defines every key that the app refers to", () => {
  const missingKeys = references
    .filter(({ pattern }) => !baseKeys.some((key) => pattern.test(key)))
    .map(({ reference }) => reference)
  expect(missingKeys).toEqual([])
})

it("defines no key that the app does not use", () => {
  const unusedKeys = baseKeys.filter((key) => !references.some(({ pattern }) => pattern.test(key)))
  expect(unusedKeys).toEqual([])
})

it("defines both English forms of every plural", () => {
  const missingForms = definedKeys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => ["_one", "_other"].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)))
    .filter((key) => !definedKeys.includes(key))
  expect(missingForms).toEqual([])
})

it.each(["R&D <b>", "{{label}}", "$t(common.save)", "$& $1"])(
  "interpolates the name %s literally",
  (label) => {
    expect(i18n.t("keys.deleteTitle", { label })).toBe(`Delete “${label}”?`)
  }
)
