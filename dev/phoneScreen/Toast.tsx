import type { ReactElement } from "react"

import { useHasTimedOut } from "./useHasTimedOut"

const TOAST_DURATION_MS = 3500

export function Toast({ text }: { text: string }): ReactElement | null {
  return useHasTimedOut(TOAST_DURATION_MS) ? null : <output className="toast">{text}</output>
}
