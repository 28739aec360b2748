import jsQR from "jsqr"

/** Resolves to null if `image` shows no QR code. Rejects if it is not an image. */
export async function decodeQrImage(image: Blob): Promise<string | null> {
  const bitmap = await createImageBitmap(image)
  const { width, height } = bitmap
  const context = new OffscreenCanvas(width, height).getContext("2d")!
  // jsQR reads a transparent pixel as black.
  context.fillStyle = "#fff"
  context.fillRect(0, 0, width, height)
  context.drawImage(bitmap, 0, 0)
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null
}
