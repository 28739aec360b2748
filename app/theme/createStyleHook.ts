import { StyleSheet } from "react-native"

import type { Colors } from "./palettes"
import { useTheme } from "./ThemeProvider"

/** Returns a hook that yields the style sheet for the current palette, built once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles
): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>()
  return function useStyles() {
    const { colors } = useTheme()
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create<Styles>(buildStyles(colors))
    stylesByPalette.set(colors, styles)
    return styles
  }
}
