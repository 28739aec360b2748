import type { SettingsPage } from "core/ports/permissions"

import type { SwitchRowProps } from "./SwitchRow"
import type { Phone } from "../simulator/phone"
import type { PermissionName } from "../simulator/simulatorApi"
import type { StoredState } from "../simulator/storedState"

interface SettingSwitch extends SwitchRowProps {
  page: SettingsPage
}

export const PAGE_TITLES: Record<SettingsPage, string> = {
  usageAccess: "Usage access",
  accessibility: "Accessibility",
  overlay: "Display over other apps",
  notifications: "Notifications",
  exactAlarm: "Alarms & reminders",
  batteryOptimization: "Battery optimisation",
  appDetails: "App info",
  nfc: "NFC",
  tagIntents: "Launch via NFC",
}

export function getSettingSwitches(state: StoredState, phone: Phone): SettingSwitch[] {
  const { permissions, traits, nfcState } = state

  function createSwitch(page: SettingsPage, name: PermissionName, label: string): SettingSwitch {
    const isOn = permissions[name]
    return { page, label, isOn, setOn: (isGranted) => phone.setPermission(name, isGranted) }
  }

  return [
    createSwitch("usageAccess", "usageAccess", "Permit usage access"),
    createSwitch("accessibility", "accessibility", "Use accessibility service"),
    {
      ...createSwitch("overlay", "overlay", "Allow display over other apps"),
      isDisabled: !traits.isOverlaySupported,
    },
    createSwitch("notifications", "notifications", "Allow notifications"),
    createSwitch("appDetails", "camera", "Allow camera"),
    createSwitch("exactAlarm", "exactAlarm", "Allow alarms and reminders"),
    createSwitch("batteryOptimization", "batteryExemption", "Don’t optimise battery use"),
    {
      page: "appDetails",
      label: "Allow background usage",
      isOn: !traits.isBackgroundRestricted,
      setOn: (isOn) => phone.setDeviceTraits({ isBackgroundRestricted: !isOn }),
    },
    {
      page: "nfc",
      label: "Use NFC",
      isOn: nfcState === "enabled",
      isDisabled: nfcState === "absent",
      setOn: (isOn) => phone.setNfcState(isOn ? "enabled" : "disabled"),
    },
    {
      page: "tagIntents",
      label: "Allow launch via NFC",
      isOn: traits.isTagIntentAllowed,
      setOn: (isTagIntentAllowed) => phone.setDeviceTraits({ isTagIntentAllowed }),
    },
  ]
}
