import { getCredential } from "core/keys/keyCredentials"
import { createDraftFromProfile, createEmptyDraft } from "core/profiles/profileDraft"

import { createCoreHarness } from "../../../dev/coreHarness/createCoreHarness"

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]
export const TAG_SCAN = { type: "nfc", uid: "04A1B2C3D4E5F6", payload: "zl-key:desk" }
export const CODE_SCAN = { type: "qr", text: "kitchen code" }
export const TOGGLE = { type: "toggle" }

/** The profile's name is its id. */
export function buildDraft(overrides = {}) {
  const id = overrides.id ?? "work"
  return { ...createEmptyDraft(id), name: id, blockedPackages: ["com.clips"], ...overrides }
}

export function buildSchedule(overrides = {}) {
  const defaults = { daysOfWeek: EVERY_DAY, startTime: "09:00", endTime: "12:00", enabled: true }
  return { id: "morning", ...defaults, ...overrides }
}

export function buildKey(id, scan) {
  return { ...getCredential(scan), id, label: id, createdAt: 0 }
}

/** A harness with the keys "tag" and "code", and one profile for each entry of `profiles`. */
export async function setUpCore(profiles = [{}], options = {}) {
  const harness = await createCoreHarness(options)
  await harness.core.importKey(buildKey("tag", TAG_SCAN))
  await harness.core.importKey(buildKey("code", CODE_SCAN))
  for (const overrides of profiles) await harness.core.saveProfile(buildDraft(overrides))
  return harness
}

/** A harness whose press profile "work" is locked. */
export async function setUpLockedCore(overrides = {}, options = {}) {
  const harness = await setUpCore([overrides], options)
  await harness.core.startPressLock("work")
  return harness
}

export function editProfile(harness, changes) {
  const { profiles, schedules } = harness.getSnapshot()
  return harness.core.saveProfile({ ...createDraftFromProfile(profiles[0], schedules), ...changes })
}

export async function advanceTime(harness, durationMs) {
  harness.clock.advance(durationMs)
  await harness.core.reconcile()
}

export async function setClock(harness, isoTime) {
  harness.clock.setNow(Date.parse(isoTime))
  await harness.core.reconcile()
}

export function getSessions(harness) {
  return harness.getSnapshot().sessions
}

export function getLockedProfileIds(harness) {
  return getSessions(harness)
    .filter(({ state }) => state === "active")
    .map(({ profileId }) => profileId)
}

/** The profiles that `plan` enforces at `instant`, sorted. */
export function getEnforcedProfileIds(plan, instant) {
  return plan.intervals
    .filter(
      ({ startsAt, endsAt }) => (startsAt ?? -Infinity) <= instant && instant < (endsAt ?? Infinity)
    )
    .map(({ profileId }) => profileId)
    .sort()
}
