import { act, render, screen } from "@testing-library/react-native"
import { Camera, VisionCamera } from "react-native-vision-camera"
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner"

import { CodeScannerView } from "@/services/CodeScannerView"

const mockSetTorchMode = jest.fn(async () => {})

// These packages are Nitro objects in C++, with no JavaScript side that runs without them.
jest.mock("react-native-vision-camera", () => ({
  VisionCamera: { createDeviceFactory: jest.fn() },
  Camera: ({ ref }) => {
    ref.current = { controller: { setTorchMode: mockSetTorchMode } }
    return null
  },
}))
jest.mock("react-native-vision-camera-barcode-scanner", () => ({
  useBarcodeScannerOutput: jest.fn(),
}))

const backCamera = { position: "back", hasTorch: true }
const frontCamera = { position: "front", hasTorch: false }
const callbacks = { onCodeScanned: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() }

beforeEach(() => jest.clearAllMocks())

async function renderScanner(cameraDevices, props = {}) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    cameraDevices,
    getDefaultCamera: (position) => cameraDevices.find((device) => device.position === position),
  })
  render(<CodeScannerView isActive isTorchOn={false} {...callbacks} {...props} />)
  await act(async () => {})
}

const getCameraProps = () => screen.UNSAFE_getByType(Camera).props
const getScannerOptions = () => useBarcodeScannerOutput.mock.lastCall[0]
const startCamera = () => act(async () => getCameraProps().onStarted())

it("prefers the back camera and reports its torch once it runs", async () => {
  await renderScanner([frontCamera, backCamera])
  await startCamera()
  expect(callbacks.onReady.mock.calls).toEqual([[{ hasTorch: true }]])
})

it("uses the front camera of a tablet that has no other", async () => {
  await renderScanner([frontCamera])
  expect(getCameraProps().device).toBe(frontCamera)
})

it("reports a phone without a camera", async () => {
  await renderScanner([])
  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1)
})

it.each([
  [true, 1],
  [false, 0],
])("with isActive %s reports a camera error %i time(s)", async (isActive, expectedCount) => {
  await renderScanner([backCamera], { isActive })
  getCameraProps().onError(new Error("Camera is closed"))
  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(expectedCount)
})

it("keeps scanning when failed frames alternate with analysed frames", async () => {
  await renderScanner([backCamera])
  for (let index = 0; index < 30; index++) {
    getScannerOptions().onError(new Error("Image is already closed"))
    getScannerOptions().onBarcodeScanned([])
  }
  expect(callbacks.onUnavailable).not.toHaveBeenCalled()
})

it("reports a scanner that fails every frame", async () => {
  await renderScanner([backCamera])
  for (let index = 0; index < 30; index++) {
    getScannerOptions().onError(new Error("Failed to load the barcode model"))
  }
  expect(callbacks.onUnavailable).toHaveBeenCalled()
})

it("reports the text of each code and skips a code without text", async () => {
  await renderScanner([backCamera])
  getScannerOptions().onBarcodeScanned([{ rawValue: undefined }, { rawValue: "code" }])
  expect(callbacks.onCodeScanned.mock.calls).toEqual([["code"]])
})

it("ignores a frame that finishes after the camera was released", async () => {
  await renderScanner([backCamera], { isActive: false })
  getScannerOptions().onBarcodeScanned([{ rawValue: "code" }])
  expect(callbacks.onCodeScanned).not.toHaveBeenCalled()
})

it("switches the torch only once the camera runs", async () => {
  await renderScanner([backCamera], { isTorchOn: true })
  expect(mockSetTorchMode).not.toHaveBeenCalled()
  await startCamera()
  expect(mockSetTorchMode.mock.calls).toEqual([["on"]])
})

it("keeps scanning when a torch request fails", async () => {
  mockSetTorchMode.mockRejectedValueOnce(new Error("There is a new enableTorch being set"))
  await renderScanner([backCamera], { isTorchOn: true })
  await startCamera()
  expect(callbacks.onUnavailable).not.toHaveBeenCalled()
})
