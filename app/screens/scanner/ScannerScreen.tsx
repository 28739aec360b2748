import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { QrViewfinder, Screen } from "@/components"
import { ScannerActions } from "@/components/locks/ScannerActions"
import { ToggleResult } from "@/components/locks/ToggleResult"
import { useScannerScreen } from "@/components/locks/useScannerScreen"
import type { ScreenProps } from "@/navigators/routes"
import { LockedThemeProvider } from "@/theme"

export function ScannerScreen({ route }: ScreenProps<"Scanner">): ReactElement {
  const { intent } = route.params
  const { t } = useTranslation()
  const { promptValues, submitScan, errorMessage, retryHint, confirmation } =
    useScannerScreen(intent)

  async function handleCode(text: string): Promise<"retry" | undefined> {
    const result = await submitScan({ type: "qr", text })
    return result?.type === "ignored" ? "retry" : undefined
  }

  if (confirmation) {
    return (
      <LockedThemeProvider>
        <Screen>
          <ToggleResult {...confirmation} />
        </Screen>
      </LockedThemeProvider>
    )
  }
  return (
    <QrViewfinder
      title={t(`scanner.codeTitles.${intent.type}`, promptValues)}
      hint={retryHint ?? t(`scanner.codeHints.${intent.type}`, promptValues)}
      errorMessage={errorMessage}
      onCodeScanned={handleCode}
      footer={<ScannerActions keyType="qr" intent={intent} />}
    />
  )
}
