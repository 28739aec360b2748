import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

/** An announced error below a field or a card. Renders nothing without a message. */
export function ErrorText({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={WarningCircleIcon} size={16} color="danger" weight="fill" />
      </View>
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6, marginTop: spacing.sm, marginHorizontal: spacing.xs },
  icon: { marginTop: 2 },
  message: { flex: 1 },
})
