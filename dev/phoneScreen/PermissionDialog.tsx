import type { ReactElement } from "react"

import type { PermissionDialog as PermissionDialogProps } from "../simulator/displayState"

const QUESTIONS = {
  camera: "Allow Blocker Tags to take pictures and record video?",
  notifications: "Allow Blocker Tags to send you notifications?",
}

export function PermissionDialog({
  permission,
  resolveRequest,
}: PermissionDialogProps): ReactElement {
  return (
    <div className="system-scrim">
      <div className="system-dialog permission-dialog" role="alertdialog" aria-label="Permission">
        <h1>{QUESTIONS[permission]}</h1>
        <button onClick={() => resolveRequest(true)}>Allow</button>
        <button onClick={() => resolveRequest(false)}>Don’t allow</button>
      </div>
    </div>
  )
}
