import type { ReactElement } from "react"

import type { InstalledApp } from "core/ports/installedApps"

import { AppIcon } from "./AppIcon"
import { PROTECTED_APPS } from "../simulator/appCatalog"
import { useFormattedNow, useSimulatorContext, useStoredField } from "../simulator/simulatorContext"

/** Keeps the launcher quick when a test installs thousands of apps. */
const MAX_ICON_COUNT = 60

export function Launcher(): ReactElement {
  const installedApps = useStoredField("installedApps")

  return (
    <section className="system-window launcher" aria-label="Launcher">
      <LauncherDate />
      <AppGrid className="launcher-apps" apps={installedApps.slice(0, MAX_ICON_COUNT)} />
      <AppGrid className="launcher-dock" apps={PROTECTED_APPS} />
    </section>
  )
}

function LauncherDate(): ReactElement {
  const date = useFormattedNow({ weekday: "long", day: "numeric", month: "long" })
  return <p className="launcher-date">{date}</p>
}

function AppGrid({ className, apps }: { className: string; apps: InstalledApp[] }): ReactElement {
  const { phone } = useSimulatorContext()
  return (
    <div className={className}>
      {apps.map(({ packageName, label }) => (
        <button key={packageName} onClick={() => phone.openApp(packageName)}>
          <AppIcon packageName={packageName} size={54} />
          <span>{label}</span>
        </button>
      ))}
    </div>
  )
}
