import NfcManager, { NfcAdapter, NfcEvents, type TagEvent } from "react-native-nfc-manager"

import type { ConnectedTag, NfcState, TagReader } from "core/ports/tagReader"
import { createTaskQueue } from "core/storage/taskQueue"

import { createConnectedTag } from "./connectedTag"

const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V

/** A tag at the edge of the field is discovered repeatedly during one tap. */
const REDISCOVERY_INTERVAL_MS = 500

type TagListener = (tag: ConnectedTag) => Promise<void>

/**
 * Tags come from reader mode only. The launch intent is never read, because Recents delivers it
 * again. With several subscribers, the most recent one receives the tag.
 */
export function createTagReader(getElapsedRealtime: () => number): TagReader {
  const stateListeners = new Set<(state: NfcState) => void>()
  const tagListeners = new Set<TagListener>()
  // Orders reader mode changes and listener calls, so that reader mode outlasts a running write.
  const enqueueTask = createTaskQueue()
  let isReaderModeEnabled = false
  let latestDiscovery: { uid: string | undefined; elapsedRealtime: number } | null = null

  async function updateReaderMode(): Promise<void> {
    const isRequired = tagListeners.size > 0
    if (isRequired === isReaderModeEnabled) return
    if (isRequired) {
      await NfcManager.registerTagEvent({
        isReaderModeEnabled: true,
        readerModeFlags: READER_MODE_FLAGS,
      })
    } else {
      await NfcManager.unregisterTagEvent()
    }
    isReaderModeEnabled = isRequired
  }

  function handleDiscovery(event: TagEvent): void {
    const previousDiscovery = latestDiscovery
    latestDiscovery = { uid: event.id, elapsedRealtime: getElapsedRealtime() }
    const isSameTap =
      previousDiscovery !== null &&
      previousDiscovery.uid === event.id &&
      latestDiscovery.elapsedRealtime - previousDiscovery.elapsedRealtime < REDISCOVERY_INTERVAL_MS
    const listener = [...tagListeners].at(-1)
    if (isSameTap || !listener) return

    const tag = createConnectedTag(event, () => latestDiscovery?.uid === event.id)
    void enqueueTask(async () => {
      if (tagListeners.has(listener)) await listener(tag)
    })
  }

  NfcManager.setEventListener(NfcEvents.DiscoverTag, handleDiscovery)
  NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
    if (state !== "on" && state !== "off") return
    stateListeners.forEach((listener) => listener(state === "on" ? "enabled" : "disabled"))
  })

  return {
    getState: async () => {
      if (await NfcManager.isEnabled()) return "enabled"
      return (await NfcManager.isSupported()) ? "disabled" : "absent"
    },
    subscribeToState: (listener) => {
      stateListeners.add(listener)
      // start registers the state receiver on the current Activity, which may have been recreated.
      // It rejects on a phone without NFC, whose state never changes.
      NfcManager.start().catch(() => undefined)
      return () => {
        stateListeners.delete(listener)
      }
    },
    subscribeToTags: (listener) => {
      tagListeners.add(listener)
      void enqueueTask(updateReaderMode)
      return () => {
        tagListeners.delete(listener)
        void enqueueTask(updateReaderMode)
      }
    },
  }
}
