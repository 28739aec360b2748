import { MAIN_DIRECTORY, readSourceFile } from "./androidProject"
import { OUTPUT_DIRECTORY, spawnCommand } from "./runCommand"

/** The same variable and default as in scripts/test-kotlin.sh. */
const GSON_CLASSPATH = process.env.GSON_CLASSPATH ?? "/usr/share/java/gson.jar"

/** Correct code causes these when the Android and React Native classes are absent. */
const MISSING_CLASSPATH_DIAGNOSTICS = [
  "CANNOT_INFER_PARAMETER_TYPE",
  "INAPPLICABLE_CANDIDATE",
  "UNRESOLVED_IMPORT",
  "UNRESOLVED_REFERENCE",
  "UNRESOLVED_REFERENCE_WRONG_RECEIVER",
]

const CLASSPATH_INDEPENDENT_DIAGNOSTICS = ["REDECLARATION", "SYNTAX", "VAL_REASSIGNMENT"]

/** kotlinc prints an unresolved type as "???" or "ERROR CLASS". */
const UNRESOLVED_TYPE = /\?\?\?|ERROR CLASS/

/**
 * On an unresolved receiver, kotlinc picks a standard library extension of the same name, such as
 * StringBuilder.set for AlarmManager.set or BigInteger.and for Int.and, and then rejects the types.
 */
const UNRELATED_EXTENSION = /\.(resolve|set)\(|'BigInteger'/

interface Diagnostic {
  filePath: string
  lineNumber: number
  columnNumber: number
  name: string
  /** The message, its list of candidates and the source excerpt. */
  text: string
}

/**
 * Compiles all Kotlin without the Android classpath, and reports the errors that its absence does
 * not explain. This verifies no call to Android, and misses a misspelled member.
 */
export function checkKotlinDiagnostics(): string[] {
  const { status, stderr } = spawnCommand("kotlinc", [
    "-Xrender-internal-diagnostic-names",
    "-language-version=2.1",
    "-api-version=2.1",
    "-classpath",
    GSON_CLASSPATH,
    "-d",
    `${OUTPUT_DIRECTORY}/classes`,
    `${MAIN_DIRECTORY}/java`,
  ])
  if (status !== 0 && parseDiagnostics(stderr).length === 0) return [`kotlinc failed:\n${stderr}`]
  return findCompilerDefects(stderr, (filePath) => readSourceFile(filePath).text)
}

export function findCompilerDefects(
  compilerOutput: string,
  readText: (filePath: string) => string
): string[] {
  const diagnostics = parseDiagnostics(compilerOutput)
  const getLine = ({ filePath, lineNumber }: Diagnostic): string => `${filePath}:${lineNumber}`
  const unresolvedLines = new Set(
    diagnostics.filter(({ name }) => MISSING_CLASSPATH_DIAGNOSTICS.includes(name)).map(getLine)
  )
  // An unresolved expression causes further type errors on its line.
  const isExplained = (diagnostic: Diagnostic): boolean =>
    !CLASSPATH_INDEPENDENT_DIAGNOSTICS.includes(diagnostic.name) &&
    (unresolvedLines.has(getLine(diagnostic)) ||
      UNRESOLVED_TYPE.test(diagnostic.text) ||
      UNRELATED_EXTENSION.test(diagnostic.text))

  return diagnostics
    .filter(
      (diagnostic) =>
        !isExplained(diagnostic) || isMissingImport(diagnostic, readText(diagnostic.filePath))
    )
    .map(
      (diagnostic) =>
        `${getLine(diagnostic)}: [${diagnostic.name}] ${diagnostic.text.split("\n")[0]}`
    )
}

function parseDiagnostics(compilerOutput: string): Diagnostic[] {
  return compilerOutput.split(/^(?=\S+:\d+:\d+: )/m).flatMap((entry) => {
    const match = /^(\S+):(\d+):(\d+): error: \[(\w+)\] ([^]*)/.exec(entry)
    if (!match) return []
    const [, filePath, line, column, name, text] = match
    return { filePath, lineNumber: Number(line), columnNumber: Number(column), name, text }
  })
}

/** An unresolved class name that is unqualified and not imported is an error on any classpath. */
function isMissingImport(diagnostic: Diagnostic, sourceText: string): boolean {
  const className = /^Unresolved reference '([A-Z]\w*[a-z]\w*|R)'/.exec(diagnostic.text)?.[1]
  if (diagnostic.name !== "UNRESOLVED_REFERENCE" || !className) return false
  const line = sourceText.split("\n")[diagnostic.lineNumber - 1]
  const isQualified = line[diagnostic.columnNumber - 2] === "."
  const isImported = new RegExp(`^import .+[. ]${className}$`, "m").test(sourceText)
  // Gradle generates R and BuildConfig in the root package, which needs no import for them.
  const isGenerated =
    /^(R|BuildConfig)$/.test(className) && /^package com\.blockertags$/m.test(sourceText)
  return !isQualified && !isImported && !isGenerated
}
