import { DOMParser, type Element } from "@xmldom/xmldom"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

export const MAIN_DIRECTORY = "android/app/src/main"
export const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`

export interface SourceFile {
  /** Relative to the project root. */
  path: string
  text: string
}

export interface AndroidProject {
  /** Every file of the main source set, including fonts and images. */
  filePaths: string[]
  /** Without comments. */
  kotlinFiles: SourceFile[]
  /** The manifest and the XML resources. */
  xmlFiles: SourceFile[]
}

export function readAndroidProject(): AndroidProject {
  const filePaths = listFiles(MAIN_DIRECTORY)
  const readFiles = (extension: string): SourceFile[] =>
    filePaths.filter((filePath) => filePath.endsWith(extension)).map(readSourceFile)
  return {
    filePaths,
    kotlinFiles: readFiles(".kt").map((file) => ({ ...file, text: stripComments(file.text) })),
    xmlFiles: readFiles(".xml"),
  }
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name).replaceAll(path.sep, "/"))
}

export function readSourceFile(filePath: string): SourceFile {
  return { path: filePath, text: readFileSync(filePath, "utf8") }
}

/** Returns every element in document order. Throws if the file is not well-formed. */
export function parseXmlElements(file: SourceFile): Element[] {
  const parser = new DOMParser({
    onError: (_level, message) => {
      throw new Error(`${file.path}: ${message}`)
    },
  })
  return [...parser.parseFromString(file.text, "text/xml").getElementsByTagName("*")]
}

export function parseManifestElements(project: AndroidProject): Element[] {
  const manifest = project.xmlFiles.find((file) => file.path === MANIFEST_PATH)
  if (!manifest) throw new Error(`${MANIFEST_PATH} does not exist`)
  return parseXmlElements(manifest)
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1])
}

/** String literals are matched first, so that the `//` of a URL is kept. */
function stripComments(kotlinText: string): string {
  return kotlinText.replace(/("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g, "$1")
}
