import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight"
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle"
import { InfoIcon } from "phosphor-react-native/src/icons/Info"
import { WarningIcon } from "phosphor-react-native/src/icons/Warning"
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"
import type { ReactElement } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"

import { radii, sizes, spacing, type Tone, toneColors, useTheme } from "@/theme"

import { Icon, type IconComponent } from "./base/Icon"
import { Text } from "./base/Text"
import { Touchable } from "./base/Touchable"
import { useAnnouncement } from "./base/useAnnouncement"

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconComponent
  /** Whether a screen reader speaks it on appearance. Defaults to true for the tone "danger". */
  isAnnounced?: boolean
  /** Makes the whole banner a button. */
  onPress?: () => void
  style?: StyleProp<ViewStyle>
}

const TONE_ICONS: Record<Tone, IconComponent> = {
  primary: CheckCircleIcon,
  warning: WarningIcon,
  danger: WarningCircleIcon,
  neutral: InfoIcon,
}

export function Notice({
  message,
  title,
  tone = "neutral",
  icon = TONE_ICONS[tone],
  isAnnounced = tone === "danger",
  onPress,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, background } = toneColors[tone]
  useAnnouncement(isAnnounced ? message : null)

  const bannerStyle = [styles.banner, { backgroundColor: colors[background] }, style]
  const content = (
    <>
      <View style={styles.icon}>
        <Icon icon={icon} size={20} color={foreground} weight="fill" />
      </View>
      <View style={styles.textColumn}>
        {title !== undefined && (
          <Text variant="secondary" weight="semiBold" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary" weight={title ? "regular" : "medium"} color={foreground}>
          {message}
        </Text>
      </View>
    </>
  )

  if (!onPress) {
    return (
      <View accessible role={isAnnounced ? "alert" : undefined} style={bannerStyle}>
        {content}
      </View>
    )
  }
  return (
    <Touchable onPress={() => onPress()} style={bannerStyle}>
      {content}
      <Icon icon={CaretRightIcon} size={18} color={foreground} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 14,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  icon: { alignSelf: "flex-start" },
  textColumn: { flexGrow: 1, flexShrink: 1, gap: 2 },
})
