import { FireIcon } from "phosphor-react-native/src/icons/Fire"
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import {
  AppIcon,
  Card,
  Icon,
  type IconComponent,
  Row,
  RowGroup,
  SectionLabel,
  Text,
} from "@/components"
import { useAppLabel, useCoreSelector, useTimeFormatter } from "@/hooks"
import { spacing } from "@/theme"
import { summarizeBlockedLaunches } from "core/history/blockedLaunchSummary"
import { getConsecutiveDayCount } from "core/history/lockedTime"
import { RETENTION_DAY_COUNT } from "core/history/retention"
import type { LockSession } from "core/locks/lockSession"

const MOST_TRIED_APP_COUNT = 3

export function Insights({
  sessions,
  now,
}: {
  sessions: LockSession[]
  now: number
}): ReactElement {
  const { t } = useTranslation()
  const { zone } = useTimeFormatter()
  const launches = useCoreSelector((snapshot) => snapshot.blockedLaunches)
  const { totalCount, packages } = summarizeBlockedLaunches(launches, zone, now)
  const dayCount = getConsecutiveDayCount(sessions, zone, now)

  return (
    <>
      <View style={styles.figures}>
        <FigureCard
          icon={FireIcon}
          label={t("history.streak")}
          value={
            dayCount >= RETENTION_DAY_COUNT
              ? t("history.longStreakDays", { count: dayCount })
              : t("history.streakDays", { count: dayCount })
          }
        />
        <FigureCard
          icon={HandPalmIcon}
          label={t("history.blockedAttempts")}
          value={String(totalCount)}
        />
      </View>
      {packages.length > 0 && (
        <>
          <SectionLabel label={t("history.mostTried")} />
          <RowGroup>
            {packages.slice(0, MOST_TRIED_APP_COUNT).map((app) => (
              <TriedAppRow key={app.packageName} {...app} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  )
}

interface FigureCardProps {
  icon: IconComponent
  label: string
  value: string
}

function FigureCard({ icon, label, value }: FigureCardProps): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${value}`} style={styles.figureCard}>
      <View style={styles.figureLine}>
        <Icon icon={icon} size={20} color="primary" />
        <Text variant="header" style={styles.figureValue}>
          {value}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Card>
  )
}

function TriedAppRow(props: { packageName: string; launchCount: number }): ReactElement {
  const { t } = useTranslation()
  const label = useAppLabel(props.packageName) ?? props.packageName
  const attempts = t("history.attemptCount", { count: props.launchCount })
  return (
    <Row
      leading={<AppIcon packageName={props.packageName} size={32} />}
      title={label}
      value={attempts}
      aria-label={`${label}: ${attempts}`}
    />
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", gap: 10, marginTop: 10 },
  figureCard: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  figureLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  figureValue: { flexShrink: 1 },
})
