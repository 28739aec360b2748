import type { Core, CoreSnapshot } from "core/core"
import { createEmptyDraft } from "core/profiles/profileDraft"

import type { Phone } from "./phone"
import type { SeedRecords } from "./simulatorApi"

/** Resolves to the core of the running process, or starts one as the headless task would. */
export async function getCore(phone: Phone): Promise<Core> {
  if (phone.process?.runtime.core.status.getValue().type !== "ready") await phone.runHeadlessTask()
  return phone.startProcess().runtime.core
}

export async function getSnapshot(phone: Phone): Promise<CoreSnapshot> {
  const status = (await getCore(phone)).status.getValue()
  if (status.type !== "ready") {
    throw new Error(`Core status must be "ready", received ${JSON.stringify(status)}`)
  }
  return status.snapshot
}

export async function seedRecords(phone: Phone, records: SeedRecords): Promise<void> {
  const { keys = [], profiles = [], schedules = [], settings } = records
  const core = await getCore(phone)

  for (const key of keys) {
    const createdAt = phone.clock.getNow()
    await core.importKey({ nfcUid: null, nfcPayload: null, qrHash: null, createdAt, ...key })
  }
  for (const { createdAt, updatedAt, ...profile } of profiles) {
    await core.saveProfile({
      ...createEmptyDraft(profile.id),
      ...profile,
      schedules: schedules
        .filter((schedule) => schedule.profileId === profile.id)
        .map(({ profileId, ...scheduleDraft }) => scheduleDraft),
    })
  }
  await core.updateSettings({ onboardingDone: true, reliabilityOfferDone: true, ...settings })
}
