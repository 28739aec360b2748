import { Ndef, type NdefRecord } from "react-native-nfc-manager"

import { KEY_TEXT_PREFIX } from "core/keys/keyCredentials"
import { APPLICATION_ID } from "core/ports/blocker"

/** The URI record comes first because Android matches intent filters against the first record. */
export function encodeKeyMessage(payload: string, hasApplicationRecord: boolean): number[] {
  const records = [Ndef.uriRecord(payload)]
  if (hasApplicationRecord) records.push(Ndef.androidApplicationRecord(APPLICATION_ID))
  return Ndef.encodeMessage(records)
}

export function findKeyPayload(records: NdefRecord[]): string | null {
  return records.map(decodeRecord).find((text) => text?.startsWith(KEY_TEXT_PREFIX)) ?? null
}

/** A factory-formatted tag holds one record of type TNF_EMPTY. */
export function hasRecordContent(records: NdefRecord[]): boolean {
  return records.some((record) => record.tnf !== Ndef.TNF_EMPTY && record.payload.length > 0)
}

function decodeRecord(record: NdefRecord): string | null {
  const payload = Uint8Array.from(record.payload)
  if (Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI)) return Ndef.uri.decodePayload(payload)
  if (Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT))
    return Ndef.text.decodePayload(payload)
  return null
}
