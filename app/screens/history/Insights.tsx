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
import { useAppList, useCoreSelector, useTimeFormatter } from "@/hooks"
import { spacing } from "@/theme"
import { summarizeBlockedLaunches } from "core/history/blockedLaunchSummary"
import { getConsecutiveDayCount } from "core/history/lockedTime"
import { RETENTION_DAY_COUNT } from "core/history/retention"
import type { LockSession } from "core/locks/lockSession"
import type { InstalledApp } from "core/ports/installedApps"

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
  const appList = useAppList()
  // An uninstalled app and system settings have no label, so they count in the total only.
  const triedApps = packages.flatMap(({ packageName, launchCount }) => {
    const app = appList.type === "ready" ? appList.appsByPackageName.get(packageName) : undefined
    return app ? [{ app, launchCount }] : []
  })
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
      {triedApps.length > 0 && (
        <>
          <SectionLabel label={t("history.mostTried")} />
          <RowGroup>
            {triedApps.slice(0, MOST_TRIED_APP_COUNT).map(({ app, launchCount }) => (
              <TriedAppRow key={app.packageName} app={app} launchCount={launchCount} />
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

function TriedAppRow({
  app,
  launchCount,
}: {
  app: InstalledApp
  launchCount: number
}): ReactElement {
  const { t } = useTranslation()
  const attempts = t("history.attemptCount", { count: launchCount })
  return (
    <Row
      leading={<AppIcon packageName={app.packageName} size={32} />}
      title={app.label}
      value={attempts}
      aria-label={`${app.label}: ${attempts}`}
    />
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", gap: 10, marginTop: 10 },
  figureCard: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  figureLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  figureValue: { flexShrink: 1 },
})
