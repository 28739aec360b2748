import { randomUUID } from "node:crypto"

import type { Schedule } from "../../../core/schedules/schedule"
import { PACKAGES } from "../../../dev/simulator/appCatalog"
import { DESK_TAG_KEY, KITCHEN_CODE_KEY } from "../../../dev/simulator/sampleRecords"
import type { KeyRecord, ProfileRecord } from "../../../dev/simulator/simulatorApi"

export { PACKAGES }
export { DESK_TAG, hashCodeText, KITCHEN_CODE } from "../../../dev/simulator/sampleRecords"
export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../core/time/durations"

/** "Desk tag", which DESK_TAG matches. */
export function buildTagKey(overrides: Partial<KeyRecord> = {}): KeyRecord {
  return { ...DESK_TAG_KEY, id: randomUUID(), ...overrides }
}

/** "Kitchen code", which KITCHEN_CODE matches. */
export function buildCodeKey(overrides: Partial<KeyRecord> = {}): KeyRecord {
  return { ...KITCHEN_CODE_KEY, id: randomUUID(), ...overrides }
}

/** "Focus", a long-press profile that blocks Clips. */
export function buildProfile(overrides: Partial<ProfileRecord> = {}): ProfileRecord {
  return {
    id: randomUUID(),
    name: "Focus",
    method: "press",
    blockedPackages: [PACKAGES.clips],
    ...overrides,
  }
}

export function buildKeyProfile(
  key: KeyRecord,
  overrides: Partial<ProfileRecord> = {}
): ProfileRecord {
  return buildProfile({ method: key.type, keyId: key.id, ...overrides })
}

/** Mondays from 09:00 to 12:00. */
export function buildSchedule(profile: ProfileRecord, overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: randomUUID(),
    profileId: profile.id,
    daysOfWeek: [1],
    startTime: "09:00",
    endTime: "12:00",
    enabled: true,
    ...overrides,
  }
}
