import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Icon, Text } from "@/components"
import { useReconciledTime } from "@/components/locks/useReconciledTime"
import { useCoreSelector, useTimeFormatter } from "@/hooks"
import { spacing } from "@/theme"
import { findNextStart } from "core/locks/buildEnforcementPlan"

export function NextStart({ profileId }: { profileId: string }): ReactElement | null {
  const { t } = useTranslation()
  const { formatDayAndTime } = useTimeFormatter()
  const now = useReconciledTime()
  const nextStart = useCoreSelector(({ plan }) => findNextStart(plan, profileId))
  if (nextStart === null) return null

  const time = formatDayAndTime(nextStart, now)
  return (
    <View style={styles.row}>
      <Icon icon={CalendarDotsIcon} size={16} color="textSecondary" />
      <Text
        aria-label={t("home.nextStartLabel", { time })}
        variant="secondary"
        color="textSecondary"
        style={styles.text}
      >
        {time}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
})
