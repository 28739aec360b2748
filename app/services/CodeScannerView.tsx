import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Camera, VisionCamera, type CameraDevice, type CameraRef } from "react-native-vision-camera"
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from "react-native-vision-camera-barcode-scanner"

import type { CodeScannerViewProps } from "@/runtime/services"

/** A new array would recreate the scanner output and reconfigure the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ["qr-code"]

/** Single frames fail while the camera stops or restarts. A broken scanner fails every frame. */
const MAX_CONSECUTIVE_FAILED_FRAME_COUNT = 10

export function CodeScannerView(props: CodeScannerViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>()
  const reportUnavailable = useEffectEvent(props.onUnavailable)

  // useCameraDevice returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    let isMounted = true
    findCameraDevice().then(
      (cameraDevice) => isMounted && setDevice(cameraDevice),
      () => isMounted && reportUnavailable()
    )
    return () => {
      isMounted = false
    }
  }, [])

  return device ? <ScanningCamera {...props} device={device} /> : null
}

async function findCameraDevice(): Promise<CameraDevice> {
  const deviceFactory = await VisionCamera.createDeviceFactory()
  const device = deviceFactory.getDefaultCamera("back") ?? deviceFactory.cameraDevices.at(0)
  if (!device) throw new Error("cameraDevices is empty")
  return device
}

function ScanningCamera({
  device,
  isActive,
  isTorchOn,
  onCodeScanned,
  onReady,
  onUnavailable,
}: CodeScannerViewProps & { device: CameraDevice }): ReactElement {
  const cameraRef = useRef<CameraRef>(null)
  const [isRunning, setIsRunning] = useState(false)
  const failedFrameCountRef = useRef(0)

  function handleError(): void {
    // Releasing the camera fails the requests that are still in progress.
    if (isActive) onUnavailable()
  }

  function handleFrameError(): void {
    failedFrameCountRef.current += 1
    if (failedFrameCountRef.current > MAX_CONSECUTIVE_FAILED_FRAME_COUNT) handleError()
  }

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) => {
      failedFrameCountRef.current = 0
      for (const { rawValue } of barcodes) {
        if (rawValue && isActive) onCodeScanned(rawValue)
      }
    },
    onError: handleFrameError,
  })

  // The torchMode prop reports to onError when CameraX cancels a request, which it does before the
  // camera runs and when the next request arrives. Scanning works without the torch.
  useEffect(() => {
    if (!isRunning || !device.hasTorch) return
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? "on" : "off").catch(() => undefined)
  }, [device, isRunning, isTorchOn])

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[scannerOutput]}
      // A TextureView, which follows rounded corners and screen transitions.
      implementationMode="compatible"
      onStarted={() => {
        setIsRunning(true)
        onReady({ hasTorch: device.hasTorch })
      }}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  )
}
