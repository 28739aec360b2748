import { StackActions, useNavigation } from "@react-navigation/native"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { useCoreSelector, useUnlockScreen } from "@/hooks"
import type { KeyScan } from "core/keys/unlockKey"
import type { ScanIntent, ScanResult } from "core/locks/scanResult"

import { useIsLocked } from "./useActiveLocks"
import { useAutoClose } from "./useAutoClose"
import { useKeyLabel } from "./useKeyLabel"
import { type ToggleConfirmation, useScanSubmission } from "./useScanSubmission"

interface ScannerScreenState {
  /** Interpolation values for the prompt. Empty strings for the intent "toggle". */
  promptValues: { name: string; keyLabel: string }
  submitScan: (scan: KeyScan) => Promise<ScanResult | null>
  errorMessage: string | null
  /** Replaces the hint after a scan that core ignored. */
  retryHint: string | null
  /** Once it is set, scans are dropped and the screen closes by itself. */
  confirmation: ToggleConfirmation | null
}

/** The behaviour that the camera scanner and the tag sheet share. It toggles at most once. */
export function useScannerScreen(intent: ScanIntent): ScannerScreenState {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const profileId = intent.type === "toggle" ? null : intent.profileId
  const profile = useCoreSelector(({ profiles }) => profiles.find(({ id }) => id === profileId))
  const name = profile?.name ?? ""
  const keyLabel = useKeyLabel(profile?.keyId ?? null) ?? ""
  const isLocked = useIsLocked(profileId)
  const [scanConfirmation, setScanConfirmation] = useState<ToggleConfirmation | null>(null)
  // The next scan can arrive before the render that follows a result.
  const isFinishedRef = useRef(false)

  const { submitScan, lastResultType, errorMessage } = useScanSubmission(intent, {
    onToggled: (toggleConfirmation) => {
      isFinishedRef.current = true
      setScanConfirmation(toggleConfirmation)
    },
    onChooserRequired: (parameters) => {
      isFinishedRef.current = true
      navigation.dispatch(StackActions.replace("ProfileChooser", parameters))
    },
  })

  /** A schedule, a timer or an emergency unlock can fulfil the intent without a scan. */
  function getFulfilledConfirmation(): ToggleConfirmation | null {
    if (intent.type === "lock" && isLocked) {
      return { type: "locked", message: t("background.locked", { name }) }
    }
    if (intent.type === "unlock" && !isLocked) {
      return { type: "unlocked", message: t("background.unlocked", { names: name, count: 1 }) }
    }
    return null
  }

  const confirmation = scanConfirmation ?? getFulfilledConfirmation()
  useAutoClose(confirmation !== null)
  useUnlockScreen()

  return {
    promptValues: { name, keyLabel },
    submitScan: async (scan) => (confirmation || isFinishedRef.current ? null : submitScan(scan)),
    errorMessage,
    retryHint: lastResultType === "ignored" ? t("scanner.justUsed") : null,
    confirmation,
  }
}
