export interface Sharing {
  /** Saves a PNG to the Pictures directory. Rejects on failure or a denied permission. */
  saveImage(pngBase64: string): Promise<void>
  /** Resolves to false if the user dismissed the share sheet. */
  shareImage(pngBase64: string): Promise<boolean>
  shareText(text: string): Promise<void>
}
