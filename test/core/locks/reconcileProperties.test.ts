import fc from "fast-check"

import { PLAN_HORIZON_MS } from "core/locks/buildEnforcementPlan"
import { reconcileLocks } from "core/locks/reconcileLocks"
import { findCurrentSuspension } from "core/locks/suspensions"
import { DAY_MS, MINUTE_MS } from "core/time/durations"
import { getLocalTime } from "core/time/localTime"
import { getTimeZone } from "core/time/timeZone"

import { buildTimingArbitrary, startDateArbitrary, timeZoneArbitrary } from "../support/arbitraries"
import { getEnforcedProfileIds, setUpCore } from "../support/builders"

const OPTIONS = { seed: 20270104, numRuns: 200 }

const scenarioArbitrary = fc.record({
  now: startDateArbitrary,
  timeZoneId: timeZoneArbitrary,
  profiles: fc.tuple(buildTimingArbitrary("work"), buildTimingArbitrary("sleep")),
  isLocked: fc.boolean(),
  isSuspended: fc.boolean(),
})

async function setUpScenario({ profiles, isLocked, isSuspended, ...options }) {
  const harness = await setUpCore(profiles, options)
  if (isLocked) await harness.core.startPressLock("work")
  if (isLocked && isSuspended && profiles[0].suspensionPolicy)
    await harness.core.startSuspension("work")
  return harness
}

function reconcileAfter(harness, state, durationMs) {
  const { reconciledAt, elapsedRealtime, bootCount, timeZoneId } = state.checkpoint
  const reading = {
    now: reconciledAt + durationMs,
    elapsedRealtime: elapsedRealtime + durationMs,
    bootCount,
    timeZoneId,
  }
  return reconcileLocks(state, reading, {
    getTimeZone: (zoneId) => getTimeZone(harness.clock, zoneId),
    createId: () => "scheduled",
  })
}

it("reconciling in one step equals reconciling in many", async () => {
  const stepsArbitrary = fc.array(
    fc.oneof(
      fc.integer({ min: 0, max: DAY_MS }),
      fc.integer({ min: 0, max: 48 }).map((count) => count * 30 * MINUTE_MS)
    ),
    { minLength: 2, maxLength: 25, size: "max" }
  )
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, stepsArbitrary, async (scenario, stepsMs) => {
      const harness = await setUpScenario(scenario)
      const state = harness.getSnapshot()
      const totalMs = stepsMs.reduce((sum, stepMs) => sum + stepMs)
      const steppedState = stepsMs.reduce(
        (current, stepMs) => reconcileAfter(harness, current, stepMs),
        state
      )
      expect(steppedState).toEqual(reconcileAfter(harness, state, totalMs))
    }),
    OPTIONS
  )
})

it("the plan blocks exactly while reconciling yields a session that is active and not suspended", async () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: 0, max: PLAN_HORIZON_MS }), { minLength: 10 })
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, offsetsArbitrary, async (scenario, offsetsMs) => {
      const harness = await setUpScenario(scenario)
      const state = harness.getSnapshot()
      const now = harness.clock.getNow()
      const instants = state.plan.intervals
        .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
        .flatMap((boundary) => (boundary === null ? [] : [boundary - 1, boundary]))
        .concat(offsetsMs.map((offsetMs) => now + offsetMs))
        .filter((instant) => instant <= now + PLAN_HORIZON_MS)
      for (const instant of instants) {
        const expectedIds = reconcileAfter(harness, state, instant - now)
          .sessions.filter(
            (session) => session.state === "active" && !findCurrentSuspension(session, instant)
          )
          .map(({ profileId }) => profileId)
        expect(getEnforcedProfileIds(harness.publishedPlan, instant)).toEqual(expectedIds.sort())
      }
    }),
    OPTIONS
  )
})

it("local time agrees with Intl", async () => {
  const { clock } = await setUpCore([])
  const offsetArbitrary = fc
    .integer({ min: 0, max: 5 * 24 * 60 })
    .map((minutes) => minutes * MINUTE_MS)
  fc.assert(
    fc.property(
      timeZoneArbitrary,
      startDateArbitrary,
      offsetArbitrary,
      (timeZone, date, offsetMs) => {
        const instant = Date.parse(date) + offsetMs
        const { epochDay, minuteOfDay } = getLocalTime(getTimeZone(clock, timeZone), instant)
        const expectedText = new Date(instant).toLocaleString("sv-SE", { timeZone })
        expect(epochDay * DAY_MS + minuteOfDay * MINUTE_MS).toBe(Date.parse(`${expectedText}Z`))
      }
    ),
    { ...OPTIONS, numRuns: 1000 }
  )
})
