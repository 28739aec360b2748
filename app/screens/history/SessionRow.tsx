import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots"
import { KeyIcon } from "phosphor-react-native/src/icons/Key"
import { LifebuoyIcon } from "phosphor-react-native/src/icons/Lifebuoy"
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey"
import { TimerIcon } from "phosphor-react-native/src/icons/Timer"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { type IconComponent, IconTile, METHOD_ICONS, Row, Text } from "@/components"
import { useTimeFormatter } from "@/hooks"
import { formatDuration, formatSpokenDuration } from "@/i18n/formatDuration"
import { formatWeekday } from "@/i18n/timeFormatter"
import { getLockedDurationMs } from "core/history/lockedTime"
import type { EndReason, LockSession } from "core/locks/lockSession"
import { getDayOfWeek, getLocalTime } from "core/time/localTime"

const END_REASON_ICONS: Record<EndReason, IconComponent> = {
  key: KeyIcon,
  press: METHOD_ICONS.press,
  timer: TimerIcon,
  schedule: CalendarDotsIcon,
  emergency: LifebuoyIcon,
}

export function SessionRow({ session, now }: { session: LockSession; now: number }): ReactElement {
  const { t } = useTranslation()
  const { zone, formatTime } = useTimeFormatter()
  const { profileName, startedAt, endedAt, endedBy, suspensions } = session
  const durationMs = getLockedDurationMs(session, now)

  function formatEnd(instant: number): string {
    const { epochDay } = getLocalTime(zone, instant)
    const time = formatTime(instant)
    if (epochDay === getLocalTime(zone, startedAt).epochDay) return time
    return t("time.dayAndTime", { day: formatWeekday(getDayOfWeek(epochDay), "short"), time })
  }

  const details = [
    endedAt === null
      ? t("history.since", { time: formatTime(startedAt) })
      : t("time.range", { start: formatTime(startedAt), end: formatEnd(endedAt) }),
    endedBy === null ? t("history.stillOn") : t(`history.endReasons.${endedBy}`),
    ...(suspensions.length > 0 ? [t("history.breakCount", { count: suspensions.length })] : []),
  ]

  return (
    <Row
      leading={
        <IconTile
          icon={endedBy === null ? LockKeyIcon : END_REASON_ICONS[endedBy]}
          tone={endedBy === "emergency" ? "warning" : "primary"}
        />
      }
      title={profileName}
      subtitle={details.join(" · ")}
      trailing={
        <Text
          weight="medium"
          color={endedAt === null ? "primary" : "textPrimary"}
          maxFontSizeMultiplier={1.3}
        >
          {formatDuration(durationMs)}
        </Text>
      }
      aria-label={[profileName, ...details, formatSpokenDuration(durationMs)].join(", ")}
    />
  )
}
