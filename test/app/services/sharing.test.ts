import { NativeModules, PermissionsAndroid, Platform } from "react-native"

import { createSharing } from "@/services/sharing"

import { createFakeLifecycle } from "../support/fakeLifecycle"

const { RNFSManager: fileSystem, RNShare: share } = NativeModules
const PNG_BASE64 = "iVBORw0KGgo="
const SHARED_PATH = "/cache/blocker-tags-code.png"

let lifecycle
let sharing

beforeEach(() => {
  jest.clearAllMocks()
  lifecycle = createFakeLifecycle()
  sharing = createSharing(lifecycle)
})

function setUpPhone(apiLevel, permissionResult) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel)
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(permissionResult)
}

describe("saveImage", () => {
  it("adds the file to the gallery without a permission on Android 11", async () => {
    setUpPhone(30, "denied")
    await sharing.saveImage(PNG_BASE64)

    const [path, content] = fileSystem.writeFile.mock.lastCall
    expect(path).toMatch(/^\/Pictures\/blocker-tags-code-\d+\.png$/)
    expect(content).toBe(PNG_BASE64)
    expect(fileSystem.scanFile).toHaveBeenCalledWith(path)
  })

  it("writes the file on Android 10 once the storage permission is granted", async () => {
    setUpPhone(29, "granted")
    await sharing.saveImage(PNG_BASE64)
    expect(fileSystem.writeFile).toHaveBeenCalledTimes(1)
  })

  it("rejects on Android 10 when the storage permission is denied", async () => {
    setUpPhone(29, "denied")
    await expect(sharing.saveImage(PNG_BASE64)).rejects.toThrow("WRITE_EXTERNAL_STORAGE")
    expect(fileSystem.writeFile).not.toHaveBeenCalled()
  })
})

describe("shareImage", () => {
  it("keeps the file for the receiving app and deletes it when the user returns", async () => {
    lifecycle.isForeground.setValue(false)
    expect(await sharing.shareImage(PNG_BASE64)).toBe(true)
    expect(share.open.mock.lastCall[0].url).toBe(`file://${SHARED_PATH}`)
    expect(fileSystem.unlink).not.toHaveBeenCalled()

    lifecycle.isForeground.setValue(true)
    expect(fileSystem.unlink.mock.calls).toEqual([[SHARED_PATH]])
  })

  it("resolves to false and deletes the file when the sheet is dismissed", async () => {
    share.open.mockResolvedValueOnce({ success: false, message: "CANCELED" })
    expect(await sharing.shareImage(PNG_BASE64)).toBe(false)
    expect(fileSystem.unlink).toHaveBeenCalledWith(SHARED_PATH)
  })

  it("rejects and deletes the file when the sheet fails to open", async () => {
    share.open.mockRejectedValueOnce(new Error("not_available"))
    await expect(sharing.shareImage(PNG_BASE64)).rejects.toThrow("not_available")
    expect(fileSystem.unlink).toHaveBeenCalledWith(SHARED_PATH)
  })
})
