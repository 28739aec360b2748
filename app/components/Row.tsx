import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight"
import type { ReactElement, ReactNode } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"

import { type ColorName, sizes, spacing } from "@/theme"

import { Icon, type IconComponent } from "./base/Icon"
import { Text } from "./base/Text"
import { Touchable } from "./base/Touchable"

interface RowProps {
  title: string
  subtitle?: string
  /** The current setting, shown after the title. */
  value?: string
  icon?: IconComponent
  /** Of the title and the icon. */
  color?: ColorName
  /** An IconTile or an AppIcon, instead of `icon`. */
  leading?: ReactNode
  /** A StatusPill. Unlike `trailing`, it moves below the text when the row is too narrow. */
  status?: ReactNode
  trailing?: ReactNode
  /** Shown below the subtitle. */
  children?: ReactNode
  onPress?: () => void
  role?: "button" | "checkbox" | "radio"
  isChecked?: boolean
  /** Defaults to true for a pressable row with the role "button". */
  hasCaret?: boolean
  isDisabled?: boolean
  /** Replaces the row's text for screen readers, which then treat the row as one element. */
  "aria-label"?: string
  style?: StyleProp<ViewStyle>
}

export function Row({
  title,
  subtitle,
  value,
  icon,
  color,
  leading,
  status,
  trailing,
  children,
  onPress,
  role = "button",
  isChecked,
  hasCaret = onPress !== undefined && role === "button",
  isDisabled = false,
  "aria-label": accessibleLabel,
  style,
}: RowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon icon={icon} size={22} color={color} /> : leading}
      <View style={styles.body}>
        <View style={status ? styles.wrappingTextColumn : styles.textColumn}>
          <View style={styles.titleLine}>
            <Text weight="medium" color={color} style={styles.text}>
              {title}
            </Text>
            {value !== undefined && (
              <Text color="textSecondary" style={styles.text}>
                {value}
              </Text>
            )}
          </View>
          {subtitle !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {status}
      </View>
      {trailing}
      {hasCaret && !isDisabled && <Icon icon={CaretRightIcon} size={18} color="textSecondary" />}
    </>
  )
  const rowStyle = [styles.row, isDisabled && styles.disabled, style]

  if (!onPress) {
    return (
      <View
        accessible={accessibleLabel !== undefined}
        aria-label={accessibleLabel}
        style={rowStyle}
      >
        {content}
      </View>
    )
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibleLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  disabled: { opacity: 0.6 },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  textColumn: { flex: 1 },
  // Yoga gives a sole child that both grows and shrinks a basis of 0, so the row would never wrap.
  wrappingTextColumn: { flexGrow: 1, maxWidth: "100%" },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
})
