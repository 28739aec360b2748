export type KeyType = "nfc" | "qr"

/** The values that identify a physical tag or code. */
export interface KeyCredential {
  type: KeyType
  /** Upper-case hexadecimal without separators. */
  nfcUid: string | null
  /** `zl-key:<uuid>`, for a tag that this app wrote. */
  nfcPayload: string | null
  /** SHA-256 of the decoded text, in lower-case hexadecimal. The text itself is never stored. */
  qrHash: string | null
}

export interface UnlockKey extends KeyCredential {
  id: string
  label: string
  createdAt: number
}

export type KeyScan =
  { type: "nfc"; uid: string | null; payload: string | null } | { type: "qr"; text: string }
