import fc from "fast-check"

import { DAY_MS, HOUR_MS, MINUTE_MS } from "core/time/durations"

import { issueTestRefillCode } from "../../../dev/signing/testRefillKey"
import { buildTimingArbitrary, timeZoneArbitrary } from "../support/arbitraries"
import { buildDraft, CODE_SCAN, TAG_SCAN } from "../support/builders"

const PROFILE_IDS = ["a", "b", "c"]
const SCANS = { tag: TAG_SCAN, code: CODE_SCAN, unknown: { type: "qr", text: "unknown" } }

const profileId = fc.constantFrom(...PROFILE_IDS)
const durationMs = fc.constantFrom(
  115,
  2000,
  MINUTE_MS,
  5 * MINUTE_MS,
  HOUR_MS,
  7 * HOUR_MS,
  DAY_MS,
  40 * DAY_MS
)

function buildDraftArbitrary(id) {
  const methodArbitrary = fc.constantFrom(
    { method: "press" },
    { method: "nfc", keyId: "tag" },
    { method: "qr", keyId: "code" }
  )
  const packagesArbitrary = fc.subarray(["com.clips", "com.chirp"], { minLength: 1 })
  const optionsArbitrary = fc.record({
    blockedPackages: packagesArbitrary,
    allowedPackages: packagesArbitrary,
    blockingMode: fc.constantFrom("blockList", "blockList", "allowList"),
    isStrict: fc.boolean(),
  })
  return fc
    .tuple(buildTimingArbitrary(id), methodArbitrary, optionsArbitrary)
    .map((parts) => buildDraft(Object.assign({}, ...parts)))
}

export const draftsArbitrary = fc.tuple(...PROFILE_IDS.map(buildDraftArbitrary))

const intent = fc.oneof(
  fc.constant({ type: "toggle" }),
  fc.record({ type: fc.constantFrom("lock", "unlock"), profileId })
)

/** Each entry: weight, parameters, effect. Clock actions do not reconcile, so they accumulate. */
const ACTIONS = {
  save: [
    3,
    { draft: fc.oneof(...PROFILE_IDS.map(buildDraftArbitrary)) },
    ({ core }, { draft }) => core.saveProfile(draft),
  ],
  delete: [1, { profileId }, ({ core }, action) => core.deleteProfile(action.profileId)],
  uninstall: [1, {}, ({ core }) => core.pruneUninstalledApps(["com.chirp"])],
  pressLock: [6, { profileId }, ({ core }, action) => core.startPressLock(action.profileId)],
  hold: [4, { profileId }, ({ core }, action) => core.endPressLock(action.profileId)],
  scan: [
    10,
    { keyId: fc.constantFrom(...Object.keys(SCANS)), intent },
    ({ core }, action) => core.submitScan(SCANS[action.keyId], action.intent),
  ],
  startSuspension: [4, { profileId }, ({ core }, action) => core.startSuspension(action.profileId)],
  endSuspension: [1, { profileId }, ({ core }, action) => core.endSuspension(action.profileId)],
  emergency: [3, {}, ({ core }) => core.spendEmergencyUnlock()],
  refill: [
    1,
    {},
    (harness) =>
      harness.core.applyRefillCode(issueTestRefillCode(harness.getSnapshot().emergency.installId)),
  ],
  kill: [2, {}, (harness) => harness.restart()],
  reboot: [
    2,
    { durationMs },
    (harness, action) => {
      harness.clock.reboot(action.durationMs)
      return harness.restart()
    },
  ],
  wait: [10, { durationMs }, ({ clock }, action) => clock.advance(action.durationMs)],
  setClock: [
    4,
    { durationMs, sign: fc.constantFrom(1, -1) },
    ({ clock }, action) => clock.setNow(clock.getNow() + action.sign * action.durationMs),
  ],
  setZone: [
    2,
    { timeZoneId: timeZoneArbitrary },
    ({ clock }, action) => clock.setTimeZone(action.timeZoneId),
  ],
}

export const actionArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([type, [weight, parameters]]) => ({
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...parameters }),
  }))
)

export function isClockAction({ type }) {
  return ["wait", "setClock", "setZone"].includes(type)
}

export async function runAction(harness, action) {
  await ACTIONS[action.type][2](harness, action)
}
