import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { LockKeyOpenIcon } from "phosphor-react-native/src/icons/LockKeyOpen"
import type { ReactElement } from "react"

import type { ToggleConfirmation } from "./useScanSubmission"
import { useAnnouncement } from "../base/useAnnouncement"
import { EmptyState } from "../EmptyState"
import { RingedIcon } from "../RingedIcon"

export function ToggleResult({ type, message }: ToggleConfirmation): ReactElement {
  useAnnouncement(message)
  return (
    <EmptyState
      illustration={<RingedIcon icon={type === "locked" ? LockKeyIcon : LockKeyOpenIcon} />}
      title={message}
    />
  )
}
