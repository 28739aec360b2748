import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from "@react-navigation/native"
import { type ReactElement, type Ref, useMemo, useState } from "react"

import { useCoreSelector, useHasActiveLock, usePermissionStatus, useUiServices } from "@/hooks"
import { EmergencyScreen } from "@/screens/emergency/EmergencyScreen"
import { RefillScannerScreen } from "@/screens/emergency/RefillScannerScreen"
import { HistoryScreen } from "@/screens/history/HistoryScreen"
import { KeysScreen } from "@/screens/keys/KeysScreen"
import { ReliabilityScreen } from "@/screens/reliability/ReliabilityScreen"
import { SettingsScreen } from "@/screens/settings/SettingsScreen"
import { SetupScreen } from "@/screens/setup/SetupScreen"
import { useTheme } from "@/theme"
import { canEnforceLocks } from "core/permissions/blockingReadiness"

import { renderLockScreens } from "./lockScreens"
import { NavigationRequests } from "./NavigationRequests"
import { renderProfileScreens } from "./profileScreens"
import type { RouteParameters } from "./routes"
import { Stack } from "./stack"

interface AppNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<RouteParameters>>
}

export function AppNavigator({ navigationRef }: AppNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme()
  const { hideSplashScreen } = useUiServices()
  const initialRouteName = useInitialRouteName()
  const [isReady, setIsReady] = useState(false)
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark]
  )

  function handleReady(): void {
    setIsReady(true)
    hideSplashScreen()
  }

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleReady}>
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Emergency" component={EmergencyScreen} />
        <Stack.Screen name="RefillScanner" component={RefillScannerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Keys" component={KeysScreen} />
        <Stack.Screen name="Reliability" component={ReliabilityScreen} />
        {renderLockScreens(Stack)}
        {renderProfileScreens(Stack)}
      </Stack.Navigator>
      {isReady && <NavigationRequests />}
    </NavigationContainer>
  )
}

/** During a lock Home comes first even without permissions, since it holds the ways to unlock. */
function useInitialRouteName(): "Setup" | "Home" {
  const isOnboardingDone = useCoreSelector((snapshot) => snapshot.settings.onboardingDone)
  const hasActiveLock = useHasActiveLock()
  const canEnforce = canEnforceLocks(usePermissionStatus())
  return hasActiveLock || (isOnboardingDone && canEnforce) ? "Home" : "Setup"
}
