import type { Phone } from "./phone"

/** Passes time, and wakes the service at each boundary on the way. */
export async function advanceTime(phone: Phone, durationMs: number): Promise<void> {
  if (!(durationMs >= 0 && Number.isFinite(durationMs))) {
    throw new RangeError(`durationMs must be finite and at least 0, received ${durationMs}`)
  }
  let remainingMs = durationMs
  let delayMs = getDelayToBoundary(phone)
  while (delayMs <= remainingMs) {
    phone.clock.advance(delayMs)
    remainingMs -= delayMs
    await phone.wakeService()
    delayMs = getDelayToBoundary(phone)
  }
  phone.clock.advance(remainingMs)
}

/** While the clock runs by itself, keeps one timer set for the next boundary. */
export function startAlarmTimer(phone: Phone): void {
  let timer: ReturnType<typeof setTimeout> | undefined

  function scheduleTimer(): void {
    clearTimeout(timer)
    const delayMs = getDelayToBoundary(phone)
    if (phone.storage.getValue().clock.isFrozen || delayMs === Infinity) return
    timer = setTimeout(() => void phone.wakeService().then(scheduleTimer), delayMs)
  }

  phone.storage.subscribe(scheduleTimer)
  scheduleTimer()
}

function getDelayToBoundary(phone: Phone): number {
  return (phone.enforcer.getNextBoundary() ?? Infinity) - phone.clock.getNow()
}
