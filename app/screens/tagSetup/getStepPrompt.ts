import type { TFunction } from "i18next"

import type { TagRegistrationStep } from "core/keys/tagRegistration"

interface StepPrompt {
  title: string
  description?: string
  errorMessage?: string
}

export function getStepPrompt(
  step: TagRegistrationStep,
  mode: "write" | "existing",
  t: TFunction
): StepPrompt {
  switch (step.type) {
    case "waiting":
    case "overwriteConfirmation":
      return { title: t(`keySetup.tag.${mode}.waiting`) }
    case "waitingToOverwrite":
      return { title: t("keySetup.tag.waitingToOverwrite") }
    case "writing":
      return {
        title: t("keySetup.tag.writingTitle"),
        description: t("keySetup.tag.writingDescription"),
      }
    case "writeFailed":
      return {
        title: t("keySetup.tag.writeFailedTitle"),
        errorMessage: t("keySetup.tag.writeFailed"),
      }
    case "waitingForSecondTap":
      return {
        title: t("keySetup.tag.secondTapTitle"),
        description: t(`keySetup.tag.secondTap.${step.reason}`),
      }
    case "unstableUid":
      return {
        title: t("keySetup.tag.unstableUidTitle"),
        errorMessage: t(`keySetup.tag.unstableUid.${step.reason}`),
      }
    case "alreadyKey":
      return {
        title: t("keySetup.nfc.alreadyKeyTitle"),
        description: t("keySetup.alreadyKeyDescription", { label: step.key.label }),
      }
    case "complete":
      return {
        title: step.credential.nfcPayload
          ? t("keySetup.tag.writtenTitle")
          : t("keySetup.tag.recognisedTitle"),
        description: t("keySetup.tag.completeDescription"),
      }
  }
}
