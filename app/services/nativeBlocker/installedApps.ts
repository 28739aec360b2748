import NativeBlocker from "@/specs/NativeBlocker"
import type { InstalledApps } from "core/ports/installedApps"

export const installedApps: InstalledApps = {
  listApps: async () => JSON.parse(await NativeBlocker.listAppsJson()),
  getIconUri: (packageName) => NativeBlocker.getIconUri(packageName),
}
