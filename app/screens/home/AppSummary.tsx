import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { AppIconStack, Text } from "@/components"
import { useAppSummary } from "@/components/locks/useAppSummary"
import { type ColorName, spacing } from "@/theme"
import { getListedPackages, type Profile } from "core/profiles/profile"

interface AppSummaryProps {
  profile: Profile
  maxIconCount: number
  backgroundColor: ColorName
}

export function AppSummary({ profile, ...stackProps }: AppSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppIconStack packageNames={getListedPackages(profile)} {...stackProps} />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {useAppSummary(profile)}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flexShrink: 1 },
})
