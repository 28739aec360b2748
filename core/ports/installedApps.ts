export interface InstalledApp {
  packageName: string
  label: string
  /** Marks the apps that the picker suggests for an allow list. */
  role: "clock" | "messaging" | null
}

export interface InstalledApps {
  /** One entry per launchable package, without the packages that are never blocked. Unordered. */
  listApps(): Promise<InstalledApp[]>
  /** A URI for an Image, from a file cache. null if the package is not installed. */
  getIconUri(packageName: string): Promise<string | null>
}
