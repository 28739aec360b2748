import { mkdirSync, readFileSync, statSync } from "node:fs"
import path from "node:path"

import { OUTPUT_DIRECTORY, runCommand } from "./runCommand"

export const MAX_BUNDLE_BYTE_COUNT = 5_700_000

export interface ReleaseBundle {
  bundlePath: string
  byteCount: number
  /** Every bundled module, relative to the project root. */
  sourcePaths: string[]
}

/** Builds the minified Android bundle. The working directory must be the project root. */
export function buildReleaseBundle(): ReleaseBundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/index.android.bundle`
  const sourceMapPath = `${bundlePath}.map`
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
  runCommand("npx", [
    "react-native",
    "bundle",
    "--platform=android",
    "--dev=false",
    "--entry-file=index.js",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ])

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"))
  return {
    bundlePath,
    byteCount: statSync(bundlePath).size,
    sourcePaths: sources.map((source) => path.relative(".", source).replaceAll(path.sep, "/")),
  }
}
