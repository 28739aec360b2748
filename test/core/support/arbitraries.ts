import fc from "fast-check"

import { serializeTimeOfDay } from "core/time/timeOfDay"

import { EVERY_DAY } from "./builders"

// Between them: both hemispheres, a 30-minute shift, a gap at midnight and both ends of the date line.
export const timeZoneArbitrary = fc.constantFrom(
  "UTC",
  "Europe/Berlin",
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago"
)

/** A few days before a daylight saving change in one of those zones. */
export const startDateArbitrary = fc.constantFrom(
  ...["03-11", "03-25", "04-01", "09-02", "09-30", "10-28", "11-04"].map(
    (date) => `2027-${date}T12:00:00Z`
  )
)

// Half-hour steps make equal instants likely, and the small hours hit the transitions.
const timeArbitrary = fc
  .oneof(fc.integer({ min: 0, max: 47 }), fc.integer({ min: 0, max: 7 }))
  .map((halfHourIndex) => serializeTimeOfDay(halfHourIndex * 30))

const scheduleArbitrary = fc
  .record({
    daysOfWeek: fc.subarray(EVERY_DAY, { minLength: 1 }),
    startTime: timeArbitrary,
    endTime: fc.option(timeArbitrary, { freq: 8 }),
    enabled: fc.constantFrom(true, true, true, false),
  })
  .filter(({ startTime, endTime }) => startTime !== endTime)

export function buildTimingArbitrary(profileId) {
  return fc.record({
    id: fc.constant(profileId),
    autoEndMinutes: fc.constantFrom(null, null, 5, 30, 90, 1440),
    suspensionPolicy: fc.constantFrom(null, { maxCount: 2, durationMinutes: 15 }),
    schedules: fc
      .array(scheduleArbitrary, { maxLength: 3 })
      .map((schedules) =>
        schedules.map((schedule, index) => ({ ...schedule, id: `${profileId}-${index}` }))
      ),
  })
}
