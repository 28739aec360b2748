import type { NavigationContainerRef } from "@react-navigation/native"
import { type ReactElement, type Ref, useEffect } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { I18nextProvider } from "react-i18next"
import { StyleSheet } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { type Metrics, SafeAreaProvider } from "react-native-safe-area-context"

import { RuntimeContext, UiServicesContext } from "@/hooks/useRuntime"
import { TimeFormatterProvider } from "@/hooks/useTimeFormatter"
import { i18n } from "@/i18n/i18n"
import { AppNavigator } from "@/navigators/AppNavigator"
import type { RouteParameters } from "@/navigators/routes"
import type { AppRuntime } from "@/runtime/appRuntime"
import type { UiServices } from "@/runtime/services"
import { RenderErrorScreen } from "@/screens/startup/RenderErrorScreen"
import { StorageGate } from "@/screens/startup/StorageGate"
import { ThemeProvider } from "@/theme"

interface AppProps {
  runtime: AppRuntime
  uiServices: UiServices
  navigationRef?: Ref<NavigationContainerRef<RouteParameters>>
  safeAreaMetrics?: Metrics
}

export function App({
  runtime,
  uiServices,
  navigationRef,
  safeAreaMetrics,
}: AppProps): ReactElement {
  useEffect(() => {
    void runtime.synchronize().then(() => runtime.refreshAppList())
  }, [runtime])

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <RuntimeContext value={runtime}>
          <UiServicesContext value={uiServices}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <ErrorBoundary
                  FallbackComponent={RenderErrorScreen}
                  onError={(error) => runtime.services.reportError(error)}
                >
                  <StorageGate>
                    <TimeFormatterProvider>
                      <AppNavigator navigationRef={navigationRef} />
                    </TimeFormatterProvider>
                  </StorageGate>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </UiServicesContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 },
})
