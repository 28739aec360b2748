import { toPng } from "html-to-image"

import type { UiServices } from "@/runtime/services"
import type { Sharing } from "core/ports/sharing"
import type { TagReader } from "core/ports/tagReader"

import { CameraView } from "./CameraView"
import { addListener } from "./subscriptions"
import { TimePickerDialog } from "./TimePickerDialog"
import type { ProcessContext } from "../simulator/appProcess"
import type { Phone } from "../simulator/phone"
import type { HapticEffect, SharedItem } from "../simulator/simulatorApi"

const SCREEN_DENSITY = 3

export function createUiServices(phone: Phone, context: ProcessContext): UiServices {
  return {
    tagReader: context.guardPort(createTagReader(phone, context)),
    haptics: context.guardPort({ play: (effect: HapticEffect) => phone.playHapticEffect(effect) }),
    sharing: context.guardPort(createSharing(phone)),
    captureView: async (viewRef) => {
      // In react-native-web, the ref of a View is its DOM element.
      const element = viewRef.current as unknown as HTMLElement
      const dataUrl = await toPng(element, { pixelRatio: SCREEN_DENSITY, style: { margin: "0" } })
      return dataUrl.slice(dataUrl.indexOf(",") + 1)
    },
    ...context.guardPort({
      hideSplashScreen: () => phone.display.update({ isSplashVisible: false }),
    }),
    CodeScannerView: (props) => (
      <CameraView
        {...props}
        hasCamera={phone.storage.getValue().traits.hasCamera}
        codeListeners={context.codeListeners}
      />
    ),
    TimePicker: TimePickerDialog,
  }
}

function createTagReader(phone: Phone, context: ProcessContext): TagReader {
  const { storage } = phone
  return {
    getState: async () => storage.getValue().nfcState,
    subscribeToState: (listener) => {
      let reportedState = storage.getValue().nfcState
      return storage.subscribe(() => {
        const { nfcState } = storage.getValue()
        if (nfcState === reportedState) return
        reportedState = nfcState
        listener(nfcState)
      })
    },
    subscribeToTags: (listener) => addListener(context.tagListeners, listener),
  }
}

function createSharing(phone: Phone): Sharing {
  function recordItem(item: SharedItem): void {
    phone.storage.update({ sharedItems: [...phone.storage.getValue().sharedItems, item] })
  }

  return {
    saveImage: async (pngBase64) => {
      if (phone.hasFault("imageSave")) throw new Error("ENOSPC: no space left on device")
      recordItem({ type: "savedImage", pngBase64 })
    },
    shareImage: async (pngBase64) => {
      if (phone.hasFault("shareDismissed")) return false
      recordItem({ type: "sharedImage", pngBase64 })
      return true
    },
    shareText: async (text) => recordItem({ type: "sharedText", text }),
  }
}
