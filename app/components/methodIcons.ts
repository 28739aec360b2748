import { ContactlessPaymentIcon } from "phosphor-react-native/src/icons/ContactlessPayment"
import { HandTapIcon } from "phosphor-react-native/src/icons/HandTap"
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode"

import type { UnlockMethod } from "core/profiles/profile"

import type { IconComponent } from "./base/Icon"

export const METHOD_ICONS: Record<UnlockMethod, IconComponent> = {
  nfc: ContactlessPaymentIcon,
  qr: QrCodeIcon,
  press: HandTapIcon,
}
