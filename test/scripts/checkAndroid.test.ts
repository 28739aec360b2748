import { MANIFEST_PATH, readAndroidProject } from "../../scripts/checkAndroid/androidProject"
import { MAX_BUNDLE_BYTE_COUNT } from "../../scripts/checkAndroid/buildReleaseBundle"
import { findBundleDefects } from "../../scripts/checkAndroid/checkBundle"
import { checkClassReferences } from "../../scripts/checkAndroid/checkClassReferences"
import { findOverrideDefects } from "../../scripts/checkAndroid/checkCodegen"
import { findCompilerDefects } from "../../scripts/checkAndroid/checkKotlinDiagnostics"
import { findLibraryDefects } from "../../scripts/checkAndroid/checkLibraries"
import { checkManifest } from "../../scripts/checkAndroid/checkManifest"
import { checkResourceReferences } from "../../scripts/checkAndroid/checkResourceReferences"
import { checkSharedNames } from "../../scripts/checkAndroid/checkSharedNames"

const project = readAndroidProject()

/** Returns a copy of the project in which each file's first `search` is replaced. */
function seedDefect(search, replacement) {
  const seedFile = (file) => ({ ...file, text: file.text.replace(search, replacement) })
  return {
    ...project,
    kotlinFiles: project.kotlinFiles.map(seedFile),
    xmlFiles: project.xmlFiles.map(seedFile),
  }
}

function removeFile(fileName) {
  return { ...project, filePaths: project.filePaths.filter((path) => !path.endsWith(fileName)) }
}

function expectDefect(defects, expectedText) {
  expect(defects).toContainEqual(expect.stringContaining(expectedText))
}

describe("the manifest check", () => {
  it.each([
    ["permission.WAKE_LOCK", "permission.WAKELOCK", "Missing: <uses-permission"],
    ["permission.VIBRATE", "permission.QUERY_ALL_PACKAGES", "Forbidden: <uses-permission"],
    ["action.TIME_SET", "action.TIME_CHANGED", 'TIME_SET"> in <receiver>'],
    ['allowBackup="false"', 'allowBackup="true"', "allowBackup"],
    ['RetrieveWindowContent="false"', 'RetrieveWindowContent="true"', "canRetrieveWindowContent"],
    ['android:exported="true"', "", "has an intent filter but no android:exported"],
    ["android.intent.category.DEFAULT", "android.intent.category.BROWSABLE", "BROWSABLE"],
    ["permission.DISPATCH_NFC_MESSAGE", "permission.NFC", "receives tags, so it must require"],
    ['supportsRtl="false"', 'supportsRtl="true"', "supportsRtl"],
    ['domain="database"', 'domain="file"', 'must exclude the domain "database"'],
  ])("fails when %s becomes %s", (search, replacement, expectedText) => {
    expectDefect(checkManifest(seedDefect(search, replacement)), expectedText)
  })

  it("names a file that is not well-formed", () => {
    expect(() => checkManifest(seedDefect("</application>", ""))).toThrow(MANIFEST_PATH)
  })
})

describe("the class check", () => {
  it.each([
    ['".MainActivity"', '".HomeActivity"', "com.blockertags.HomeActivity does not exist"],
    ['".MainActivity"', '".MainApplication"', "MainActivity is not declared in the manifest"],
    ["import com.blockertags.enforcement.", "import com.blockertags.rules.", "blockertags.rules."],
    ["react.bridge.Promise", "react.Promise", "com.facebook.react.Promise does not exist"],
    ["rnbootsplash.RNBootSplash", "rnbootsplash.BootSplash", "BootSplash does not exist"],
  ])("fails when %s becomes %s", (search, replacement, expectedText) => {
    expectDefect(checkClassReferences(seedDefect(search, replacement)), expectedText)
  })
})

describe("the resource check", () => {
  it.each([
    ["@string/app_name", "@string/absent", "@string/absent"],
    ["R.style.BootTheme", "R.style.Absent", "@style/Absent"],
    ['parent="Theme.BootSplash', 'parent="Absent', "@style/Absent"],
    ["R.id.", "R.id.absent_", "@id/absent_"],
  ])("fails when %s becomes %s", (search, replacement, expectedText) => {
    expectDefect(checkResourceReferences(seedDefect(search, replacement)), expectedText)
  })

  it("fails for a colour that only the night configuration defines", () => {
    const xmlFiles = project.xmlFiles.filter(({ path }) => !path.endsWith("values/colors.xml"))
    expectDefect(checkResourceReferences({ ...project, xmlFiles }), "@color/")
  })
})

describe("the shared name check", () => {
  it.each([
    ['"BlockerTags"', '"Blocker"', "Component"],
    ['"BlockerTagsSynchronize"', '"Synchronize"', "Headless task"],
    ["const val TASK_NAME", "const val TASK_KEY", "no use was found"],
    ["NativeBlockerSpec.NAME to", "OtherSpec.NAME to", "Native module"],
    ["add(BlockerPackage())", "", "ReactPackage"],
    ['"tagIntents" ->', '"tags" ->', "Settings page"],
    ['"batteryExemption" to', '"battery" to', "PermissionStatus field"],
    ['"zl-key:"', '"key:"', "Key prefix"],
    ['scheme="zl-key"', 'scheme="key"', "URI scheme"],
    ['name="com.android.phone"', 'name="com.android.dialer"', "Telephony package"],
    [">#0C2A1B<", ">#123456<", "Color resource"],
    ['".tags.UidTagAlias"', '".tags.Alias"', "Activity alias"],
  ])("fails when %s becomes %s", (search, replacement, expectedText) => {
    expectDefect(checkSharedNames(seedDefect(search, replacement)), expectedText)
  })

  it.each([
    ["Inter-Medium.ttf", "Font file"],
    ["ic_notification.xml", "Notification icon"],
  ])("fails without %s", (fileName, expectedText) => {
    expectDefect(checkSharedNames(removeFile(fileName)), expectedText)
  })
})

describe("the library check", () => {
  function findManifestDefects(permission) {
    const text = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
      <uses-permission android:name="android.permission.${permission}" /></manifest>`
    return findLibraryDefects(project, [{ path: "AndroidManifest.xml", text }])
  }

  it("accepts a permission that the app declares", () => {
    expect(findManifestDefects("CAMERA")).toEqual([])
  })

  it("reports a permission that the app does not declare", () => {
    expectDefect(findManifestDefects("RECORD_AUDIO"), "adds android.permission.RECORD_AUDIO")
  })

  it("reports a repository that Gradle 9 removed", () => {
    const gradleFile = { path: "build.gradle", text: "repositories {\n  jcenter()\n}" }
    expectDefect(findLibraryDefects(project, [gradleFile]), "jcenter()")
  })
})

describe("the codegen check", () => {
  const javaSpec = "package a.specs;\npublic abstract double getOffset(String zone, double time);"

  function findDefects(method) {
    const text = `import a.specs.NativeBlockerSpec\nclass M : NativeBlockerSpec(c) { ${method} }`
    return findOverrideDefects(javaSpec, [{ path: "M.kt", text }])
  }

  it("accepts a matching override with wrapped parameters", () => {
    expect(findDefects("override fun getOffset(\n a: String,\n b: Double,\n): Double")).toEqual([])
  })

  it.each([
    "override fun getOffset(zone: String, time: Long): Double",
    "override fun getOffset(zone: String, time: Double): Int",
    "override fun getOffset(zone: String): Double",
    "fun getOffset(zone: String, time: Double): Double",
  ])("refuses %s", (method) => {
    expect(findDefects(method)).toEqual([
      "M.kt does not override getOffset(String, Double): Double",
    ])
  })
})

describe("the kotlinc filter", () => {
  const unresolvedIntent =
    "A.kt:2:9: error: [UNRESOLVED_REFERENCE] Unresolved reference 'Intent'.\n"
  const typeMismatch = "error: [ARGUMENT_TYPE_MISMATCH] Argument type mismatch.\n"
  const findDefects = (output, importLine = "import android.content.Intent") =>
    findCompilerDefects(output, () => `${importLine}\nval a = Intent()\nval b = f(1)`)

  it("ignores an imported Android class and the errors that follow on its line", () => {
    expect(findDefects(`${unresolvedIntent}A.kt:2:12: ${typeMismatch}`)).toEqual([])
  })

  it("reports a type error on another line", () => {
    expectDefect(findDefects(`${unresolvedIntent}A.kt:3:11: ${typeMismatch}`), "A.kt:3")
  })

  it("reports a class that is not imported", () => {
    expectDefect(findDefects(unresolvedIntent, ""), "Unresolved reference 'Intent'")
  })
})

describe("the bundle check", () => {
  it("reports modules of dev/ and test/, but not a package's directory of the same name", () => {
    const sourcePaths = ["app/App.tsx", "dev/a.ts", "test/b.ts", "node_modules/c/dev/d.js"]
    expect(findBundleDefects({ byteCount: 1, sourcePaths })).toEqual([
      "The release bundle contains dev/a.ts",
      "The release bundle contains test/b.ts",
    ])
  })

  it("reports a bundle above the size limit", () => {
    const bundle = { byteCount: MAX_BUNDLE_BYTE_COUNT + 1, sourcePaths: [] }
    expectDefect(findBundleDefects(bundle), "at most")
  })
})
