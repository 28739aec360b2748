import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { useNfcState } from "@/hooks"
import type { KeyType } from "core/keys/unlockKey"
import type { ScanIntent } from "core/locks/scanResult"

import { useActiveLocks } from "./useActiveLocks"
import { SCANNER_ROUTES } from "./useLockNavigation"
import { Button } from "../base/Button"
import { METHOD_ICONS } from "../methodIcons"

interface ScannerActionsProps {
  /** The type of key that the screen reads. */
  keyType: KeyType
  intent: ScanIntent
  buttonStyle?: StyleProp<ViewStyle>
}

/** Many phones disable NFC while the camera is open, so the user switches between the two. */
export function ScannerActions({
  keyType,
  intent,
  buttonStyle,
}: ScannerActionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isNfcAbsent = useNfcState() === "absent"
  const isKeyNeeded = useActiveLocks().some(({ profile }) => profile.method === keyType)
  const otherKeyType = keyType === "nfc" ? "qr" : "nfc"
  const canSwitch = intent.type === "toggle" && !(otherKeyType === "nfc" && isNfcAbsent)

  return (
    <>
      {canSwitch && (
        <Button
          label={t(otherKeyType === "nfc" ? "scanner.switchToTag" : "scanner.switchToCode")}
          icon={METHOD_ICONS[otherKeyType]}
          variant="outline"
          style={buttonStyle}
          onPress={() =>
            navigation.dispatch(StackActions.replace(SCANNER_ROUTES[otherKeyType], { intent }))
          }
        />
      )}
      {isKeyNeeded && intent.type !== "lock" && (
        <Button
          label={t(`scanner.lostKey.${keyType}`)}
          variant="outline"
          style={buttonStyle}
          onPress={() => navigation.navigate("Emergency")}
        />
      )}
    </>
  )
}
