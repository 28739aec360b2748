import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useCommand, useCore, useUiServices } from "@/hooks"
import type { RouteParameters } from "@/navigators/routes"
import type { KeyScan } from "core/keys/unlockKey"
import type { ScanIntent, ScanResult } from "core/locks/scanResult"

export interface ToggleConfirmation {
  type: "locked" | "unlocked"
  message: string
}

interface ScanHandlers {
  onToggled: (confirmation: ToggleConfirmation) => void
  onChooserRequired: (parameters: RouteParameters["ProfileChooser"]) => void
}

interface ScanSubmission {
  /** Resolves to null if the command failed, or if another scan is still being applied. */
  submitScan: (scan: KeyScan) => Promise<ScanResult | null>
  lastResultType: ScanResult["type"] | null
  errorMessage: string | null
}

/** Submits scans to core, and turns each ScanResult into haptics, a message or a handler call. */
export function useScanSubmission(intent: ScanIntent, handlers: ScanHandlers): ScanSubmission {
  const { t } = useTranslation()
  const core = useCore()
  const { haptics } = useUiServices()
  const { runCommand, errorMessage: commandErrorMessage } = useCommand()
  const [lastResult, setLastResult] = useState<ScanResult | null>(null)

  function getRefusalMessage(result: ScanResult | null): string | null {
    switch (result?.type) {
      case "wrongKey":
      case "unknownKey":
      case "unusedKey":
        return t(`scanner.refusals.${result.type}`)
      case "profileHasNoApps":
        return t("background.profileHasNoApps", { name: result.profile.name })
      default:
        return null
    }
  }

  function presentResult(result: ScanResult): void {
    setLastResult(result)
    switch (result.type) {
      case "locked":
        haptics.play("success")
        return handlers.onToggled({
          type: "locked",
          message: t("background.locked", { name: result.profile.name }),
        })
      case "unlocked": {
        // The lock had already ended, which the screen shows by itself.
        if (result.profiles.length === 0) return
        const names = result.profiles.map(({ name }) => name).join(", ")
        haptics.play("success")
        return handlers.onToggled({
          type: "unlocked",
          message: t("background.unlocked", { names, count: result.profiles.length }),
        })
      }
      case "choiceRequired":
        haptics.play("tick")
        return handlers.onChooserRequired({ keyId: result.keyId })
      case "confirmationRequired":
        haptics.play("tick")
        return handlers.onChooserRequired({ keyId: result.keyId, profileId: result.profile.id })
      case "wrongKey":
      case "unknownKey":
      case "unusedKey":
      case "profileHasNoApps":
        return haptics.play("error")
      case "ignored":
        return
    }
  }

  async function submitScan(scan: KeyScan): Promise<ScanResult | null> {
    let result: ScanResult | null = null
    await runCommand(async () => {
      result = await core.submitScan(scan, intent)
      presentResult(result)
    })
    return result
  }

  return {
    submitScan,
    lastResultType: lastResult?.type ?? null,
    errorMessage: commandErrorMessage ?? getRefusalMessage(lastResult),
  }
}
