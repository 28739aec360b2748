import { useNavigation } from "@react-navigation/native"
import { ArrowLeftIcon } from "phosphor-react-native/src/icons/ArrowLeft"
import { XIcon } from "phosphor-react-native/src/icons/X"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { sizes, spacing } from "@/theme"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title: string
  /** The button that leaves the screen. */
  leading?: "back" | "close"
  /** IconButtons. */
  actions?: ReactNode
}

export function Header({ title, leading = "back", actions }: HeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === "back" ? ArrowLeftIcon : XIcon}
        label={leading === "back" ? t("common.back") : t("common.close")}
        onPress={navigation.goBack}
      />
      <Text role="heading" variant="header" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.md },
})
