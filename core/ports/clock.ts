export interface TimeFormat {
  is24Hour: boolean
  /** 1 is Monday and 7 is Sunday. */
  firstDayOfWeek: number
}

export interface Clock {
  /** Wall clock, in epoch milliseconds. The user can change it. */
  getNow(): number
  /** Monotonic milliseconds since boot, including deep sleep. */
  getElapsedRealtime(): number
  getBootCount(): number
  /** The current IANA zone. */
  getTimeZoneId(): string
  /** Local time minus UTC in `timeZoneId` at `instant`. */
  getUtcOffsetMs(timeZoneId: string, instant: number): number
  getTimeFormat(): TimeFormat
}
