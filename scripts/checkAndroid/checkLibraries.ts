import { existsSync } from "node:fs"

import {
  parseManifestElements,
  parseXmlElements,
  readSourceFile,
  type AndroidProject,
  type SourceFile,
} from "./androidProject"
import { listNativeDependencies } from "./checkAutolinking"

const LIBRARY_FILE_PATHS = ["build.gradle", "build.gradle.kts", "src/main/AndroidManifest.xml"]

/** No linked library breaks the Gradle build or adds a permission unnoticed. */
export function checkLibraries(project: AndroidProject): string[] {
  const libraryFiles = listNativeDependencies()
    .flatMap((name) => LIBRARY_FILE_PATHS.map((path) => `node_modules/${name}/android/${path}`))
    .filter(existsSync)
    .map(readSourceFile)
  return findLibraryDefects(project, libraryFiles)
}

export function findLibraryDefects(project: AndroidProject, libraryFiles: SourceFile[]): string[] {
  const declaredNames = parseManifestElements(project).map((element) =>
    element.getAttribute("android:name")
  )
  return libraryFiles.flatMap((file) => {
    if (!file.path.endsWith(".xml")) {
      const usesJcenter = /^\s*jcenter\(\)/m.test(file.text)
      return usesJcenter ? [`${file.path} calls jcenter(), which Gradle 9 removed`] : []
    }
    return parseXmlElements(file)
      .filter((element) => element.tagName === "uses-permission")
      .map((element) => element.getAttribute("android:name"))
      .filter((name) => !declaredNames.includes(name))
      .map((name) => `${file.path} adds ${name}: declare or remove it in the app's manifest`)
  })
}
