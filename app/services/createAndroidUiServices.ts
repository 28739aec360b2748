import BootSplash from "react-native-bootsplash"
import { captureRef } from "react-native-view-shot"

import type { UiServices } from "@/runtime/services"

import { CodeScannerView } from "./CodeScannerView"
import { haptics } from "./haptics"
import { lifecycle } from "./lifecycle"
import { clock } from "./nativeBlocker/clock"
import { createTagReader } from "./nfc/tagReader"
import { createSharing } from "./sharing"
import { TimePicker } from "./TimePicker"

/** Call once per process: nfc-manager keeps one listener per event. */
export function createAndroidUiServices(): UiServices {
  return {
    tagReader: createTagReader(clock.getElapsedRealtime),
    haptics,
    sharing: createSharing(lifecycle),
    // "base64" writes no temporary file.
    captureView: (viewRef) => captureRef(viewRef, { format: "png", result: "base64" }),
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    CodeScannerView,
    TimePicker,
  }
}
