import { type ReactElement, useEffect, useEffectEvent } from "react"

import type { CodeScannerViewProps } from "@/runtime/services"

import { addListener } from "./subscriptions"

interface CameraViewProps extends CodeScannerViewProps {
  hasCamera: boolean
  codeListeners: Set<(text: string) => void>
}

export function CameraView(props: CameraViewProps): ReactElement {
  const { isActive, isTorchOn, hasCamera, codeListeners } = props

  const reportAvailability = useEffectEvent(() =>
    hasCamera ? props.onReady({ hasTorch: true }) : props.onUnavailable()
  )
  const reportCode = useEffectEvent((text: string) => props.onCodeScanned(text))

  useEffect(() => {
    reportAvailability()
  }, [])

  useEffect(() => {
    if (!isActive || !hasCamera) return undefined
    return addListener(codeListeners, (text) => reportCode(text))
  }, [isActive, hasCamera, codeListeners])

  return <div className="camera-image" data-active={isActive} data-torch={isTorchOn} />
}
