import { getActiveSessions } from "core/locks/lockSession"

import { useCoreSelector } from "./useCoreSelector"

export function useHasActiveLock(): boolean {
  return useCoreSelector((snapshot) => getActiveSessions(snapshot.sessions).length > 0)
}
