import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from "@react-navigation/native"
import { type ReactElement, type Ref, useMemo, useState } from "react"

import { useUiServices } from "@/hooks"
import { useTheme } from "@/theme"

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
      <Stack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
        {renderLockScreens(Stack)}
        {renderProfileScreens(Stack)}
      </Stack.Navigator>
      {isReady && <NavigationRequests />}
    </NavigationContainer>
  )
}
