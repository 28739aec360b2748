import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button, NfcPrompt, Sheet } from "@/components"
import { ScannerActions } from "@/components/locks/ScannerActions"
import { ToggleResult } from "@/components/locks/ToggleResult"
import { useScannerScreen } from "@/components/locks/useScannerScreen"
import { useTagListener } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"
import { spacing } from "@/theme"

export function TagSheetScreen({ navigation, route }: ScreenProps<"TagSheet">): ReactElement {
  const { intent } = route.params
  const { t } = useTranslation()
  const { promptValues, submitScan, errorMessage, retryHint, confirmation } =
    useScannerScreen(intent)

  // Reader mode outlasts the toggle. Otherwise Android would dispatch the tag that is still there.
  useTagListener(async ({ uid, payload }) => {
    await submitScan({ type: "nfc", uid, payload })
  })

  const footer = (
    <View style={styles.buttons}>
      {!confirmation && (
        <ScannerActions keyType="nfc" intent={intent} buttonStyle={styles.button} />
      )}
      <Button
        label={t(confirmation ? "common.done" : "common.cancel")}
        variant="tinted"
        onPress={navigation.goBack}
        style={styles.button}
      />
    </View>
  )
  return (
    <Sheet onClose={navigation.goBack} footer={footer}>
      {confirmation ? (
        <ToggleResult {...confirmation} />
      ) : (
        <NfcPrompt
          title={t(`scanner.tagTitles.${intent.type}`, promptValues)}
          description={retryHint ?? undefined}
          errorMessage={errorMessage}
        />
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // Buttons share a line where they fit, which leaves a small screen room for an error.
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
})
