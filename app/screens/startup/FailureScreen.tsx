import { WarningIcon } from "phosphor-react-native/src/icons/Warning"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"

import { Button, EmptyState, RingedIcon, Screen } from "@/components"
import { useUiServices } from "@/hooks"

interface FailureScreenProps {
  title: string
  description: string
  isRetrying?: boolean
  onRetry: () => void
}

/** Replaces the whole navigator. */
export function FailureScreen({
  title,
  description,
  isRetrying,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation()
  const { hideSplashScreen } = useUiServices()

  useEffect(() => {
    hideSplashScreen()
  }, [hideSplashScreen])

  return (
    <Screen footer={<Button label={t("common.tryAgain")} isBusy={isRetrying} onPress={onRetry} />}>
      <EmptyState
        illustration={<RingedIcon icon={WarningIcon} tone="warning" />}
        title={title}
        description={description}
      />
    </Screen>
  )
}
