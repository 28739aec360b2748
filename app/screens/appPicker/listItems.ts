import type { InstalledApp } from "core/ports/installedApps"
import { getSearchKey } from "core/text/singleLineText"

type SectionName = "selected" | "suggested" | "other"

export interface AppEntry {
  packageName: string
  label: string
  searchKey: string
  isInstalled: boolean
  section: SectionName
}

export type ListItem =
  | { type: "header"; key: SectionName }
  | { type: "app"; key: string; entry: AppEntry; isFirst: boolean; isLast: boolean }

const SECTIONS: SectionName[] = ["selected", "suggested", "other"]

/** Sections depend on the initial selection only, so that a checkbox moves no row. */
export function createAppEntries(
  apps: InstalledApp[],
  initialPackages: string[],
  hasSuggestions: boolean
): AppEntry[] {
  const initialSelection = new Set(initialPackages)
  const installedPackages = new Set(apps.map(({ packageName }) => packageName))
  const missingApps = initialPackages
    .filter((packageName) => !installedPackages.has(packageName))
    .map((packageName) => ({ packageName, label: packageName, role: null }))

  function getSection({ packageName, role }: InstalledApp): SectionName {
    if (initialSelection.has(packageName)) return "selected"
    return hasSuggestions && role !== null ? "suggested" : "other"
  }

  return [...apps, ...missingApps].map((app) => ({
    packageName: app.packageName,
    label: app.label,
    searchKey: getSearchKey(app.label),
    isInstalled: installedPackages.has(app.packageName),
    section: getSection(app),
  }))
}

export function createListItems(entries: AppEntry[], query: string): ListItem[] {
  const queryKey = getSearchKey(query)
  const matches = entries.filter(({ searchKey }) => searchKey.includes(queryKey))

  return SECTIONS.flatMap((section): ListItem[] => {
    const rows = matches
      .filter((entry) => entry.section === section)
      .map((entry, index, sectionEntries): ListItem => ({
        type: "app",
        key: `app:${entry.packageName}`,
        entry,
        isFirst: index === 0,
        isLast: index === sectionEntries.length - 1,
      }))
    return rows.length > 0 ? [{ type: "header", key: section }, ...rows] : []
  })
}
