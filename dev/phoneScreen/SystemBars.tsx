import { BatteryHighIcon } from "phosphor-react-native/src/icons/BatteryHigh"
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { WifiHighIcon } from "phosphor-react-native/src/icons/WifiHigh"
import type { ReactElement } from "react"

import {
  useDisplayState,
  useFormattedNow,
  useSimulatorContext,
  useVisibleNotifications,
} from "../simulator/simulatorContext"

/** The bars are not buttons and hold no text node, so a test's locators match only the app. */
export function SystemBars(): ReactElement {
  const { phone } = useSimulatorContext()
  const { isShadeOpen } = useDisplayState()
  const time = useFormattedNow()
  const hasNotifications = useVisibleNotifications().length > 0

  // See .system-bars in phoneScreen.css for why there are two layers.
  const layers = ["inverting-layer", "desaturating-layer"].map((layerName) => (
    <div key={layerName} className={`system-bars ${layerName}`} aria-hidden>
      <div
        className="status-bar"
        data-time={time}
        onClick={() => phone.display.update({ isShadeOpen: !isShadeOpen })}
      >
        {hasNotifications && <LockKeyIcon size={14} weight="fill" color="currentColor" />}
        <span />
        <WifiHighIcon size={17} weight="fill" color="currentColor" />
        <BatteryHighIcon size={18} weight="fill" color="currentColor" />
      </div>
      <div className="gesture-bar" onClick={() => phone.openLauncher()} />
    </div>
  ))
  return <>{layers}</>
}
