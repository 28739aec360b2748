import { i18n } from "./i18n"

function splitDuration(durationMs: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000))
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  }
}

/** "3h 10m", "3h", "45m", "<1m" or "0m". Rounds down to the minute. */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs)
  if (hours > 0 && minutes > 0) return i18n.t("time.hoursAndMinutes", { hours, minutes })
  if (hours > 0) return i18n.t("time.hours", { hours })
  if (minutes === 0 && durationMs > 0) return i18n.t("time.underOneMinute")
  return i18n.t("time.minutes", { minutes })
}

/** Like formatDuration, but "3h 05" for "3h 5m", to fit above a chart's bar. */
export function formatCompactDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs)
  if (hours === 0 || minutes === 0) return formatDuration(durationMs)
  return i18n.t("time.compactHoursAndMinutes", { hours, minutes: String(minutes).padStart(2, "0") })
}

/** "3 hours 10 minutes". Screen readers pronounce "10m" as a distance. */
export function formatSpokenDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs)
  const hoursText = i18n.t("time.spokenHours", { count: hours })
  const minutesText = i18n.t("time.spokenMinutes", { count: minutes })
  if (hours > 0) return minutes > 0 ? `${hoursText} ${minutesText}` : hoursText
  return minutes === 0 && durationMs > 0 ? i18n.t("time.spokenUnderOneMinute") : minutesText
}

/** "1:24:07", or "24:07" below one hour, like Android's Chronometer. */
export function formatTimer(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs)
  const minutesAndSeconds = [minutes, seconds]
    .map((value) => String(value).padStart(2, "0"))
    .join(":")
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds
}
