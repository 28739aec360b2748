import type { ReactElement } from "react"

import { AppIcon } from "./AppIcon"
import { findLaunchableApp } from "../simulator/appCatalog"
import { getAppColor } from "../simulator/appIcons"
import { useStoredField } from "../simulator/simulatorContext"

export function OtherApp({ packageName }: { packageName: string }): ReactElement {
  const label = findLaunchableApp(useStoredField("installedApps"), packageName)?.label
  const color = getAppColor(packageName)

  return (
    <section className="system-window other-app" aria-label={label}>
      <header>
        <AppIcon packageName={packageName} size={36} />
        <h1>{label} is open</h1>
      </header>
      {[0.85, 0.5, 0.25].map((opacity) => (
        <div key={opacity} className="other-app-post" style={{ background: color, opacity }} />
      ))}
    </section>
  )
}
