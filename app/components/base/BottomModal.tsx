import { useIsFocused } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Modal } from "react-native"

import { Sheet, type SheetProps } from "./Sheet"

interface BottomModalProps extends SheetProps {
  /** Omit it to show the modal for as long as it is mounted. */
  isVisible?: boolean
}

export function BottomModal({ isVisible = true, ...sheetProps }: BottomModalProps): ReactElement {
  // A Modal is a window above the Activity, so it would cover the block screen.
  const isFocused = useIsFocused()
  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => sheetProps.onClose()}
    >
      <Sheet {...sheetProps} />
    </Modal>
  )
}
