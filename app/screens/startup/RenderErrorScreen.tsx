import type { ReactElement } from "react"
import type { FallbackProps } from "react-error-boundary"
import { useTranslation } from "react-i18next"

import { FailureScreen } from "./FailureScreen"

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation()
  return (
    <FailureScreen
      title={t("startup.renderError.title")}
      description={t("startup.renderError.description")}
      onRetry={resetErrorBoundary}
    />
  )
}
