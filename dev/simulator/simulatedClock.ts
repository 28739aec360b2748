import type { Clock } from "core/ports/clock"

import { getDateTimeFormat } from "./dateTimeFormat"
import type { StateStore } from "./stateStore"
import type { StoredState } from "./storedState"

const INITIAL_UPTIME_MS = 60_000

/** Both clocks are offsets from a base, which is the computer's clock, or 0 while frozen. */
export interface ClockState {
  isFrozen: boolean
  wallOffsetMs: number
  elapsedOffsetMs: number
  bootCount: number
  timeZoneId: string
}

export interface SimulatedClock extends Clock {
  /** Moves the wall clock and elapsedRealtime together. */
  advance(durationMs: number): void
  setWallClock(instant: number): void
  setTimeZone(timeZoneId: string): void
  setFrozen(isFrozen: boolean): void
  reboot(downtimeMs: number): void
}

export function createClockState(options: { now?: number; timeZoneId?: string }): ClockState {
  const isFrozen = options.now !== undefined
  return {
    isFrozen,
    wallOffsetMs: options.now ?? 0,
    elapsedOffsetMs: INITIAL_UPTIME_MS - getBaseTime(isFrozen),
    bootCount: 1,
    timeZoneId: resolveTimeZoneId(options.timeZoneId),
  }
}

export function createSimulatedClock(storage: StateStore<StoredState>): SimulatedClock {
  const getState = (): ClockState => storage.getValue().clock
  const updateState = (changes: Partial<ClockState>): void =>
    storage.update({ clock: { ...getState(), ...changes } })
  const getBase = (): number => getBaseTime(getState().isFrozen)

  return {
    getNow: () => getBase() + getState().wallOffsetMs,
    getElapsedRealtime: () => getBase() + getState().elapsedOffsetMs,
    getBootCount: () => getState().bootCount,
    getTimeZoneId: () => getState().timeZoneId,
    getUtcOffsetMs,
    getTimeFormat: () => {
      const { is24Hour, firstDayOfWeek } = storage.getValue().traits
      return { is24Hour, firstDayOfWeek }
    },

    advance: (durationMs) =>
      updateState({
        wallOffsetMs: getState().wallOffsetMs + durationMs,
        elapsedOffsetMs: getState().elapsedOffsetMs + durationMs,
      }),
    setWallClock: (instant) => updateState({ wallOffsetMs: instant - getBase() }),
    setTimeZone: (timeZoneId) => updateState({ timeZoneId: resolveTimeZoneId(timeZoneId) }),
    setFrozen: (isFrozen) => {
      const baseShiftMs = getBase() - getBaseTime(isFrozen)
      updateState({
        isFrozen,
        wallOffsetMs: getState().wallOffsetMs + baseShiftMs,
        elapsedOffsetMs: getState().elapsedOffsetMs + baseShiftMs,
      })
    },
    reboot: (downtimeMs) =>
      updateState({
        wallOffsetMs: getState().wallOffsetMs + downtimeMs,
        elapsedOffsetMs: -getBase(),
        bootCount: getState().bootCount + 1,
      }),
  }
}

function getBaseTime(isFrozen: boolean): number {
  return isFrozen ? 0 : Date.now()
}

/** Defaults to the computer's zone. Throws a RangeError for an unknown `timeZoneId`. */
function resolveTimeZoneId(timeZoneId: string | undefined): string {
  const format = getDateTimeFormat({ timeZone: timeZoneId })
  return timeZoneId ?? format.resolvedOptions().timeZone
}

export function getUtcOffsetMs(timeZoneId: string, instant: number): number {
  const format = getDateTimeFormat({ timeZone: timeZoneId, timeZoneName: "longOffset" })
  // The text ends in "GMT+05:30", or in "GMT" alone.
  const match = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant))
  if (!match) return 0
  const offsetMs = (Number(match[2]) * 60 + Number(match[3])) * 60_000
  return match[1] === "-" ? -offsetMs : offsetMs
}
