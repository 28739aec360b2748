import type { Core } from "core/core"
import type { KeyScan } from "core/keys/unlockKey"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "core/time/durations"

import { advanceTime } from "./alarms"
import { PACKAGES } from "./appCatalog"
import type { Phone } from "./phone"
import {
  BEDTIME,
  DEEP_WORK,
  DESK_TAG,
  DESK_TAG_KEY,
  DINNER,
  KITCHEN_CODE,
  KITCHEN_CODE_KEY,
  SAMPLE_SCHEDULES,
} from "./sampleRecords"
import { getCore, seedRecords } from "./seedRecords"
import type { ProfileRecord } from "./simulatorApi"
import { createFreshState } from "./storedState"

interface SampleSession {
  daysAgo: number
  startHour: number
  minutes: number
  profile: ProfileRecord
  /** How many of the profile's apps the user tries to open. */
  attemptCount: number
  isEmergency?: boolean
}

const SAMPLE_SESSIONS: SampleSession[] = [
  { daysAgo: 6, startHour: 9, minutes: 150, profile: DEEP_WORK, attemptCount: 3 },
  { daysAgo: 5, startHour: 9, minutes: 180, profile: DEEP_WORK, attemptCount: 4 },
  { daysAgo: 5, startHour: 18.5, minutes: 90, profile: DINNER, attemptCount: 0 },
  { daysAgo: 3, startHour: 9, minutes: 160, profile: DEEP_WORK, attemptCount: 2 },
  { daysAgo: 3, startHour: 19, minutes: 40, profile: DINNER, attemptCount: 2 },
  { daysAgo: 2, startHour: 21.5, minutes: 95, profile: BEDTIME, attemptCount: 2 },
  {
    daysAgo: 1,
    startHour: 22.5,
    minutes: 45,
    profile: BEDTIME,
    attemptCount: 1,
    isEmergency: true,
  },
  { daysAgo: 0, startHour: 9, minutes: 180, profile: DEEP_WORK, attemptCount: 1 },
  { daysAgo: 0, startHour: 18.5, minutes: 10, profile: DINNER, attemptCount: 0 },
]

/** Installs the app a week ago and uses it until the present, so core/ writes every record. */
export async function loadSampleData(phone: Phone): Promise<void> {
  const { isFrozen, timeZoneId } = phone.storage.getValue().clock
  const now = phone.clock.getNow()
  const todayStart = now - ((now + phone.clock.getUtcOffsetMs(timeZoneId, now)) % DAY_MS)
  const profiles = [DEEP_WORK, BEDTIME, DINNER]

  phone.reset(createFreshState({ now: todayStart - 7 * DAY_MS, timeZoneId }))
  for (const name of ["usageAccess", "overlay", "notifications", "camera", "exactAlarm"] as const) {
    await phone.setPermission(name, true)
  }
  await seedRecords(phone, { keys: [DESK_TAG_KEY, KITCHEN_CODE_KEY], profiles })

  for (const session of SAMPLE_SESSIONS) {
    const startsAt = todayStart - session.daysAgo * DAY_MS + session.startHour * HOUR_MS
    if (startsAt + (session.minutes + 1) * MINUTE_MS > now) break
    await advanceTime(phone, startsAt - phone.clock.getNow())
    await playSession(phone, session)
  }

  await advanceTime(phone, now - phone.clock.getNow())
  await seedRecords(phone, { profiles, schedules: SAMPLE_SCHEDULES })
  phone.clock.setFrozen(isFrozen)
  phone.openApp(PACKAGES.blockerTags)
}

async function playSession(phone: Phone, session: SampleSession): Promise<void> {
  const { profile, minutes, attemptCount, isEmergency } = session
  const core = await getCore(phone)

  await submitKey(core, profile, "lock")
  await core.recordBlockedLaunches(
    (profile.blockedPackages ?? []).slice(0, attemptCount).map((packageName) => ({
      ...phone.enforcer.createEventStamp(),
      type: "blockRequest",
      packageName,
      isAwaitingScreen: false,
    }))
  )
  await advanceTime(phone, minutes * MINUTE_MS)

  if (isEmergency) await core.spendEmergencyUnlock()
  else if (minutes !== profile.autoEndMinutes) await submitKey(core, profile, "unlock")
}

async function submitKey(
  core: Core,
  profile: ProfileRecord,
  intentType: "lock" | "unlock"
): Promise<void> {
  if (profile.method === "press") {
    return intentType === "lock" ? core.startPressLock(profile.id) : core.endPressLock(profile.id)
  }
  const scan: KeyScan =
    profile.method === "nfc" ? { type: "nfc", ...DESK_TAG } : { type: "qr", text: KITCHEN_CODE }
  await core.submitScan(scan, { type: intentType, profileId: profile.id })
}
