import { useNavigation, useRoute } from "@react-navigation/native"
import { ScanIcon } from "phosphor-react-native/src/icons/Scan"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, StyleSheet, View } from "react-native"

import { Button, ErrorText, IconButton, Notice, TextField } from "@/components"
import { useCommand, useCore, useCoreSelector, useUiServices } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"
import { MAX_EMERGENCY_UNLOCK_COUNT } from "core/emergency/emergencyState"

type EmergencyProps = ScreenProps<"Emergency">

interface RefillFormProps {
  /** The result appears below the field, which can be outside the visible area. */
  onResultLayout: () => void
}

export function RefillForm({ onResultLayout }: RefillFormProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation<EmergencyProps["navigation"]>()
  const scannedCode = useRoute<EmergencyProps["route"]>().params?.scannedRefillCode
  const core = useCore()
  const { haptics } = useUiServices()
  const { runCommand, isBusy, errorMessage, clearError } = useCommand()
  const isFull = useCoreSelector(
    (snapshot) => snapshot.emergency.remaining === MAX_EMERGENCY_UNLOCK_COUNT
  )
  const [code, setCode] = useState("")
  const [isRefilled, setIsRefilled] = useState(false)

  async function applyCode(text: string): Promise<void> {
    Keyboard.dismiss()
    const isApplied = await runCommand(() => core.applyRefillCode(text))
    haptics.play(isApplied ? "success" : "error")
    setIsRefilled(isApplied)
    setCode(isApplied ? "" : text)
  }

  const applyScannedCode = useEffectEvent((text: string) => {
    navigation.setParams({ scannedRefillCode: undefined })
    void applyCode(text)
  })
  useEffect(() => {
    if (scannedCode !== undefined) applyScannedCode(scannedCode)
  }, [scannedCode])

  return (
    <View style={styles.form}>
      <View style={styles.fieldLine}>
        <TextField
          label={t("emergency.refillCode")}
          isLabelHidden
          value={code}
          onChangeText={(text) => {
            setCode(text)
            clearError()
          }}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => void applyCode(code)}
          trailing={
            <IconButton
              icon={ScanIcon}
              label={t("emergency.scanCode")}
              color="primary"
              onPress={() => navigation.navigate("RefillScanner")}
            />
          }
          style={styles.field}
        />
        <Button
          label={t("emergency.refill")}
          variant="tinted"
          isBusy={isBusy}
          onPress={() => void applyCode(code)}
          style={styles.button}
        />
      </View>
      {errorMessage !== null && (
        <View onLayout={onResultLayout}>
          <ErrorText message={errorMessage} />
        </View>
      )}
      {isRefilled && isFull && (
        <View onLayout={onResultLayout} style={styles.notice}>
          <Notice
            tone="primary"
            isAnnounced
            message={t("emergency.refilled", { maxCount: MAX_EMERGENCY_UNLOCK_COUNT })}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  form: { padding: spacing.lg },
  fieldLine: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  field: { flexGrow: 100, flexBasis: 190 },
  button: { flexGrow: 1 },
  notice: { marginTop: spacing.md },
})
