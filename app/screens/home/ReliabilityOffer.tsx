import { useNavigation } from "@react-navigation/native"
import { BatteryChargingIcon } from "phosphor-react-native/src/icons/BatteryCharging"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button, Card, ErrorText, IconTile, Text } from "@/components"
import { useCommand, useCore, useCoreSelector, usePermissionStatus } from "@/hooks"
import { spacing } from "@/theme"
import { canRestartService } from "core/permissions/blockingReadiness"

/** Shown from the first lock until it is answered, if a killed service could not restart. */
export function ReliabilityOffer(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const core = useCore()
  const permissionStatus = usePermissionStatus()
  const { runCommand, errorMessage } = useCommand()
  const isDue = useCoreSelector(
    ({ sessions, settings }) => sessions.length > 0 && !settings.reliabilityOfferDone
  )
  if (!isDue || canRestartService(permissionStatus)) return null

  function dismissOffer(): void {
    void runCommand(() => core.updateSettings({ reliabilityOfferDone: true }))
  }

  function acceptOffer(): void {
    dismissOffer()
    navigation.navigate("Reliability")
  }

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <IconTile icon={BatteryChargingIcon} size={44} />
        <View style={styles.fill}>
          <Text role="heading" weight="semiBold">
            {t("home.offer.title")}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t("home.offer.description")}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button label={t("home.offer.decline")} variant="text" isCompact onPress={dismissOffer} />
        <Button label={t("home.offer.accept")} variant="tinted" isCompact onPress={acceptOffer} />
      </View>
      <ErrorText message={errorMessage} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  message: { flexDirection: "row", gap: spacing.md },
  fill: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: spacing.sm },
})
