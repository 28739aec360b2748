import { NativeModules, PermissionsAndroid, Platform } from "react-native"

import { permissions } from "@/services/nativeBlocker/permissions"

function setUpPhone(apiLevel, status) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel)
  NativeModules.NativeBlocker.getPermissionStatusJson.mockResolvedValue(JSON.stringify(status))
  return jest.spyOn(PermissionsAndroid, "request").mockClear().mockResolvedValue("granted")
}

it.each([
  ["camera", "android.permission.CAMERA"],
  ["notifications", "android.permission.POST_NOTIFICATIONS"],
])("shows the %s dialog on Android 13", async (permission, expectedName) => {
  const request = setUpPhone(33, { [permission]: true })
  expect(await permissions.request(permission)).toBe(true)
  expect(request).toHaveBeenCalledWith(expectedName)
})

it("reports the notification switch without a dialog on Android 12", async () => {
  const request = setUpPhone(32, { notifications: false })
  expect(await permissions.request("notifications")).toBe(false)
  expect(request).not.toHaveBeenCalled()
})
