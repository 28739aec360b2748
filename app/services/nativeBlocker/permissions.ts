import { PermissionsAndroid, Platform } from "react-native"

import NativeBlocker from "@/specs/NativeBlocker"
import type { Permissions, PermissionStatus, RuntimePermission } from "core/ports/permissions"

/** Android 13. Earlier releases have no notification dialog, only a switch in Settings. */
const POST_NOTIFICATIONS_MIN_API_LEVEL = 33

async function getStatus(): Promise<PermissionStatus> {
  return JSON.parse(await NativeBlocker.getPermissionStatusJson())
}

async function requestPermission(permission: RuntimePermission): Promise<boolean> {
  if (permission === "camera") {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA)
  } else if (Number(Platform.Version) >= POST_NOTIFICATIONS_MIN_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS)
  }
  return (await getStatus())[permission]
}

export const permissions: Permissions = {
  getStatus,
  openSettings: (page) => NativeBlocker.openSettings(page),
  request: requestPermission,
}
