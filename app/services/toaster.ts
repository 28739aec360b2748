import { ToastAndroid } from "react-native"

import type { Toaster } from "core/ports/feedback"

export const toaster: Toaster = {
  show: (text) => ToastAndroid.show(text, ToastAndroid.LONG),
}
