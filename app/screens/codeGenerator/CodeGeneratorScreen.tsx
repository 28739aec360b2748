import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple"
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { type ScrollView, StyleSheet, View } from "react-native"

import {
  Button,
  ConfirmationSheet,
  DiscardSheet,
  ErrorText,
  Header,
  Notice,
  Screen,
  Text,
} from "@/components"
import { useDiscardGuard, useServices } from "@/hooks"
import { spacing } from "@/theme"
import { createKeyText, getCredential } from "core/keys/keyCredentials"

import { CodeCard } from "./CodeCard"
import { useCodeExport } from "./useCodeExport"
import { KeyLabelField } from "../keySetup/KeyLabelField"
import { useKeyForm } from "../keySetup/useKeyForm"
import { useKeySelection } from "../keySetup/useKeySelection"

/** The key text exists only in this screen's state. Creating the key removes the screen. */
export function CodeGeneratorScreen(): ReactElement {
  const { t } = useTranslation()
  const { random } = useServices()
  const [keyText] = useState(() => createKeyText(random))
  const [isConfirming, setIsConfirming] = useState(false)
  const scrollViewRef = useRef<ScrollView>(null)
  const { captureRef, saveImage, shareImage, runningAction, lastResult, copyStatus } =
    useCodeExport()
  const selectKey = useKeySelection()
  const guard = useDiscardGuard(copyStatus !== "none")
  const form = useKeyForm("qr", (keyId) => {
    guard.allowRemoval()
    selectKey(keyId)
  })

  function createKey(): void {
    setIsConfirming(false)
    form.createKey(getCredential({ type: "qr", text: keyText }))
  }

  // On a small screen, the name field and the export result are below the fold.
  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd()
  }

  useEffect(() => {
    if (lastResult) scrollToEnd()
  }, [lastResult])

  function submitCode(): void {
    if (!form.validateLabel()) scrollToEnd()
    else if (copyStatus === "confirmed") createKey()
    else setIsConfirming(true)
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<Header title={t("keySetup.generator.title")} />}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorText message={form.errorMessage} />
          <View style={styles.actions}>
            <Button
              label={t("keySetup.generator.save")}
              variant="tinted"
              isCompact
              icon={DownloadSimpleIcon}
              isBusy={runningAction === "save"}
              onPress={saveImage}
              style={styles.action}
            />
            <Button
              label={t("keySetup.generator.share")}
              variant="tinted"
              isCompact
              icon={ShareNetworkIcon}
              isBusy={runningAction === "share"}
              onPress={shareImage}
              style={styles.action}
            />
          </View>
          <Button label={t("keySetup.qr.use")} isBusy={form.isBusy} onPress={submitCode} />
        </>
      }
    >
      <CodeCard captureRef={captureRef} keyText={keyText} label={form.label} />
      <View style={styles.instruction}>
        <Text role="heading" weight="semiBold" align="center">
          {t("keySetup.generator.instructionTitle")}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t("keySetup.generator.instruction")}
        </Text>
      </View>
      <KeyLabelField form={form} />
      {lastResult && (
        <Notice
          isAnnounced
          tone={lastResult === "saved" || lastResult === "shared" ? "primary" : "danger"}
          message={t(`keySetup.generator.results.${lastResult}`)}
        />
      )}
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t(
          copyStatus === "none"
            ? "keySetup.generator.unsavedTitle"
            : "keySetup.generator.unconfirmedTitle"
        )}
        description={t("keySetup.generator.unsavedDescription")}
        confirmLabel={t(
          copyStatus === "none"
            ? "keySetup.generator.unsavedConfirm"
            : "keySetup.generator.unconfirmedConfirm"
        )}
        cancelLabel={t("keySetup.generator.unsavedCancel")}
        onConfirm={createKey}
        onCancel={() => setIsConfirming(false)}
      />
      <DiscardSheet
        guard={guard}
        texts={t("keySetup.generator.discard", { returnObjects: true })}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  instruction: { maxWidth: 320, alignSelf: "center", gap: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, minWidth: "45%" },
})
