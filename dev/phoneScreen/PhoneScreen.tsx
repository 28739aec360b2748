import "./phoneScreen.css"

import type { ReactElement } from "react"

import { AppWindow } from "./AppWindow"
import { BlockOverlay } from "./BlockOverlay"
import { Launcher } from "./Launcher"
import { NotificationShade } from "./NotificationShade"
import { OtherApp } from "./OtherApp"
import { PermissionDialog } from "./PermissionDialog"
import { SystemBars } from "./SystemBars"
import { SystemSettings } from "./SystemSettings"
import { Toast } from "./Toast"
import { PACKAGES } from "../simulator/appCatalog"
import { useDisplayState } from "../simulator/simulatorContext"

export function PhoneScreen(): ReactElement {
  const { foregroundPackage, awaitedRequest, permissionDialog, isShadeOpen, toasts } =
    useDisplayState()

  return (
    <>
      <AppWindow />
      <ForegroundWindow packageName={foregroundPackage} />
      {awaitedRequest?.type === "blockRequest" && (
        <BlockOverlay key={awaitedRequest.id} packageName={awaitedRequest.packageName} />
      )}
      {permissionDialog && <PermissionDialog {...permissionDialog} />}
      {isShadeOpen && <NotificationShade />}
      {toasts.length > 0 && <Toast key={toasts.length} text={toasts[toasts.length - 1]} />}
      <SystemBars />
    </>
  )
}

function ForegroundWindow({ packageName }: { packageName: string }): ReactElement | null {
  switch (packageName) {
    case PACKAGES.blockerTags:
      return null
    case PACKAGES.launcher:
      return <Launcher />
    case PACKAGES.settings:
      return <SystemSettings />
    default:
      return <OtherApp packageName={packageName} />
  }
}
