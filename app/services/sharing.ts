import { PermissionsAndroid, Platform } from "react-native"
import FileSystem from "react-native-fs"
import Share from "react-native-share"

import type { AppLifecycle } from "core/ports/appLifecycle"
import type { Sharing } from "core/ports/sharing"

const IMAGE_BASE_NAME = "blocker-tags-code"

/** Android 10. Later releases let an app create files in Pictures without a permission. */
const STORAGE_PERMISSION_MAX_API_LEVEL = 29

export function createSharing(lifecycle: AppLifecycle): Sharing {
  /** The receiving app reads the file after Share.open resolves, until the user comes back. */
  function deleteFileInForeground(path: string): void {
    const deleteIfForeground = (): void => {
      if (!lifecycle.isForeground.getValue()) return
      unsubscribe()
      // unlink rejects if Android has already cleared the cache.
      FileSystem.unlink(path).catch(() => undefined)
    }
    const unsubscribe = lifecycle.isForeground.subscribe(deleteIfForeground)
    deleteIfForeground()
  }

  return {
    saveImage,
    shareImage: async (pngBase64) => {
      // The image is a working key, so it stays in the private cache, and only while it is shared.
      const path = `${FileSystem.CachesDirectoryPath}/${IMAGE_BASE_NAME}.png`
      try {
        await FileSystem.writeFile(path, pngBase64, "base64")
        const result = await Share.open({
          url: `file://${path}`,
          type: "image/png",
          failOnCancel: false,
        })
        return result.success
      } finally {
        deleteFileInForeground(path)
      }
    },
    shareText: async (text) => {
      await Share.open({ message: text, failOnCancel: false })
    },
  }
}

async function saveImage(pngBase64: string): Promise<void> {
  if (Number(Platform.Version) <= STORAGE_PERMISSION_MAX_API_LEVEL) await requireStoragePermission()
  // The timestamp keeps the image of an earlier code from being overwritten.
  const path = `${FileSystem.PicturesDirectoryPath}/${IMAGE_BASE_NAME}-${Date.now()}.png`
  await FileSystem.mkdir(FileSystem.PicturesDirectoryPath)
  await FileSystem.writeFile(path, pngBase64, "base64")
  await FileSystem.scanFile(path)
}

async function requireStoragePermission(): Promise<void> {
  const permission = PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE
  const result = await PermissionsAndroid.request(permission)
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    throw new Error(`The request for ${permission} returned "${result}"`)
  }
}
