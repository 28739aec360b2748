import { type ReactElement, type ReactNode, useEffect } from "react"
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createStyleHook, durationsMs, radii, sizes, spacing } from "@/theme"

import { Text } from "./Text"

export interface SheetProps {
  onClose: () => void
  title?: string
  /** An IconButton at the end of the title. */
  titleAction?: ReactNode
  description?: string
  children?: ReactNode
  /** Buttons, pinned below the scrolling content. Include one that closes the sheet. */
  footer: ReactNode
}

const ENTRANCE_OFFSET = 48

/** A scrim and a bottom panel: the content of a BottomModal or of a transparent route. */
export function Sheet({
  onClose,
  title,
  titleAction,
  description,
  children,
  footer,
}: SheetProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(ENTRANCE_OFFSET)
  const entrance = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => {
    offset.set(withTiming(0, { duration: durationsMs.long }))
  }, [offset])

  return (
    // The keyboard covers the bottom inset, so the offset cancels that padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.scrim}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.panel,
          { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom + spacing.md },
          entrance,
        ]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {title !== undefined && (
            <View style={styles.heading}>
              <View style={styles.titleLine}>
                <Text role="heading" variant="header" style={styles.title}>
                  {title}
                </Text>
                {titleAction ? <View style={styles.titleAction}>{titleAction}</View> : null}
              </View>
              {description !== undefined && <Text color="textSecondary">{description}</Text>}
            </View>
          )}
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    overflow: "hidden",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
  heading: { gap: spacing.sm },
  titleLine: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  titleAction: { margin: -10, marginLeft: 0 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}))
