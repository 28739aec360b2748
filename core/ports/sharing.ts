export interface Sharing {
  /** Saves a PNG to the Pictures directory. Rejects on failure or a denied permission. */
  saveImage(pngBase64: string): Promise<void>
  /** Resolves to true only if the receiving app confirms. A completed share can resolve to false. */
  shareImage(pngBase64: string): Promise<boolean>
  shareText(text: string): Promise<void>
}
