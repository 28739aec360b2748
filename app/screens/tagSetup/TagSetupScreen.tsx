import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import type { ScrollView } from "react-native"

import {
  Button,
  ConfirmationSheet,
  DiscardSheet,
  ErrorText,
  Header,
  NfcPrompt,
  Notice,
  Screen,
} from "@/components"
import { useDiscardGuard } from "@/hooks"
import type { ScreenProps } from "@/navigators/routes"

import { getStepPrompt } from "./getStepPrompt"
import { useTagRegistration } from "./useTagRegistration"
import { KeyLabelField } from "../keySetup/KeyLabelField"
import { useKeyForm } from "../keySetup/useKeyForm"
import { useKeySelection } from "../keySetup/useKeySelection"

export function TagSetupScreen({ route }: ScreenProps<"TagSetup">): ReactElement {
  const { mode } = route.params
  const { t } = useTranslation()
  const { registration, step } = useTagRegistration(mode)
  const scrollViewRef = useRef<ScrollView>(null)
  const selectKey = useKeySelection()
  const guard = useDiscardGuard(step.type === "complete")
  const form = useKeyForm("nfc", (keyId) => {
    guard.allowRemoval()
    selectKey(keyId)
  })

  // On a small screen, errors and the name field are below the illustration.
  useEffect(() => {
    scrollViewRef.current?.scrollToEnd()
  }, [step, form.labelErrorMessage])

  function renderFooter(): ReactElement | null {
    if (step.type === "complete") {
      return (
        <>
          <ErrorText message={form.errorMessage} />
          <Button
            label={t("keySetup.nfc.use")}
            isBusy={form.isBusy}
            onPress={() => form.createKey(step.credential)}
          />
        </>
      )
    }
    if (step.type === "alreadyKey") {
      return (
        <>
          <Button label={t("keySetup.nfc.use")} onPress={() => selectKey(step.key.id)} />
          <Button
            label={t("keySetup.tag.tapAnother")}
            variant="outline"
            onPress={registration.restart}
          />
        </>
      )
    }
    return null
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<Header title={t(`keySetup.tag.${mode}.title`)} />}
      footer={renderFooter()}
    >
      <NfcPrompt
        {...getStepPrompt(step, mode, t)}
        isComplete={step.type === "complete" || step.type === "alreadyKey"}
      >
        {step.type === "complete" && <KeyLabelField form={form} />}
        {step.type === "complete" && step.mayOpenOtherApp && (
          <Notice tone="warning" message={t("keySetup.tag.mayOpenOtherApp")} />
        )}
      </NfcPrompt>
      <ConfirmationSheet
        isVisible={step.type === "overwriteConfirmation"}
        isDestructive
        title={t("keySetup.tag.overwriteTitle")}
        description={t("keySetup.tag.overwriteDescription")}
        confirmLabel={t("keySetup.tag.overwriteConfirm")}
        onConfirm={registration.confirmOverwrite}
        onCancel={registration.restart}
      />
      <DiscardSheet guard={guard} texts={t("keySetup.tag.discard", { returnObjects: true })} />
    </Screen>
  )
}
