import type { ReactElement, ReactNode, Ref } from "react"
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  type StyleProp,
  View,
  type ViewStyle,
} from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyleHook, sizes, spacing, useTheme } from "@/theme"

interface ScreenProps {
  children: ReactNode
  header?: ReactNode
  /** Pinned above the bottom inset, or above the keyboard. */
  footer?: ReactNode
  /** Pass false for a virtualised list. The content then has no padding. */
  isScrollable?: boolean
  contentStyle?: StyleProp<ViewStyle>
  scrollViewRef?: Ref<ScrollView>
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  contentStyle,
  scrollViewRef,
}: ScreenProps): ReactElement {
  const { isDark } = useTheme()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const insetPadding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }

  return (
    // An edge-to-edge window is not resized for the keyboard. This view must stay outermost,
    // because it compares its own layout with the keyboard's position on the screen. The keyboard
    // covers the bottom inset, so the offset cancels that padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
      <View style={[styles.fill, insetPadding]}>
        <View style={styles.column}>{header}</View>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}))
