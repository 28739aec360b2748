import { existsSync, readdirSync } from "node:fs"

import { APPLICATION_ID } from "core/ports/blocker"

import {
  findCaptures,
  parseManifestElements,
  parseXmlElements,
  readSourceFile,
  type AndroidProject,
  type SourceFile,
} from "./androidProject"

/** These come from the SDK or from Maven, so their sources are not in node_modules. */
const UNCHECKED_PACKAGES = ["android", "androidx", "com.google.gson", "java", "kotlin"]

/** Gradle generates these. The codegen check covers the module specification. */
const GENERATED_CLASS_NAMES = [
  `${APPLICATION_ID}.BuildConfig`,
  `${APPLICATION_ID}.R`,
  `${APPLICATION_ID}.specs.NativeBlockerSpec`,
  "com.facebook.react.PackageList",
  "com.facebook.react.ReactNativeApplicationEntryPoint",
]

const COMPONENT_TAG_NAMES = ["application", "activity", "service", "receiver", "provider"]

const TOP_LEVEL_DECLARATION =
  /^(?:\w+ )*(?:class|interface|object|typealias|val|var|fun(?! interface)) (?:<.+?> )?(?:[\w.<>?, ]+\.)?(\w+)/gm

/** Each class of this app or of a React Native library that the XML or the Kotlin names exists. */
export function checkClassReferences(project: AndroidProject): string[] {
  const declaredNames = project.kotlinFiles.flatMap(listTopLevelNames)
  const isDeclared = (name: string): boolean =>
    [...declaredNames, ...GENERATED_CLASS_NAMES].some((each) => isSameOrMember(name, each)) ||
    isDeclaredByLibrary(name)

  const references = [
    ...project.xmlFiles.map((file) => ({ file, names: listXmlClassNames(file) })),
    ...project.kotlinFiles.map((file) => ({ file, names: listCheckedImports(file) })),
  ]
  return [
    ...references.flatMap(({ file, names }) =>
      names
        .filter((name) => !isDeclared(name))
        .map((name) => `${file.path}: ${name} does not exist`)
    ),
    ...findUnregisteredComponents(project),
  ]
}

function isSameOrMember(name: string, declaredName: string): boolean {
  return name === declaredName || name.startsWith(`${declaredName}.`)
}

function getPackageName(file: SourceFile): string {
  return findCaptures(file.text, /^package ([\w.]+)/gm)[0]
}

function listTopLevelNames(file: SourceFile): string[] {
  const packageName = getPackageName(file)
  return findCaptures(file.text, TOP_LEVEL_DECLARATION).map((name) => `${packageName}.${name}`)
}

function listCheckedImports(file: SourceFile): string[] {
  return findCaptures(file.text, /^import ([\w.]+)/gm).filter(
    (name) => !UNCHECKED_PACKAGES.some((packageName) => isSameOrMember(name, packageName))
  )
}

function isDeclaredByLibrary(name: string): boolean {
  const packageName = findCaptures(name, /^([a-z\d_.]+)\./g)[0]
  const androidDirectories = [
    "react-native/ReactAndroid",
    ...readdirSync("node_modules").map((libraryName) => `${libraryName}/android`),
  ]
  return androidDirectories
    .map(
      (directory) => `node_modules/${directory}/src/main/java/${packageName.replaceAll(".", "/")}`
    )
    .filter(existsSync)
    .flatMap((directory) => readdirSync(directory).map((fileName) => `${directory}/${fileName}`))
    .filter((filePath) => /\.(java|kt)$/.test(filePath))
    .flatMap((filePath) => listTopLevelNames(readSourceFile(filePath)))
    .some((declaredName) => isSameOrMember(name, declaredName))
}

function qualifyClassName(name: string): string {
  return name.startsWith(".") ? `${APPLICATION_ID}${name}` : name
}

function listXmlClassNames(file: SourceFile): string[] {
  return parseXmlElements(file)
    .flatMap((element) => [
      // A layout names a custom view in its tag.
      element.tagName,
      COMPONENT_TAG_NAMES.includes(element.tagName) ? element.getAttribute("android:name") : null,
      element.getAttribute("android:targetActivity"),
      element.getAttribute("android:settingsActivity"),
    ])
    .map((name) => qualifyClassName(name ?? ""))
    .filter((name) => isSameOrMember(name, APPLICATION_ID))
}

/** Android starts an Activity or a Service only if the manifest declares it. */
function findUnregisteredComponents(project: AndroidProject): string[] {
  const registeredNames = parseManifestElements(project).map((element) =>
    qualifyClassName(element.getAttribute("android:name") ?? "")
  )
  return project.kotlinFiles.flatMap((file) =>
    findCaptures(file.text, /^class (\w+) :\s+\w*(?:Activity|Application|Service)\(/gm)
      .map((name) => `${getPackageName(file)}.${name}`)
      .filter((name) => !registeredNames.includes(name))
      .map((name) => `${file.path}: ${name} is not declared in the manifest`)
  )
}
