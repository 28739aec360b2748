import { buildReleaseBundle, MAX_BUNDLE_BYTE_COUNT, type ReleaseBundle } from "./buildReleaseBundle"
import { OUTPUT_DIRECTORY, runCommand } from "./runCommand"

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
}

/** The release bundle builds, compiles to Hermes bytecode and holds only shipped code. */
export function checkBundle(): string[] {
  const bundle = buildReleaseBundle()
  runCommand(`node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`, [
    "-O",
    "-w",
    "-emit-binary",
    `-out=${OUTPUT_DIRECTORY}/index.android.hbc`,
    bundle.bundlePath,
  ])
  return findBundleDefects(bundle)
}

export function findBundleDefects({ byteCount, sourcePaths }: ReleaseBundle): string[] {
  const defects = sourcePaths
    .filter((sourcePath) => /^(dev|scripts|server|test)\//.test(sourcePath))
    .map((sourcePath) => `The release bundle contains ${sourcePath}`)
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    defects.push(`The bundle must be at most ${MAX_BUNDLE_BYTE_COUNT} bytes, received ${byteCount}`)
  }
  return defects
}
