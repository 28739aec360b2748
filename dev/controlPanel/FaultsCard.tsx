import type { ReactElement } from "react"

import { PanelCard } from "./PanelCard"
import { SwitchRow } from "../phoneScreen/SwitchRow"
import type { FaultName } from "../simulator/simulatorApi"
import { useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

const FAULT_LABELS: Record<FaultName, string> = {
  storageOpen: "Database fails to open",
  storageOpenPending: "Database keeps opening",
  storageWrite: "Writes fail",
  storageFull: "Storage is full",
  planPublication: "Plan fails to publish",
  appList: "App list fails",
  appListPending: "App list keeps loading",
  tagWrite: "Tag is pulled away mid-write",
  tagWritePending: "Tag keeps writing",
  imageSave: "Image fails to save",
  shareDismissed: "Share sheet is dismissed",
  endpoint: "Statistics server is unreachable",
}

export function FaultsCard(): ReactElement {
  const { phone } = useSimulatorContext()
  const faults = useStoredField("faults")

  return (
    <PanelCard title="Faults" hint="The database opens at start, so kill the app to see that one.">
      {(Object.keys(FAULT_LABELS) as FaultName[]).map((name) => (
        <SwitchRow
          key={name}
          label={FAULT_LABELS[name]}
          isOn={faults.includes(name)}
          setOn={(isOn) => phone.setFault(name, isOn)}
        />
      ))}
    </PanelCard>
  )
}
