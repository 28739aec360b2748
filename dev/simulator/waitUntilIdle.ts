import type { Phone } from "./phone"

/** React commits in one frame, and layout events and their effects follow in the next two. */
const IDLE_FRAME_COUNT = 3

/** Resolves once the app has called no port for IDLE_FRAME_COUNT frames. */
export async function waitUntilIdle(phone: Phone): Promise<void> {
  let idleFrameCount = 0
  while (idleFrameCount < IDLE_FRAME_COUNT) {
    const portCallCount = phone.process?.context.portCallCount
    await new Promise(requestAnimationFrame)
    const isIdle = phone.process?.context.portCallCount === portCallCount
    idleFrameCount = isIdle ? idleFrameCount + 1 : 0
  }
}
