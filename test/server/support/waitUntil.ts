import { setTimeout as sleep } from "node:timers/promises"

const MAX_ATTEMPT_COUNT = 1500

export async function waitUntil(isConditionMet) {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    if (await isConditionMet()) return
    await sleep(20)
  }
  throw new Error(`Condition not met in ${MAX_ATTEMPT_COUNT} attempts: ${isConditionMet}`)
}
