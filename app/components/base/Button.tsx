import type { ReactElement } from "react"
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native"

import { type ColorName, radii, sizes, spacing, useTheme } from "@/theme"

import { Icon, type IconComponent } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

export type ButtonVariant = "filled" | "tinted" | "outline" | "danger" | "text"

interface ButtonProps {
  label: string
  onPress: () => void
  variant?: ButtonVariant
  icon?: IconComponent
  /** Smaller text and padding, for a button inside a card or beside a label. */
  isCompact?: boolean
  isDisabled?: boolean
  isBusy?: boolean
  /** For a `label` that is ambiguous without its surroundings. */
  "aria-label"?: string
  style?: StyleProp<ViewStyle>
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  filled: { foreground: "onPrimary", background: "primary" },
  tinted: { foreground: "primary", background: "primaryTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  outline: { foreground: "textPrimary" },
  text: { foreground: "primary" },
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  "aria-label": accessibleLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, background } = VARIANT_COLORS[variant]
  const contentColor = isDisabled ? "textSecondary" : foreground

  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[isDisabled ? "neutralTint" : background] },
        variant === "outline" && { borderWidth: 1, borderColor: colors.border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && (
        <Icon icon={icon} size={isCompact ? 18 : 20} color={contentColor} weight="bold" />
      )}
      <Text
        variant={isCompact ? "secondary" : "body"}
        weight="semiBold"
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
})
