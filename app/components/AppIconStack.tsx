import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { type ColorName, useTheme } from "@/theme"

import { AppIcon } from "./AppIcon"

interface AppIconStackProps {
  packageNames: string[]
  maxIconCount?: number
  size?: number
  /** The colour behind the stack, which separates the icons. */
  backgroundColor?: ColorName
}

const OUTLINE_WIDTH = 2

export function AppIconStack({
  packageNames,
  maxIconCount = 4,
  size = 26,
  backgroundColor = "surface",
}: AppIconStackProps): ReactElement | null {
  const { colors } = useTheme()
  if (packageNames.length === 0) return null
  const outline = {
    padding: OUTLINE_WIDTH,
    borderRadius: size * 0.28 + OUTLINE_WIDTH,
    backgroundColor: colors[backgroundColor],
  }
  return (
    <View aria-hidden style={styles.stack}>
      {packageNames.slice(0, maxIconCount).map((packageName, index) => (
        <View key={packageName} style={[outline, index > 0 && { marginLeft: -size * 0.3 }]}>
          <AppIcon packageName={packageName} size={size} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { flexDirection: "row", margin: -OUTLINE_WIDTH },
})
