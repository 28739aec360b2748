import {
  findCaptures,
  MAIN_DIRECTORY,
  parseXmlElements,
  type AndroidProject,
  type SourceFile,
} from "./androidProject"

/** Resources of the platform, AppCompat and react-native-bootsplash. */
const LIBRARY_RESOURCE = /\/(android:|abc_|(Theme|Widget)\.AppCompat\b|Theme\.BootSplash\b)/

/** Each resource that the XML or the Kotlin names exists in every device configuration. */
export function checkResourceReferences(project: AndroidProject): string[] {
  const resourceNames = listResourceNames(project)
  const references = [
    ...project.xmlFiles.map((file) => ({ file, names: listXmlReferences(file) })),
    ...project.kotlinFiles.map((file) => ({ file, names: listKotlinReferences(file) })),
  ]
  return references.flatMap(({ file, names }) =>
    names
      .filter((name) => !resourceNames.has(name))
      .map((name) => `${file.path}: @${name} does not exist in the default configuration`)
  )
}

/** Returns `type/name` for each resource that resolves in every configuration. */
export function listResourceNames({ filePaths, xmlFiles }: AndroidProject): Set<string> {
  // A density qualifier, or an API level that minSdk guarantees, excludes no phone.
  const resourceFile = /\/res\/([a-z]+)(?:-[a-z]+dpi)?(?:-v26)?\/(\w+)\./
  const fileNames = filePaths.flatMap((filePath) => {
    const match = resourceFile.exec(filePath)
    return match ? [`${match[1]}/${match[2]}`] : []
  })
  const valueNames = xmlFiles
    .filter((file) => file.path.startsWith(`${MAIN_DIRECTORY}/res/values/`))
    .flatMap(listValueNames)
  const idNames = xmlFiles.flatMap((file) => findCaptures(file.text, /@\+(id\/\w+)/g))
  return new Set([...fileNames, ...valueNames, ...idNames].map(toFieldName))
}

function listValueNames(file: SourceFile): string[] {
  return parseXmlElements(file)
    .filter((element) => element.parentNode?.nodeName === "resources")
    .map((element) => {
      const type = element.getAttribute("type") ?? element.tagName.replace(/.+-array$/, "array")
      return `${type}/${element.getAttribute("name")}`
    })
}

function listXmlReferences(file: SourceFile): string[] {
  return parseXmlElements(file)
    .flatMap((element) => {
      const values = [...element.attributes].map(({ value }) => value)
      const parentStyle = element.getAttribute("parent")
      if (parentStyle && !parentStyle.startsWith("@")) values.push(`@style/${parentStyle}`)
      return [...values, element.firstChild?.nodeValue?.trim() ?? ""]
    })
    .flatMap((value) => findCaptures(value, /^@(\w+\/[\w.:]+)$/g))
    .filter((name) => !LIBRARY_RESOURCE.test(name))
    .map(toFieldName)
}

/** The lookbehind excludes android.R. */
function listKotlinReferences(file: SourceFile): string[] {
  return findCaptures(file.text, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace(".", "/"))
}

/** The R class spells the dots of a style's name as underscores. */
function toFieldName(name: string): string {
  return name.replaceAll(".", "_")
}
