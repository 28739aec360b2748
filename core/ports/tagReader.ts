import type { Unsubscribe } from "../store"

export type NfcState = "enabled" | "disabled" | "absent"

/** A tag in the field. It stays connected until the listener's promise settles. */
export interface ConnectedTag {
  /** Hexadecimal. */
  uid: string | null
  /** The first URI or text record that starts with `zl-key:`. */
  payload: string | null
  /** The tag holds at least one non-empty NDEF record. */
  hasContent: boolean
  /** The tag is writable NDEF, or can be formatted as NDEF. */
  isWritable: boolean
  /** The largest NDEF message. null for an unformatted tag, whose capacity is unknown. */
  capacityBytes: number | null
  /** Writes `payload` as a URI record, formatting the tag if needed. Rejects on any failure. */
  write(payload: string, options: { hasApplicationRecord: boolean }): Promise<void>
}

export interface TagReader {
  getState(): Promise<NfcState>
  subscribeToState(listener: (state: NfcState) => void): Unsubscribe
  /** Holds NFC reader mode until unsubscribed, and reports each tap once. */
  subscribeToTags(listener: (tag: ConnectedTag) => Promise<void>): Unsubscribe
}
