import NfcManager, { NfcTech, type TagEvent } from "react-native-nfc-manager"

import type { ConnectedTag } from "core/ports/tagReader"

import { encodeKeyMessage, findKeyPayload, hasRecordContent } from "./ndefMessage"

const NDEF_FORMATABLE_CLASS_NAME = "android.nfc.tech.NdefFormatable"

/** `isLatestTag` must return false once another tag has been discovered. */
export function createConnectedTag(event: TagEvent, isLatestTag: () => boolean): ConnectedTag {
  const records = event.ndefMessage ?? []
  // maxSize is present only for a tag that is already formatted as NDEF.
  const needsFormatting =
    event.maxSize === undefined && !!event.techTypes?.includes(NDEF_FORMATABLE_CLASS_NAME)

  return {
    uid: event.id || null,
    payload: findKeyPayload(records),
    hasContent: hasRecordContent(records),
    isWritable: needsFormatting || event.isWritable === true,
    capacityBytes: event.maxSize ?? null,
    write: async (payload, { hasApplicationRecord }) => {
      // NfcManager.connect takes no tag: it uses the one that was discovered last.
      if (!isLatestTag()) throw new Error("Another tag was discovered before the write started")
      await writeMessage(encodeKeyMessage(payload, hasApplicationRecord), needsFormatting)
    },
  }
}

async function writeMessage(message: number[], needsFormatting: boolean): Promise<void> {
  await NfcManager.connect([needsFormatting ? NfcTech.NdefFormatable : NfcTech.Ndef])
  try {
    if (needsFormatting) await NfcManager.ndefFormatableHandlerAndroid.formatNdef(message)
    else await NfcManager.ndefHandler.writeNdefMessage(message)
  } finally {
    // Closes the connection. Unlike NfcManager.close, it never rejects.
    await NfcManager.cancelTechnologyRequest()
  }
}
