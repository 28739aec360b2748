import type { Element } from "@xmldom/xmldom"

import { parseManifestElements, parseXmlElements, type AndroidProject } from "./androidProject"

const REQUIRED_PERMISSIONS = [
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "INTERNET",
  "NFC",
  "PACKAGE_USAGE_STATS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "WAKE_LOCK",
]

const RECEIVER_ACTIONS = [
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.MY_PACKAGE_REPLACED",
  "android.intent.action.TIME_SET",
  "android.intent.action.TIMEZONE_CHANGED",
  "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
]

const NFC_SENDER_PERMISSION = "android.permission.DISPATCH_NFC_MESSAGE"

const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"]

/** Matches an element with these `android:` attributes, inside an `ancestor` element if given. */
interface Selector {
  tagName?: string
  ancestor?: string
  attributes: Record<string, string>
}

const selectPermission = (name: string, attributes = {}): Selector => ({
  tagName: "uses-permission",
  attributes: { name: `android.permission.${name}`, ...attributes },
})

const REQUIRED_ELEMENTS: Selector[] = [
  ...REQUIRED_PERMISSIONS.map((name) => selectPermission(name)),
  selectPermission("WRITE_EXTERNAL_STORAGE", { maxSdkVersion: "29" }),
  ...RECEIVER_ACTIONS.map((name) => ({
    tagName: "action",
    ancestor: "receiver",
    attributes: { name },
  })),
  ...["android.hardware.nfc", "android.hardware.camera"].map((name) => ({
    tagName: "uses-feature",
    attributes: { name, required: "false" },
  })),
  ...["android.intent.category.LAUNCHER", "android.intent.category.HOME"].map((name) => ({
    tagName: "category",
    ancestor: "queries",
    attributes: { name },
  })),
  { tagName: "application", attributes: { allowBackup: "false" } },
  { tagName: "application", attributes: { supportsRtl: "false" } },
  { tagName: "application", attributes: { requestLegacyExternalStorage: "true" } },
  { tagName: "service", attributes: { foregroundServiceType: "specialUse", exported: "false" } },
  {
    tagName: "property",
    ancestor: "service",
    attributes: { name: "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE" },
  },
  {
    tagName: "service",
    attributes: { permission: "android.permission.BIND_ACCESSIBILITY_SERVICE" },
  },
  { tagName: "accessibility-service", attributes: { canRetrieveWindowContent: "false" } },
]

const FORBIDDEN_ELEMENTS: Selector[] = [
  selectPermission("QUERY_ALL_PACKAGES"),
  selectPermission("USE_EXACT_ALARM"),
  { attributes: { directBootAware: "true" } },
  { attributes: { isAccessibilityTool: "true" } },
  { tagName: "action", attributes: { name: "android.nfc.action.TAG_DISCOVERED" } },
  { tagName: "category", attributes: { name: "android.intent.category.BROWSABLE" } },
]

/** The manifest and the XML files that it names declare what blocking and privacy depend on. */
export function checkManifest(project: AndroidProject): string[] {
  const elements = project.xmlFiles
    .flatMap(parseXmlElements)
    .filter((element) => element.getAttribute("tools:node") !== "remove")
  const isPresent = (selector: Selector): boolean =>
    elements.some((element) => matchesSelector(element, selector))

  return [
    ...REQUIRED_ELEMENTS.filter((selector) => !isPresent(selector)).map(
      (selector) => `Missing: ${formatSelector(selector)}`
    ),
    ...FORBIDDEN_ELEMENTS.filter(isPresent).map(
      (selector) => `Forbidden: ${formatSelector(selector)}`
    ),
    ...findComponentDefects(parseManifestElements(project)),
    ...findBackupDefects(project),
  ]
}

function matchesSelector(element: Element, { tagName, ancestor, attributes }: Selector): boolean {
  return (
    (tagName === undefined || element.tagName === tagName) &&
    (ancestor === undefined || hasAncestor(element, ancestor)) &&
    Object.entries(attributes).every(
      ([name, value]) => element.getAttribute(`android:${name}`) === value
    )
  )
}

function hasAncestor({ parentElement }: Element, tagName: string): boolean {
  return (
    !!parentElement && (parentElement.tagName === tagName || hasAncestor(parentElement, tagName))
  )
}

function formatSelector({ tagName = "*", ancestor, attributes }: Selector): string {
  const pairs = Object.entries(attributes).map(([name, value]) => `android:${name}="${value}"`)
  return `<${tagName} ${pairs.join(" ")}>${ancestor ? ` in <${ancestor}>` : ""}`
}

function findComponentDefects(manifestElements: Element[]): string[] {
  const components = manifestElements.filter(
    (element) => element.parentNode?.nodeName === "application"
  )
  return components.flatMap((component) => {
    const name = component.getAttribute("android:name")
    const actions = [...component.getElementsByTagName("action")].map((action) =>
      action.getAttribute("android:name")
    )
    const defects: string[] = []
    if (actions.length > 0 && !component.hasAttribute("android:exported")) {
      defects.push(`${name} has an intent filter but no android:exported`)
    }
    // Recents delivers an Activity's intent again, which would toggle a lock without the tag.
    const receivesTags = actions.some((action) => action?.startsWith("android.nfc.action."))
    if (receivesTags && actions.includes("android.intent.action.MAIN")) {
      defects.push(`${name} must not be both the launcher Activity and the tag Activity`)
    }
    // Without the permission, any app can send a tag intent and end a lock.
    if (receivesTags && component.getAttribute("android:permission") !== NFC_SENDER_PERMISSION) {
      defects.push(`${name} receives tags, so it must require ${NFC_SENDER_PERMISSION}`)
    }
    return defects
  })
}

/** On Android 12 and later, allowBackup="false" does not stop a transfer to a new device. */
function findBackupDefects(project: AndroidProject): string[] {
  const reference = parseManifestElements(project)
    .find((element) => element.tagName === "application")
    ?.getAttribute("android:dataExtractionRules")
  const rulesFile = project.xmlFiles.find((file) =>
    file.path.endsWith(`/${reference?.slice(1)}.xml`)
  )
  if (!rulesFile) return ["Missing: <application android:dataExtractionRules> and its file"]

  const exclusions = parseXmlElements(rulesFile)
    .filter((element) => element.tagName === "exclude")
    .map((element) => `${element.parentNode?.nodeName}/${element.getAttribute("domain")}`)
  return ["cloud-backup", "device-transfer"].flatMap((section) =>
    BACKUP_DOMAINS.filter((domain) => !exclusions.includes(`${section}/${domain}`)).map(
      (domain) => `${rulesFile.path}: <${section}> must exclude the domain "${domain}"`
    )
  )
}
