import { canRestartService } from "./blockingReadiness"
import type { PermissionStatus } from "../ports/permissions"

const AUTOSTART_VENDORS = {
  xiaomi: ["xiaomi", "redmi", "poco"],
  huawei: ["huawei", "honor"],
  oppo: ["oppo", "realme", "oneplus"],
  vivo: ["vivo", "iqoo"],
  samsung: ["samsung"],
  other: ["asus", "meizu", "tecno", "infinix", "itel"],
}

/** A family of phones with its own background setting, which no app can read. */
export type AutostartVendor = keyof typeof AUTOSTART_VENDORS

/** `manufacturer` can carry a suffix, as in "TECNO MOBILE LIMITED". */
export function findAutostartVendor(manufacturer: string): AutostartVendor | undefined {
  const [brand] = manufacturer.trim().toLowerCase().split(" ")
  const vendors = Object.keys(AUTOSTART_VENDORS) as AutostartVendor[]
  return vendors.find((vendor) => AUTOSTART_VENDORS[vendor].includes(brand))
}

/** Whether every readable setting lets alarms and tags start the app while it is closed. */
export function isBackgroundReliable(status: PermissionStatus): boolean {
  return canRestartService(status) && !status.isBackgroundRestricted && status.isTagIntentAllowed
}
