import { existsSync, readFileSync } from "node:fs"

import { APPLICATION_ID } from "core/ports/blocker"

import { listFiles } from "./androidProject"
import { runCommand } from "./runCommand"

interface LinkedLibrary {
  sourceDir: string
  /** A Java import statement. */
  packageImportPath: string
}

/** The output of `react-native config`, which Gradle also reads. */
interface AutolinkingConfig {
  project: { android: { packageName: string; applicationId: string } | null }
  dependencies: Record<string, { platforms: { android: LinkedLibrary | null } } | undefined>
}

/** Native libraries that react-native.config.js leaves out. */
const UNLINKED_PACKAGES = ["@sentry/react-native"]

/** Autolinking finds the app and links each native dependency to a class that exists. */
export function checkAutolinking(): string[] {
  const config: AutolinkingConfig = JSON.parse(runCommand("npx", ["react-native", "config"]))
  const defects: string[] = []

  for (const field of ["packageName", "applicationId"] as const) {
    const value = config.project.android?.[field]
    if (value !== APPLICATION_ID) {
      defects.push(`${field} must be ${APPLICATION_ID}, received ${value}`)
    }
  }

  for (const packageName of listNativeDependencies()) {
    const library = config.dependencies[packageName]?.platforms.android
    if (!library) defects.push(`${packageName} has Android code but is not linked`)
    else if (!declaresPackageClass(library)) {
      defects.push(`${packageName} has no class for "${library.packageImportPath}"`)
    }
  }
  return defects
}

export function listNativeDependencies(): string[] {
  const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"))
  return Object.keys(dependencies).filter(
    (name) => existsSync(`node_modules/${name}/android/src`) && !UNLINKED_PACKAGES.includes(name)
  )
}

function declaresPackageClass({ sourceDir, packageImportPath }: LinkedLibrary): boolean {
  const [, packageName, className] = /import (.+)\.(\w+);/.exec(packageImportPath) ?? []
  const declaration = new RegExp(`^package ${packageName};?\\s[^]*\\bclass ${className}\\b`, "m")
  return listFiles(`${sourceDir}/src`)
    .filter((filePath) => /\.(java|kt)$/.test(filePath))
    .some((filePath) => declaration.test(readFileSync(filePath, "utf8")))
}
