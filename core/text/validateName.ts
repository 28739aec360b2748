import { getComparisonKey, getLineLength } from "./singleLineText"
import { MAX_NAME_LENGTH } from "../limits"

export type NameError = "empty" | "tooLong"

/** The rule for a profile's name and a key's label. */
export function validateName(name: string): NameError | undefined {
  if (getComparisonKey(name) === "") return "empty"
  return getLineLength(name) > MAX_NAME_LENGTH ? "tooLong" : undefined
}
