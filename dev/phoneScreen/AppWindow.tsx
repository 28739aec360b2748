import { memo, type ReactElement } from "react"

import { App } from "@/App"

import { AppIcon } from "./AppIcon"
import { PACKAGES } from "../simulator/appCatalog"
import { useDisplayState, useSimulatorContext } from "../simulator/simulatorContext"

/** The insets are the heights of the system bars in page.css. */
const SAFE_AREA_METRICS = {
  insets: { top: 36, right: 0, bottom: 16, left: 0 },
  frame: { x: 0, y: 0, width: 390, height: 844 },
}

const MemoizedApp = memo(App)

/** The React Activity. It stays mounted in the background until the process is killed. */
export function AppWindow(): ReactElement | null {
  const { phone, navigationRef } = useSimulatorContext()
  const { activityId, foregroundPackage, isSplashVisible } = useDisplayState()
  if (activityId === null || phone.process === null) return null

  return (
    <div className="app-window" hidden={foregroundPackage !== PACKAGES.blockerTags}>
      <MemoizedApp
        key={activityId}
        runtime={phone.process.runtime}
        uiServices={phone.process.uiServices}
        navigationRef={navigationRef}
        safeAreaMetrics={SAFE_AREA_METRICS}
      />
      {isSplashVisible && (
        <div className="splash-screen">
          <AppIcon packageName={PACKAGES.blockerTags} size={96} />
        </div>
      )}
    </div>
  )
}
