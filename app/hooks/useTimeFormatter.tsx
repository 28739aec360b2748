import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
} from "react"

import { createTimeFormatter, type TimeFormatter } from "@/i18n/timeFormatter"
import { getTimeZone } from "core/time/timeZone"

import { useCoreSelector } from "./useCoreSelector"
import { useServices } from "./useRuntime"
import { useStoreValue } from "./useStoreValue"

const TimeFormatterContext = createContext<TimeFormatter | null>(null)

export function TimeFormatterProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, lifecycle } = useServices()
  const timeZoneId = useCoreSelector((snapshot) => snapshot.checkpoint.timeZoneId)
  // The format changes in system settings, so it is read again on each return to the foreground.
  useStoreValue(lifecycle.isForeground)
  const { is24Hour, firstDayOfWeek } = clock.getTimeFormat()

  const formatter = useMemo(
    () => createTimeFormatter(getTimeZone(clock, timeZoneId), { is24Hour, firstDayOfWeek }),
    [clock, timeZoneId, is24Hour, firstDayOfWeek]
  )
  return <TimeFormatterContext value={formatter}>{children}</TimeFormatterContext>
}

/** Follows the phone's time zone, hour format and first day of the week. */
export function useTimeFormatter(): TimeFormatter {
  const formatter = useContext(TimeFormatterContext)
  if (formatter === null) throw new Error("useTimeFormatter requires a TimeFormatterProvider")
  return formatter
}
