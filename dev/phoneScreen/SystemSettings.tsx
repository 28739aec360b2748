import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft"
import type { ReactElement } from "react"

import { PAGE_TITLES, useSettingSwitches } from "./settingSwitches"
import { SwitchRow } from "./SwitchRow"
import { useDisplayState, useSimulatorContext } from "../simulator/simulatorContext"

/** The top level lists every switch. A page that the app opens lists only its own. */
export function SystemSettings(): ReactElement {
  const { simulator } = useSimulatorContext()
  const { settingsPage } = useDisplayState()
  const switches = useSettingSwitches().filter(
    ({ page }) => settingsPage === null || page === settingsPage
  )

  return (
    <section className="system-window system-settings" aria-label="System settings">
      <button aria-label="Navigate up" onClick={() => simulator.goBack()}>
        <ArrowLeftIcon size={24} color="currentColor" />
      </button>
      <h1>{settingsPage === null ? "Settings" : PAGE_TITLES[settingsPage]}</h1>
      <p>Blocker Tags</p>
      {switches.map(({ page, ...switchProps }) => (
        <SwitchRow key={switchProps.label} {...switchProps} />
      ))}
    </section>
  )
}
