import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button, Card, ConfirmationSheet, Notice, Text } from "@/components"
import { useCommand, useCore, useCoreSelector, useHasActiveLock, useUiServices } from "@/hooks"
import { spacing } from "@/theme"

import { RemainingRing } from "./RemainingRing"

export function UnlockCard(): ReactElement {
  const { t } = useTranslation()
  const core = useCore()
  const { haptics } = useUiServices()
  const { runCommand, isBusy, errorMessage, clearError } = useCommand()
  const remaining = useCoreSelector((snapshot) => snapshot.emergency.remaining)
  const hasActiveLock = useHasActiveLock()
  const [isConfirming, setIsConfirming] = useState(false)
  const [hasUnlocked, setHasUnlocked] = useState(false)
  const canUnlock = hasActiveLock && remaining > 0

  // A lock can end by itself while the confirmation is open.
  if (isConfirming && !canUnlock) setIsConfirming(false)

  async function spendUnlock(): Promise<void> {
    if (!(await runCommand(() => core.spendEmergencyUnlock()))) return
    haptics.play("success")
    setHasUnlocked(true)
  }

  function renderDisabledReason(): ReactElement {
    if (hasUnlocked && !hasActiveLock) {
      return <Notice tone="primary" isAnnounced message={t("emergency.unlocked")} />
    }
    return (
      <Text variant="secondary" color="textSecondary" align="center">
        {remaining === 0 ? t("emergency.noneLeft") : t("emergency.noLock")}
      </Text>
    )
  }

  return (
    <Card style={styles.card}>
      <RemainingRing remaining={remaining} />
      <Text variant="secondary" color="textSecondary" align="center" style={styles.description}>
        {t("emergency.description")}
      </Text>
      <Button
        label={t("emergency.useOne")}
        variant="danger"
        isDisabled={!canUnlock}
        onPress={() => {
          clearError()
          setIsConfirming(true)
        }}
      />
      {!canUnlock && renderDisabledReason()}
      {isConfirming && (
        <ConfirmationSheet
          title={t("emergency.confirmTitle")}
          description={
            remaining === 1
              ? t("emergency.confirmLastDescription")
              : t("emergency.confirmDescription", { remaining: remaining - 1 })
          }
          confirmLabel={t("emergency.confirm")}
          cancelLabel={t("emergency.keepLocked")}
          isDestructive
          isBusy={isBusy}
          errorMessage={errorMessage}
          onConfirm={() => void spendUnlock()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.xl },
  description: { marginTop: spacing.xs, marginHorizontal: spacing.sm },
})
