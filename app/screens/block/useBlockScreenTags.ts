import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useScanSubmission } from "@/components/locks/useScanSubmission"
import { useServices, useTagListener } from "@/hooks"

/**
 * Toggles like a background tag, and returns the error of the last tap. Leaving the tag to Android
 * would pause the Activity, which removes the block screen before it can return to the app.
 */
export function useBlockScreenTags(): string | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { toaster } = useServices()
  const { submitScan, lastResultType, errorMessage } = useScanSubmission(
    { type: "toggle" },
    {
      onToggled: ({ message }) => toaster.show(message),
      onChooserRequired: (parameters) => navigation.navigate("ProfileChooser", parameters),
    }
  )

  useTagListener(async ({ uid, payload }) => {
    await submitScan({ type: "nfc", uid, payload })
  })

  return lastResultType === "unknownKey" ? t("scanner.refusals.wrongKey") : errorMessage
}
