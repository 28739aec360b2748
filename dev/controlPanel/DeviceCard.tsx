import type { ReactElement } from "react"

import { PanelCard } from "./PanelCard"
import { SelectRow } from "./SelectRow"
import { useSettingSwitches } from "../phoneScreen/settingSwitches"
import { SwitchRow } from "../phoneScreen/SwitchRow"
import { PACKAGES, PREINSTALLED_APPS } from "../simulator/appCatalog"
import { useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

const MANUFACTURER_LABELS = {
  Google: "Google",
  samsung: "Samsung",
  Xiaomi: "Xiaomi",
  OnePlus: "OnePlus",
}
const REMOVABLE_APPS = PREINSTALLED_APPS.filter((app) => app.packageName === PACKAGES.clips)

export function DeviceCard(): ReactElement {
  const { phone, simulator } = useSimulatorContext()
  const settingSwitches = useSettingSwitches()
  const traits = useStoredField("traits")
  const nfcState = useStoredField("nfcState")
  const installedApps = useStoredField("installedApps")

  return (
    <>
      <PanelCard title="System settings" hint="These work even while strict mode covers Settings.">
        {settingSwitches.map(({ page, ...switchProps }) => (
          <SwitchRow key={switchProps.label} {...switchProps} />
        ))}
      </PanelCard>
      <PanelCard title="Device">
        <SwitchRow
          label="Has NFC"
          isOn={nfcState !== "absent"}
          setOn={(hasNfc) => phone.setNfcState(hasNfc ? "enabled" : "absent")}
        />
        <SwitchRow
          label="Has a camera"
          isOn={traits.hasCamera}
          setOn={(hasCamera) => phone.setDeviceTraits({ hasCamera })}
        />
        <SwitchRow
          label="Clips is installed"
          isOn={installedApps.some((app) => app.packageName === PACKAGES.clips)}
          setOn={(isOn) =>
            isOn ? simulator.installApps(REMOVABLE_APPS) : simulator.uninstallApp(PACKAGES.clips)
          }
        />
        <SelectRow<string>
          label="Manufacturer"
          value={traits.manufacturer}
          labelsByValue={MANUFACTURER_LABELS}
          onSelect={(manufacturer) => phone.setDeviceTraits({ manufacturer })}
        />
      </PanelCard>
    </>
  )
}
