import { type RefObject, useRef, useState } from "react"
import type { View } from "react-native"

import { useUiServices } from "@/hooks"

type ExportResult = "saved" | "shared" | "saveFailed" | "shareFailed"

interface CodeExport {
  captureRef: RefObject<View | null>
  saveImage: () => void
  shareImage: () => void
  runningAction: "save" | "share" | null
  /** null after a share that the receiving app did not confirm. */
  lastResult: ExportResult | null
  /** "possible" after an unconfirmed share: Android reports most completed shares as dismissed. */
  copyStatus: "none" | "possible" | "confirmed"
}

export function useCodeExport(): CodeExport {
  const { captureView, sharing } = useUiServices()
  const captureRef = useRef<View>(null)
  const [runningAction, setRunningAction] = useState<CodeExport["runningAction"]>(null)
  const [lastResult, setLastResult] = useState<ExportResult | null>(null)
  const [copyStatus, setCopyStatus] = useState<CodeExport["copyStatus"]>("none")

  async function exportImage(
    action: "save" | "share",
    deliverImage: (pngBase64: string) => Promise<"saved" | "shared" | null>
  ): Promise<void> {
    setRunningAction(action)
    setLastResult(null)
    try {
      const result = await deliverImage(await captureView(captureRef))
      setLastResult(result)
      setCopyStatus((status) =>
        result !== null || status === "confirmed" ? "confirmed" : "possible"
      )
    } catch {
      setLastResult(`${action}Failed`)
    } finally {
      setRunningAction(null)
    }
  }

  return {
    captureRef,
    saveImage: () =>
      void exportImage("save", async (pngBase64) => {
        await sharing.saveImage(pngBase64)
        return "saved"
      }),
    shareImage: () =>
      void exportImage("share", async (pngBase64) =>
        (await sharing.shareImage(pngBase64)) ? "shared" : null
      ),
    runningAction,
    lastResult,
    copyStatus,
  }
}
