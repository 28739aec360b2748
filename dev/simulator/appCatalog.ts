import { APPLICATION_ID } from "core/ports/blocker"
import type { InstalledApp } from "core/ports/installedApps"

export const PACKAGES = {
  blockerTags: APPLICATION_ID,
  launcher: "com.android.launcher3",
  settings: "com.android.settings",
  dialer: "com.android.dialer",
  installer: "com.android.packageinstaller",

  blocks: "com.example.blocks",
  browser: "com.example.browser",
  chirp: "com.example.chirp",
  clips: "com.example.clips",
  clock: "com.example.clock",
  forum: "com.example.forum",
  mail: "com.example.mail",
  maps: "com.example.maps",
  messages: "com.example.messages",
  music: "com.example.music",
  news: "com.example.news",
  pixgram: "com.example.pixgram",
  shop: "com.example.shop",
  streamer: "com.example.streamer",
} as const

export const PREINSTALLED_APPS: InstalledApp[] = [
  { packageName: PACKAGES.clips, label: "Clips", role: null },
  { packageName: PACKAGES.pixgram, label: "Pixgram", role: null },
  { packageName: PACKAGES.chirp, label: "Chirp", role: null },
  { packageName: PACKAGES.forum, label: "Forum", role: null },
  { packageName: PACKAGES.streamer, label: "Streamer", role: null },
  { packageName: PACKAGES.news, label: "News", role: null },
  { packageName: PACKAGES.blocks, label: "Blocks", role: null },
  { packageName: PACKAGES.shop, label: "Shop", role: null },
  { packageName: PACKAGES.browser, label: "Browser", role: null },
  { packageName: PACKAGES.mail, label: "Mail", role: null },
  { packageName: PACKAGES.maps, label: "Maps", role: null },
  { packageName: PACKAGES.music, label: "Music", role: null },
  { packageName: PACKAGES.clock, label: "Clock", role: "clock" },
  { packageName: PACKAGES.messages, label: "Messages", role: "messaging" },
]

/** Launchable, but absent from the app list that the picker receives. */
export const PROTECTED_APPS: InstalledApp[] = [
  { packageName: PACKAGES.dialer, label: "Phone", role: null },
  { packageName: PACKAGES.settings, label: "Settings", role: null },
  { packageName: PACKAGES.installer, label: "Installer", role: null },
  { packageName: PACKAGES.blockerTags, label: "Blocker Tags", role: null },
]

export function findLaunchableApp(
  installedApps: InstalledApp[],
  packageName: string
): InstalledApp | undefined {
  return [...PROTECTED_APPS, ...installedApps].find((app) => app.packageName === packageName)
}
