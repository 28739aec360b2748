export interface PermissionStatus {
  usageAccess: boolean
  accessibility: boolean
  overlay: boolean
  notifications: boolean
  camera: boolean
  /** Also true below Android 12 and with a battery exemption. */
  exactAlarm: boolean
  batteryExemption: boolean
  /** Battery use is set to Restricted. */
  isBackgroundRestricted: boolean
  /** false when the user has denied "Launch via NFC" (Android 16 and later). */
  isTagIntentAllowed: boolean
  /** false on Android Go, which cannot grant the overlay permission. */
  isOverlaySupported: boolean
  /** Build.MANUFACTURER. */
  manufacturer: string
}

export type SettingsPage =
  | "usageAccess"
  | "accessibility"
  | "overlay"
  | "notifications"
  | "exactAlarm"
  | "batteryOptimization"
  | "appDetails"
  | "nfc"
  | "tagIntents"

export type RuntimePermission = "camera" | "notifications"

export interface Permissions {
  getStatus(): Promise<PermissionStatus>
  openSettings(page: SettingsPage): Promise<void>
  /** Shows the system dialog, if Android still offers one. Resolves to whether it is granted. */
  request(permission: RuntimePermission): Promise<boolean>
}
