import type { PermissionStatus } from "core/ports/permissions"

import { useRuntime } from "./useRuntime"
import { useStoreValue } from "./useStoreValue"

/** Updates whenever the app returns to the foreground. */
export function usePermissionStatus(): PermissionStatus {
  const status = useStoreValue(useRuntime().permissionStatus)
  if (status === null) throw new Error("permissionStatus is null before the first synchronize()")
  return status
}
