import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js"

import type { Schedule } from "core/schedules/schedule"

import { PACKAGES } from "./appCatalog"
import type { KeyRecord, ProfileRecord } from "./simulatorApi"

export const DESK_TAG = {
  uid: "04A1B2C3D4E580",
  payload: "zl-key:3f2b8c1e-6d4a-4e7b-9a55-0c1d2e3f4a5b",
}
export const KITCHEN_CODE = "zl-key:9d7e5a30-1b2c-4f6d-8e90-a1b2c3d4e5f6"

export function hashCodeText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)))
}

export const DESK_TAG_KEY: KeyRecord = {
  id: "desk-tag",
  type: "nfc",
  label: "Desk tag",
  nfcUid: DESK_TAG.uid,
  nfcPayload: DESK_TAG.payload,
}

export const KITCHEN_CODE_KEY: KeyRecord = {
  id: "kitchen-code",
  type: "qr",
  label: "Kitchen code",
  qrHash: hashCodeText(KITCHEN_CODE),
}

const { blocks, browser, chirp, clips, forum, mail, news, pixgram, shop, streamer } = PACKAGES

export const DEEP_WORK: ProfileRecord = {
  id: "deep-work",
  name: "Deep work",
  method: "nfc",
  keyId: DESK_TAG_KEY.id,
  blockedPackages: [clips, pixgram, chirp, forum, streamer, news, blocks, shop, browser],
  autoEndMinutes: 180,
}

export const BEDTIME: ProfileRecord = {
  id: "bedtime",
  name: "Bedtime",
  method: "qr",
  keyId: KITCHEN_CODE_KEY.id,
  blockedPackages: [streamer, clips, news, pixgram, chirp],
}

export const DINNER: ProfileRecord = {
  id: "dinner",
  name: "Dinner",
  method: "press",
  blockedPackages: [mail, chirp],
}

export const SAMPLE_SCHEDULES: Schedule[] = [
  {
    id: "weekday-mornings",
    profileId: DEEP_WORK.id,
    daysOfWeek: [1, 2, 3, 4, 5],
    startTime: "09:00",
    endTime: "12:00",
    enabled: true,
  },
  {
    id: "every-night",
    profileId: BEDTIME.id,
    daysOfWeek: [1, 2, 3, 4, 5, 6, 7],
    startTime: "22:30",
    endTime: "06:30",
    enabled: true,
  },
]
