import { createSimulatedClock } from "../../dev/simulator/simulatedClock"
import { createStateStore } from "../../dev/simulator/stateStore"
import { createFreshState } from "../../dev/simulator/storedState"

const START_TIME = Date.parse("2027-01-11T08:00:00Z")
const HOUR_MS = 3_600_000

function createClock(now?: number) {
  return createSimulatedClock(createStateStore(createFreshState({ now, timeZoneId: "UTC" })))
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))
afterEach(() => jest.useRealTimers())

describe("createSimulatedClock", () => {
  it("ignores real time when created with now", () => {
    const clock = createClock(START_TIME)
    const elapsedRealtime = clock.getElapsedRealtime()

    jest.advanceTimersByTime(HOUR_MS)

    expect([clock.getNow(), clock.getElapsedRealtime()]).toEqual([START_TIME, elapsedRealtime])
  })

  it("follows real time when created without now", () => {
    const clock = createClock()

    jest.advanceTimersByTime(HOUR_MS)

    expect(clock.getNow()).toBe(START_TIME + HOUR_MS)
  })

  it("continues from the frozen time when unfrozen", () => {
    const clock = createClock(START_TIME - HOUR_MS)

    clock.setFrozen(false)
    jest.advanceTimersByTime(1000)

    expect(clock.getNow()).toBe(START_TIME - HOUR_MS + 1000)
  })

  it("keeps elapsedRealtime when the wall clock is set", () => {
    const clock = createClock(START_TIME)
    const elapsedRealtime = clock.getElapsedRealtime()

    clock.setWallClock(START_TIME - HOUR_MS)

    expect(clock.getElapsedRealtime()).toBe(elapsedRealtime)
  })

  it("starts a new boot after the downtime", () => {
    const clock = createClock()

    clock.reboot(HOUR_MS)

    expect(clock.getNow()).toBe(START_TIME + HOUR_MS)
    expect(clock.getElapsedRealtime()).toBe(0)
    expect(clock.getBootCount()).toBe(2)
  })

  it.each([
    ["UTC", "2027-01-11T08:00:00Z", 0],
    ["Asia/Kolkata", "2027-01-11T08:00:00Z", 5.5],
    ["America/St_Johns", "2027-01-11T08:00:00Z", -3.5],
    ["Europe/Berlin", "2027-03-28T00:59:59Z", 1],
    ["Europe/Berlin", "2027-03-28T01:00:00Z", 2],
  ])("returns the UTC offset of %s at %s", (timeZoneId, isoTime, expectedHours) => {
    const offsetMs = createClock().getUtcOffsetMs(timeZoneId, Date.parse(isoTime))

    expect(offsetMs).toBe(expectedHours * HOUR_MS)
  })

  it("refuses an unknown time zone", () => {
    expect(() => createClock().setTimeZone("Mars/Olympus")).toThrow("Mars/Olympus")
  })
})
