import { createContext, type PropsWithChildren, type ReactElement, useContext } from "react"
import { useColorScheme } from "react-native"

import { darkTheme, lightTheme, lockedTheme, type Theme } from "./palettes"

const ThemeContext = createContext(lightTheme)

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme
  return <ThemeContext value={theme}>{children}</ThemeContext>
}

/** Switches its subtree to the deep green palette. */
export function LockedThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={lockedTheme}>{children}</ThemeContext>
}

/** Keeps its subtree light, for an image that is printed. */
export function LightThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <ThemeContext value={lightTheme}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return useContext(ThemeContext)
}
