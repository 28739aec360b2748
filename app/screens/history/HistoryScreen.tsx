import { FlashList } from "@shopify/flash-list"
import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import {
  EmptyState,
  Header,
  RingedIcon,
  RowGroupItem,
  Screen,
  SectionLabel,
  Text,
} from "@/components"
import { useCoreSelector, useCurrentTime, useTimeFormatter } from "@/hooks"
import { spacing } from "@/theme"
import { RETENTION_DAY_COUNT } from "core/history/retention"
import { MINUTE_MS } from "core/time/durations"

import { buildHistoryItems, type HistoryItem } from "./historyItems"
import { Insights } from "./Insights"
import { SessionRow } from "./SessionRow"
import { WeekChart } from "./WeekChart"

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation()
  const { zone, formatDay } = useTimeFormatter()
  const sessions = useCoreSelector((snapshot) => snapshot.sessions)
  const now = useCurrentTime(MINUTE_MS)
  const items = useMemo(() => buildHistoryItems(sessions, zone), [sessions, zone])
  const header = <Header title={t("history.title")} />

  if (sessions.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<RingedIcon icon={ChartBarIcon} />}
          title={t("history.emptyTitle")}
          description={t("history.emptyDescription")}
        />
      </Screen>
    )
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === "day") return <SectionLabel label={formatDay(item.epochDay, now)} />
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <SessionRow session={item.session} now={now} />
      </RowGroupItem>
    )
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        // A new session must not push the chart off the screen.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <WeekChart sessions={sessions} now={now} />
            <Insights sessions={sessions} now={now} />
          </>
        }
        ListFooterComponent={
          <Text variant="secondary" color="textSecondary" align="center" style={styles.footer}>
            {t("history.retention", { dayCount: RETENTION_DAY_COUNT })}
          </Text>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingVertical: spacing.xl },
})
