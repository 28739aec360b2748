import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise"
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft"
import { BellIcon } from "phosphor-react-native/src/icons/Bell"
import { HouseIcon } from "phosphor-react-native/src/icons/House"
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle"
import { type ReactElement, useEffect, useState } from "react"

import { PanelCard } from "./PanelCard"
import { SelectRow } from "./SelectRow"
import { useDisplayState, useSimulatorContext } from "../simulator/simulatorContext"

const REBOOT_DOWNTIME_MS = 60_000

/** controlPanel.css holds the dimensions. */
const SCREEN_SIZE_LABELS = {
  phone: "Phone, 390 × 844",
  small: "Small, 320 × 568",
  tablet: "Tablet, 800 × 1280",
}

export function PhoneCard(): ReactElement {
  const { phone, simulator } = useSimulatorContext()
  const { isShadeOpen } = useDisplayState()
  const [screenSize, setScreenSize] = useState<keyof typeof SCREEN_SIZE_LABELS>("phone")

  useEffect(() => {
    document.documentElement.dataset.screenSize = screenSize
  }, [screenSize])

  const actions = [
    { label: "Back", Icon: ArrowLeftIcon, run: () => simulator.goBack() },
    { label: "Home", Icon: HouseIcon, run: () => simulator.goHome() },
    {
      label: "Shade",
      Icon: BellIcon,
      run: () => phone.display.update({ isShadeOpen: !isShadeOpen }),
    },
    { label: "Kill app", Icon: XCircleIcon, run: () => simulator.killProcess() },
    {
      label: "Reboot",
      Icon: ArrowClockwiseIcon,
      run: () => simulator.rebootPhone(REBOOT_DOWNTIME_MS),
    },
  ]

  return (
    <PanelCard title="Phone">
      <div className="button-row">
        {actions.map(({ label, Icon, run }) => (
          <button key={label} className="tile" onClick={run}>
            <Icon size={20} color="currentColor" />
            {label}
          </button>
        ))}
      </div>
      <SelectRow
        label="Screen"
        value={screenSize}
        labelsByValue={SCREEN_SIZE_LABELS}
        onSelect={setScreenSize}
      />
    </PanelCard>
  )
}
