import { useEffect, useEffectEvent } from "react"

import type { ConnectedTag } from "core/ports/tagReader"

import { useIsScreenActive } from "./useIsScreenActive"
import { useNfcState } from "./useNfcState"
import { useUiServices } from "./useRuntime"

/** Holds NFC reader mode while the screen is active, NFC is on and `isEnabled` is true. */
export function useTagListener(
  onTag: (tag: ConnectedTag) => Promise<void>,
  isEnabled = true
): void {
  const { tagReader } = useUiServices()
  const isActive = useIsScreenActive()
  const isNfcEnabled = useNfcState() === "enabled"
  const handleTag = useEffectEvent(onTag)

  useEffect(() => {
    if (!isEnabled || !isActive || !isNfcEnabled) return undefined
    return tagReader.subscribeToTags((tag) => handleTag(tag))
  }, [tagReader, isEnabled, isActive, isNfcEnabled])
}
