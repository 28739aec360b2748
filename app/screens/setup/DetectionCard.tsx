import { EyeIcon } from "phosphor-react-native/src/icons/Eye"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

import { ErrorText, PermissionCard, SegmentedControl, Text } from "@/components"
import {
  useCommand,
  useCore,
  useCoreSelector,
  usePermissionActions,
  usePermissionStatus,
} from "@/hooks"
import {
  getEffectiveDetectionMode,
  isDetectionModeGranted,
} from "core/permissions/blockingReadiness"
import type { DetectionMode } from "core/settings/appSettings"

import { AccessibilityConsentSheet } from "./AccessibilityConsentSheet"
import { describePermission } from "./describePermission"

const DETECTION_MODES: DetectionMode[] = ["usage", "accessibility"]

export function DetectionCard(): ReactElement {
  const { t } = useTranslation()
  const core = useCore()
  const { runCommand, errorMessage } = useCommand()
  const { openSettings } = usePermissionActions()
  const status = usePermissionStatus()
  const mode = useCoreSelector((snapshot) => snapshot.settings.detectionMode)
  const [isConsentVisible, setIsConsentVisible] = useState(false)
  const isGranted = isDetectionModeGranted(mode, status)
  const effectiveMode = getEffectiveDetectionMode(mode, status)

  function openModeSettings(): void {
    if (mode === "usage") openSettings("usageAccess")
    else if (isGranted) openSettings("accessibility")
    else setIsConsentVisible(true)
  }

  return (
    <>
      <PermissionCard
        icon={EyeIcon}
        title={t("setup.detection.title")}
        description={t("setup.detection.description")}
        status={describePermission(isGranted)}
        onOpenSettings={openModeSettings}
      >
        <SegmentedControl
          label={t("setup.detection.modeLabel")}
          options={DETECTION_MODES.map((value) => ({
            value,
            label: t(`setup.detection.modes.${value}`),
          }))}
          value={mode}
          onChange={(detectionMode) =>
            void runCommand(() => core.updateSettings({ detectionMode }))
          }
        />
        {!isGranted && effectiveMode && (
          <Text variant="secondary" color="textSecondary">
            {t("setup.detection.fallback", {
              modeName: t(`setup.detection.modes.${effectiveMode}`),
            })}
          </Text>
        )}
        <ErrorText message={errorMessage} />
      </PermissionCard>
      <AccessibilityConsentSheet
        isVisible={isConsentVisible}
        onAccept={() => {
          setIsConsentVisible(false)
          openSettings("accessibility")
        }}
        onDecline={() => setIsConsentVisible(false)}
      />
    </>
  )
}
