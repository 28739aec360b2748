import { mkdirSync, readFileSync } from "node:fs"

import { findCaptures, type AndroidProject, type SourceFile } from "./androidProject"
import { OUTPUT_DIRECTORY, runCommand } from "./runCommand"

const SPEC_CLASS_NAME = "NativeBlockerSpec"

const KOTLIN_PRIMITIVE_TYPES: Record<string, string> = {
  boolean: "Boolean",
  double: "Double",
  void: "Unit",
}

/** Codegen succeeds, and the Kotlin module overrides each generated method. */
export function checkCodegen(project: AndroidProject): string[] {
  return findOverrideDefects(generateJavaSpec(), project.kotlinFiles)
}

function generateJavaSpec(): string {
  const { name, jsSrcsDir, android } = JSON.parse(
    readFileSync("package.json", "utf8")
  ).codegenConfig
  const schemaPath = `${OUTPUT_DIRECTORY}/schema.json`
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  runCommand("node", [
    "node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js",
    "--platform=android",
    schemaPath,
    jsSrcsDir,
  ])
  runCommand("node", [
    "node_modules/react-native/scripts/generate-specs-cli.js",
    "--platform=android",
    `--schemaPath=${schemaPath}`,
    `--outputDir=${OUTPUT_DIRECTORY}`,
    `--libraryName=${name}`,
    `--javaPackageName=${android.javaPackageName}`,
  ])
  const packageDirectory = android.javaPackageName.replaceAll(".", "/")
  return readFileSync(
    `${OUTPUT_DIRECTORY}/java/${packageDirectory}/${SPEC_CLASS_NAME}.java`,
    "utf8"
  )
}

export function findOverrideDefects(javaSpec: string, kotlinFiles: SourceFile[]): string[] {
  const moduleFile = kotlinFiles.find((file) => file.text.includes(`${SPEC_CLASS_NAME}(`))
  if (!moduleFile) return [`No Kotlin class extends ${SPEC_CLASS_NAME}`]

  const expectedImport = `import ${findCaptures(javaSpec, /^package (.+);/gm)}.${SPEC_CLASS_NAME}`
  const defects = moduleFile.text.includes(expectedImport) ? [] : [`lacks "${expectedImport}"`]

  const overrides = parseKotlinOverrides(moduleFile.text)
  for (const signature of parseJavaSignatures(javaSpec)) {
    if (!overrides.includes(signature)) defects.push(`does not override ${signature}`)
  }
  return defects.map((defect) => `${moduleFile.path} ${defect}`)
}

/** Returns each abstract method as `name(ParameterType, ...): ReturnType`, in Kotlin's types. */
function parseJavaSignatures(javaText: string): string[] {
  const toKotlinType = (type: string): string => KOTLIN_PRIMITIVE_TYPES[type] ?? type
  const methods = javaText.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)
  return [...methods].map(([, returnType, name, parameters]) => {
    const parameterTypes = findCaptures(parameters, /(\w+) \w+(?:,|$)/g).map(toKotlinType)
    return `${name}(${parameterTypes.join(", ")}): ${toKotlinType(returnType)}`
  })
}

/** A method without a declared return type counts as returning Unit. */
function parseKotlinOverrides(kotlinText: string): string[] {
  const methods = kotlinText.matchAll(/override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g)
  return [...methods].map(([, name, parameters, returnType = "Unit"]) => {
    const parameterTypes = findCaptures(parameters, /\w+: ([\w?]+)/g)
    return `${name}(${parameterTypes.join(", ")}): ${returnType}`
  })
}
