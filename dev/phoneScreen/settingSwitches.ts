import type { SettingsPage } from "core/ports/permissions"

import type { SwitchRowProps } from "./SwitchRow"
import type { PermissionName } from "../simulator/simulatorApi"
import { useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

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

export function useSettingSwitches(): SettingSwitch[] {
  const { phone } = useSimulatorContext()
  const permissions = useStoredField("permissions")
  const traits = useStoredField("traits")
  const nfcState = useStoredField("nfcState")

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
