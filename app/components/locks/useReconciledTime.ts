import { useCoreSelector } from "@/hooks"

/**
 * The instant that core's snapshot describes. It needs no timer: it advances with each command, at
 * each start or end of a lock or a break, and on each return to the foreground.
 */
export function useReconciledTime(): number {
  return useCoreSelector((snapshot) => snapshot.checkpoint.reconciledAt)
}
