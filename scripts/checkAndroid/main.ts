// Verifies what can be verified without the Android SDK.
// Usage: npm run check:android [-- <check name>...]
import { readAndroidProject, type AndroidProject } from "./androidProject"
import { checkAutolinking } from "./checkAutolinking"
import { checkBundle } from "./checkBundle"
import { checkClassReferences } from "./checkClassReferences"
import { checkCodegen } from "./checkCodegen"
import { checkKotlinDiagnostics } from "./checkKotlinDiagnostics"
import { checkKotlinStyle } from "./checkKotlinStyle"
import { checkLibraries } from "./checkLibraries"
import { checkManifest } from "./checkManifest"
import { checkResourceReferences } from "./checkResourceReferences"
import { checkSharedNames } from "./checkSharedNames"

/** Returns one message for each defect. */
type Check = (project: AndroidProject) => string[]

const CHECKS: Record<string, Check> = {
  manifest: checkManifest,
  classes: checkClassReferences,
  resources: checkResourceReferences,
  "shared-names": checkSharedNames,
  codegen: checkCodegen,
  autolinking: checkAutolinking,
  libraries: checkLibraries,
  ktlint: checkKotlinStyle,
  kotlinc: checkKotlinDiagnostics,
  bundle: checkBundle,
}

function runCheck(name: string, project: AndroidProject): string[] {
  if (!Object.hasOwn(CHECKS, name)) {
    return [`Unknown check. The checks are: ${Object.keys(CHECKS).join(", ")}`]
  }
  try {
    return CHECKS[name](project)
  } catch (error) {
    return [error instanceof Error ? error.message : String(error)]
  }
}

const requestedNames = process.argv.slice(2)
const project = readAndroidProject()

for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
  const defects = runCheck(name, project)
  console.log(`${defects.length === 0 ? "PASS" : "FAIL"} ${name}`)
  for (const defect of defects) console.log(`  ${defect}`)
  if (defects.length > 0) process.exitCode = 1
}
