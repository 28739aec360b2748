import type { BlockedLaunch } from "./blockedLaunch"
import { CHART_DAY_COUNT } from "./lockedTime"
import { getLocalTime, resolveLocalTime } from "../time/localTime"
import type { TimeZone } from "../time/timeZone"

export interface BlockedLaunchSummary {
  totalCount: number
  /** Most-tried first. */
  packages: { packageName: string; launchCount: number }[]
}

/** Covers the days of the chart. */
export function summarizeBlockedLaunches(
  launches: BlockedLaunch[],
  zone: TimeZone,
  now: number
): BlockedLaunchSummary {
  const firstDay = getLocalTime(zone, now).epochDay - CHART_DAY_COUNT + 1
  const from = resolveLocalTime(zone, firstDay, 0)
  const recentLaunches = launches.filter(({ occurredAt }) => occurredAt >= from)
  const countsByPackageName = new Map<string, number>()
  for (const { packageName } of recentLaunches) {
    countsByPackageName.set(packageName, (countsByPackageName.get(packageName) ?? 0) + 1)
  }
  return {
    totalCount: recentLaunches.length,
    packages: Array.from(countsByPackageName, ([packageName, launchCount]) => ({
      packageName,
      launchCount,
    })).sort((first, second) => second.launchCount - first.launchCount),
  }
}
