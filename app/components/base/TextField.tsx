import { type ReactElement, type ReactNode, useRef, useState } from "react"
import {
  Pressable,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native"

import { createStyleHook, radii, sizes, spacing, typeScale, useTheme } from "@/theme"
import { getLineLength } from "core/text/singleLineText"

import { ErrorText } from "./ErrorText"
import { Icon, type IconComponent } from "./Icon"
import { Text } from "./Text"

interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus"> {
  label: string
  value: string
  /** Shows `label` as the placeholder instead of above the text, as in a search field. */
  isLabelHidden?: boolean
  /** Shows a counter of code points. Longer text is kept, so that validation can explain it. */
  lengthLimit?: number
  errorMessage?: string | null
  icon?: IconComponent
  /** An IconButton, or a unit. */
  trailing?: ReactNode
  style?: StyleProp<ViewStyle>
}

export function TextField({
  label,
  isLabelHidden = false,
  lengthLimit,
  errorMessage,
  icon,
  trailing,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.field, isFocused && styles.focused, errorMessage ? styles.invalid : null]}
      >
        {icon && <Icon icon={icon} size={20} color="textSecondary" />}
        <View style={styles.inputColumn}>
          {!isLabelHidden && (
            <Text aria-hidden variant="caption" color="textSecondary">
              {label}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            placeholder={isLabelHidden ? label : undefined}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false)
              onBlur?.(event)
            }}
            style={styles.input}
          />
        </View>
        {lengthLimit !== undefined && <LengthCounter text={inputProps.value} limit={lengthLimit} />}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Pressable>
      <ErrorText message={errorMessage} />
    </View>
  )
}

function LengthCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const length = getLineLength(text)
  return (
    <Text variant="caption" color={length > limit ? "danger" : "textSecondary"}>
      {`${length}/${limit}`}
    </Text>
  )
}

const useStyles = createStyleHook((colors) => ({
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  inputColumn: { flex: 1, paddingVertical: spacing.sm },
  input: {
    minHeight: typeScale.body.lineHeight,
    padding: 0,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: colors.textPrimary,
    // The field's border shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  trailing: {
    minWidth: sizes.touchTarget,
    alignItems: "center",
    marginRight: -spacing.md,
    // Overlaps the border, so that the field keeps its height when an IconButton appears.
    marginVertical: -1,
  },
}))
