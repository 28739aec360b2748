import { parseInstallId } from "core/emergency/refillCode"

const UUID_PATTERN = /\b[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\b/g

/** Accepts the ID alone in any spelling, or text with exactly one UUID, such as a line of an email. */
export function findInstallId(pastedText: string): string | null {
  const uuids = [...new Set(pastedText.toLowerCase().match(UUID_PATTERN))]
  return parseInstallId(uuids.length === 1 ? uuids[0] : pastedText)
}
