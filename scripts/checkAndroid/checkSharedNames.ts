import { KEY_TEXT_PREFIX } from "core/keys/keyCredentials"

import { findCaptures, MAIN_DIRECTORY, readSourceFile, type AndroidProject } from "./androidProject"
import { listResourceNames } from "./checkResourceReferences"

/** Names that one side uses and the other must provide. No compiler compares them. */
interface SharedNames {
  description: string
  usedNames: string[]
  providedNames: string[]
}

export function checkSharedNames(project: AndroidProject): string[] {
  return listSharedNames(project).flatMap(({ description, usedNames, providedNames }) => {
    if (usedNames.length === 0) return [`${description}: no use was found, so update this check`]
    return usedNames
      .filter((name) => !providedNames.includes(name))
      .map((name) => `${description}: "${name}" has no counterpart`)
  })
}

function listSharedNames(project: AndroidProject): SharedNames[] {
  const kotlinText = project.kotlinFiles.map(({ text }) => text).join("\n")
  const xmlText = project.xmlFiles.map(({ text }) => text).join("\n")
  const findInKotlin = (pattern: RegExp): string[] => findCaptures(kotlinText, pattern)
  const findInFile = (filePath: string, pattern: RegExp): string[] =>
    findCaptures(readSourceFile(filePath).text, pattern)
  const [settingsPageType] = findInFile(
    "core/ports/permissions.ts",
    /type SettingsPage =([^]+?)\n\n/g
  )
  const [statusType] = findInFile(
    "core/ports/permissions.ts",
    /interface PermissionStatus {([^}]+)}/g
  )
  const [telephonyPackageSet = ""] = findInKotlin(/val TELEPHONY_PACKAGES = setOf\(([^)]+)\)/g)

  return [
    {
      description: "Component that MainActivity renders",
      usedNames: findInKotlin(/getMainComponentName\(\): String =\s+"(.+?)"/g),
      providedNames: findInFile("index.js", /registerComponent\("(.+?)"/g),
    },
    {
      description: "Headless task that Kotlin starts",
      usedNames: findInKotlin(/const val TASK_NAME = "(.+?)"/g),
      providedNames: findInFile("index.js", /registerHeadlessTask\("(.+?)"/g),
    },
    {
      description: "Native module that Kotlin must register",
      usedNames: findInFile("app/specs/NativeBlocker.ts", /getEnforcing<Spec>\("(.+?)"/g),
      providedNames: findInKotlin(/\b(\w+)Spec\.NAME to /g),
    },
    {
      description: "ReactPackage that MainApplication must add",
      usedNames: findInKotlin(/class (\w+) : BaseReactPackage\(/g),
      providedNames: findInKotlin(/\badd\((\w+)\(\)\)/g),
    },
    {
      description: "Font file",
      usedNames: [
        ...findInFile("app/theme/typography.ts", /"(Inter-\w+)"/g),
        ...findInKotlin(/"(Inter-\w+)"/g),
      ],
      providedNames: project.filePaths.flatMap((filePath) =>
        findCaptures(filePath, new RegExp(`^${MAIN_DIRECTORY}/assets/fonts/(.+)\\.ttf$`, "g"))
      ),
    },
    {
      description: "Notification icon",
      usedNames: findInFile("app/services/notifier.ts", /SMALL_ICON = "(.+?)"/g).map(
        (name) => `drawable/${name}`
      ),
      providedNames: [...listResourceNames(project)],
    },
    {
      description: "Settings page that Kotlin must open",
      usedNames: findCaptures(settingsPageType, /"(\w+)"/g),
      providedNames: findInKotlin(/"(\w+)" ->/g),
    },
    {
      description: "PermissionStatus field that Kotlin must report",
      usedNames: findCaptures(statusType, /^ {2}(\w+):/gm),
      providedNames: findInKotlin(/"(\w+)"(?: to |, Build\.)/g),
    },
    {
      description: "Key prefix that Kotlin must read",
      usedNames: [KEY_TEXT_PREFIX],
      providedNames: findInKotlin(/const val KEY_PREFIX = "(.+?)"/g),
    },
    {
      description: "URI scheme that the manifest must match",
      usedNames: [KEY_TEXT_PREFIX.replace(":", "")],
      providedNames: findCaptures(xmlText, /android:scheme="(.+?)"/g),
    },
    {
      description: "Telephony package that the manifest must make visible",
      usedNames: findCaptures(telephonyPackageSet, /"(.+?)"/g),
      providedNames: findCaptures(xmlText, /<package\s+android:name="(.+?)"/g),
    },
    {
      description: "Color resource that must equal a theme color",
      usedNames: findCaptures(xmlText, /<color name="\w+">(.+?)</g),
      providedNames: findInFile("app/theme/palettes.ts", /"(#\w+)"/g),
    },
    {
      description: "Activity alias that Kotlin enables",
      usedNames: findInKotlin(/const val ALIAS_NAME = "com\.blockertags(.+?)"/g),
      providedNames: findCaptures(xmlText, /<activity-alias\s+android:name="(.+?)"/g),
    },
  ]
}
