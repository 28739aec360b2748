import type { Core } from "core/core"
import type { Blocker, BlockRequest } from "core/ports/blocker"
import { createStore } from "core/store"

import type { AppRuntime } from "./appRuntime"

interface BlockRequestHandler extends Pick<AppRuntime, "blockRequest" | "acknowledgeBlockRequest"> {
  /** Takes every queued request, oldest first. */
  handleBlockRequests(requests: BlockRequest[]): Promise<void>
}

export function createBlockRequestHandler(blocker: Blocker, core: Core): BlockRequestHandler {
  const blockRequest = createStore<BlockRequest | null>(null)
  // A queue that was read just before an acknowledgement still contains that request.
  let acknowledgedRequestId: string | null = null

  async function handleBlockRequests(requests: BlockRequest[]): Promise<void> {
    const awaitedRequest = requests.filter(({ isAwaitingScreen }) => isAwaitingScreen).pop()
    if (!awaitedRequest || awaitedRequest.id === acknowledgedRequestId) {
      blockRequest.setValue(null)
    } else if (awaitedRequest.id !== blockRequest.getValue()?.id) {
      blockRequest.setValue(awaitedRequest)
    }
    if (requests.length === 0) return

    await core.recordBlockedLaunches(requests)
    const obsoleteIds = requests.filter((request) => request !== awaitedRequest).map(({ id }) => id)
    if (obsoleteIds.length > 0) await blocker.acknowledgeEvents(obsoleteIds)
  }

  async function acknowledgeBlockRequest(requestId: string): Promise<void> {
    acknowledgedRequestId = requestId
    if (blockRequest.getValue()?.id === requestId) blockRequest.setValue(null)
    await blocker.acknowledgeEvents([requestId])
  }

  return { blockRequest, handleBlockRequests, acknowledgeBlockRequest }
}
