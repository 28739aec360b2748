import { type ReactElement, type ReactNode, useState } from "react"
import { type LayoutChangeEvent, ScrollView, StatusBar, StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Svg, { Path } from "react-native-svg"

import { type ColorName, createStyleHook, sizes, spacing, useTheme } from "@/theme"

interface ViewfinderLayoutProps {
  camera: ReactNode
  header: ReactNode
  cornerColor: ColorName
  /** Shown below the window. */
  children: ReactNode
  footer?: ReactNode
}

const MAX_WINDOW_SIZE = 320
// Both paths are in a 100 x 100 view box. The mask is the square minus a rounded square.
const MASK_PATH =
  "M0 0H100V100H0Z M12 1A11 11 0 0 0 1 12V88A11 11 0 0 0 12 99H88A11 11 0 0 0 99 88V12A11 11 0 0 0 88 1Z"
const CORNERS_PATH =
  "M1 23V12A11 11 0 0 1 12 1H23 M77 1H88A11 11 0 0 1 99 12V23 M99 77V88A11 11 0 0 1 88 99H77 M23 99H12A11 11 0 0 1 1 88V77"

/** A full-screen camera image, dimmed around a square window. */
export function ViewfinderLayout({
  camera,
  header,
  cornerColor,
  children,
  footer,
}: ViewfinderLayoutProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const [windowSize, setWindowSize] = useState(0)
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right }

  function updateWindowSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no size.
    if (layout.width === 0) return
    const fittingSize = Math.min(layout.width * 0.7, layout.height * 0.36, MAX_WINDOW_SIZE)
    setWindowSize(2 * Math.round(fittingSize / 2))
  }

  return (
    <View style={styles.screen} onLayout={updateWindowSize}>
      <StatusBar barStyle="light-content" />
      <View style={StyleSheet.absoluteFill}>{camera}</View>
      <View style={[styles.top, sideInsets, { paddingTop: insets.top }]}>{header}</View>
      <View aria-hidden style={styles.middle}>
        <View style={styles.side} />
        <Svg width={windowSize} height={windowSize} viewBox="0 0 100 100">
          <Path d={MASK_PATH} fill={colors.scrim} fillRule="evenodd" />
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors[cornerColor]}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.side} />
      </View>
      <View style={[styles.bottom, sideInsets, { paddingBottom: insets.bottom + spacing.md }]}>
        <ScrollView contentContainerStyle={[styles.column, styles.messages]}>{children}</ScrollView>
        <View style={[styles.column, styles.footer]}>{footer}</View>
      </View>
    </View>
  )
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  top: { minHeight: "21%", backgroundColor: colors.scrim },
  middle: { flexDirection: "row" },
  side: { flex: 1, backgroundColor: colors.scrim },
  bottom: { flex: 1, backgroundColor: colors.scrim },
  column: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
  },
  messages: { gap: spacing.md, paddingVertical: spacing.xl },
  footer: { gap: spacing.sm },
}))
