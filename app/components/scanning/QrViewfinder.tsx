import { ArrowSquareOutIcon } from "phosphor-react-native/src/icons/ArrowSquareOut"
import { CameraSlashIcon } from "phosphor-react-native/src/icons/CameraSlash"
import { FlashlightIcon } from "phosphor-react-native/src/icons/Flashlight"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { useIsScreenActive, usePermissionActions, useUiServices } from "@/hooks"
import { LockedThemeProvider } from "@/theme"

import { useCameraPermission } from "./useCameraPermission"
import { useThrottledScan } from "./useThrottledScan"
import { ViewfinderLayout } from "./ViewfinderLayout"
import { Button } from "../base/Button"
import { Header } from "../base/Header"
import { IconButton } from "../base/IconButton"
import { Screen } from "../base/Screen"
import { Text } from "../base/Text"
import { EmptyState } from "../EmptyState"
import { Notice } from "../Notice"
import { RingedIcon } from "../RingedIcon"

interface QrViewfinderProps {
  title: string
  hint: string
  /** The same text repeats at most every 2 s, and nothing is reported while a promise is pending. */
  onCodeScanned: (text: string) => Promise<unknown> | void
  /** Also tints the window's corners. */
  errorMessage?: string | null
  /** Releases the camera, for example behind a sheet. */
  isPaused?: boolean
  /** Also shown when the camera cannot be used. */
  footer?: ReactNode
}

/** A whole screen that scans QR codes, including its permission and failure states. */
export function QrViewfinder({
  title,
  hint,
  onCodeScanned,
  errorMessage,
  isPaused = false,
  footer,
}: QrViewfinderProps): ReactElement {
  const { t } = useTranslation()
  const { CodeScannerView } = useUiServices()
  const { openSettings } = usePermissionActions()
  const permission = useCameraPermission()
  const isActive = useIsScreenActive() && !isPaused
  const handleScan = useThrottledScan(onCodeScanned)
  const [isUnavailable, setIsUnavailable] = useState(false)
  const [hasTorch, setHasTorch] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const errorNotice = errorMessage ? <Notice tone="danger" message={errorMessage} /> : null

  if (permission === "denied" || isUnavailable) {
    const cause = permission === "denied" ? "denied" : "unavailable"
    return (
      <LockedThemeProvider>
        <Screen header={<Header title={title} leading="close" />} footer={footer}>
          <EmptyState
            illustration={<RingedIcon icon={CameraSlashIcon} size={160} />}
            title={t(`camera.${cause}Title`)}
            description={t(`camera.${cause}Description`)}
          >
            {errorNotice}
            {cause === "denied" ? (
              <Button
                label={t("common.openSettings")}
                icon={ArrowSquareOutIcon}
                onPress={() => openSettings("appDetails")}
              />
            ) : (
              <Button label={t("common.tryAgain")} onPress={() => setIsUnavailable(false)} />
            )}
          </EmptyState>
        </Screen>
      </LockedThemeProvider>
    )
  }

  const torchButton = hasTorch && (
    <IconButton
      icon={FlashlightIcon}
      weight={isTorchOn ? "fill" : "regular"}
      label={isTorchOn ? t("camera.turnTorchOff") : t("camera.turnTorchOn")}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  )
  const camera = permission === "granted" && (
    <CodeScannerView
      isActive={isActive}
      isTorchOn={isTorchOn && isActive}
      onCodeScanned={(text) => {
        // A frame can still arrive while the camera is stopping.
        if (isActive) void handleScan(text)
      }}
      onReady={(device) => setHasTorch(device.hasTorch)}
      onUnavailable={() => setIsUnavailable(true)}
    />
  )

  return (
    <LockedThemeProvider>
      <ViewfinderLayout
        camera={camera}
        header={<Header title={title} leading="close" actions={torchButton} />}
        cornerColor={errorMessage ? "danger" : "primary"}
        footer={footer}
      >
        {errorNotice}
        <Text color="textSecondary" align="center">
          {hint}
        </Text>
      </ViewfinderLayout>
    </LockedThemeProvider>
  )
}
