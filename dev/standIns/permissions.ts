import type { Permissions, RuntimePermission } from "core/ports/permissions"

import { PACKAGES } from "../simulator/appCatalog"
import type { Phone } from "../simulator/phone"
import { canScheduleExactAlarms } from "../simulator/storedState"

/** Android stops offering the dialog after this many denials. */
const MAX_DENIAL_COUNT = 2

export function createPermissions(phone: Phone): Permissions {
  const { storage, display } = phone

  function showDialog(permission: RuntimePermission): Promise<boolean> {
    return new Promise((resolve) => {
      const resolveRequest = (isGranted: boolean): void => {
        const { permissions, denialCounts } = storage.getValue()
        const denialCount = denialCounts[permission] + (isGranted ? 0 : 1)
        storage.update({
          permissions: { ...permissions, [permission]: isGranted },
          denialCounts: { ...denialCounts, [permission]: denialCount },
        })
        display.update({ permissionDialog: null })
        resolve(isGranted)
      }
      display.update({ permissionDialog: { permission, resolveRequest } })
    })
  }

  return {
    getStatus: async () => {
      const { permissions, traits } = storage.getValue()
      const { hasCamera, is24Hour, firstDayOfWeek, ...statusTraits } = traits
      const exactAlarm = canScheduleExactAlarms(storage.getValue())
      return { ...permissions, ...statusTraits, exactAlarm }
    },
    openSettings: async (page) => phone.openApp(PACKAGES.settings, page),
    request: async (permission) => {
      const { permissions, denialCounts } = storage.getValue()
      if (permissions[permission]) return true
      return denialCounts[permission] < MAX_DENIAL_COUNT && showDialog(permission)
    },
  }
}
