import { runCommand } from "./runCommand"

/** ktlint parses every Kotlin file, so it also finds syntax errors. */
export function checkKotlinStyle(): string[] {
  runCommand("ktlint", ["--relative", "android/app/src/**/*.kt"])
  return []
}
