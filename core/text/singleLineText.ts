/** Composes accents, turns line breaks and control characters into single spaces, and trims. */
export function normalizeLine(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, " ")
    .trim()
}

/** The count of code points that would be stored. */
export function getLineLength(text: string): number {
  return Array.from(normalizeLine(text)).length
}

/** Equal for texts that differ only in letter case, spacing, invisible marks or normalization form. */
export function getComparisonKey(text: string): string {
  const visibleText = normalizeLine(normalizeLine(text).replace(/\p{Cf}/gu, ""))
  // Upper case first, so that "ß" equals "SS" and both forms of sigma agree.
  return visibleText.normalize("NFKC").toUpperCase().toLowerCase().normalize("NFKC")
}

/** Like getComparisonKey, and also ignores accents. */
export function getSearchKey(text: string): string {
  return getComparisonKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
}
