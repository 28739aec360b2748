import { createTagRegistration } from "core/keys/tagRegistration"

import { buildKey, TAG_SCAN } from "../support/builders"

const PAYLOAD = "zl-key:uuid"
const STORED_KEY = buildKey("tag", TAG_SCAN)

function buildTag(overrides = {}) {
  const defaults = { payload: null, hasContent: false, isWritable: true, capacityBytes: 137 }
  return { uid: "04112233445566", ...defaults, write: jest.fn(async () => undefined), ...overrides }
}

async function tapTags(mode, tags) {
  const registration = createTagRegistration(mode, { createUuid: () => "uuid" }, () => [STORED_KEY])
  for (const tag of tags) await registration.handleTag(tag)
  return registration
}

async function getStepAfter(mode, tags) {
  return (await tapTags(mode, tags)).step.getValue()
}

describe("writing a tag", () => {
  it("completes with the payload and the UID", async () => {
    expect(await getStepAfter("write", [buildTag()])).toMatchObject({
      type: "complete",
      credential: { nfcPayload: PAYLOAD, nfcUid: "04112233445566" },
    })
  })

  it.each([
    [137, true],
    [80, false],
    [null, false],
  ])(
    "with capacityBytes %s sets hasApplicationRecord to %s",
    async (capacityBytes, hasApplicationRecord) => {
      const tag = buildTag({ capacityBytes })
      await tapTags("write", [tag])
      expect(tag.write).toHaveBeenCalledWith(PAYLOAD, { hasApplicationRecord })
    }
  )

  it.each([
    ["tooSmall", { capacityBytes: 46 }],
    ["readOnly", { isWritable: false }],
  ])("falls back to the UID for a %s tag", async (reason, overrides) => {
    expect(await getStepAfter("write", [buildTag(overrides)])).toEqual({
      type: "waitingForSecondTap",
      reason,
    })
  })

  it("reports a tag that is pulled away mid-write", async () => {
    const tag = buildTag({ write: () => Promise.reject(new Error("TagLostException")) })
    expect(await getStepAfter("write", [tag])).toEqual({ type: "writeFailed" })
  })

  it("retries over the remains of an interrupted write", async () => {
    const tags = [
      buildTag({ write: () => Promise.reject(new Error("TagLostException")) }),
      buildTag({ hasContent: true }),
    ]
    expect(await getStepAfter("write", tags)).toMatchObject({ type: "complete" })
  })

  it("does not write over content before the confirmation", async () => {
    const tag = buildTag({ hasContent: true })
    await tapTags("write", [tag, tag])
    expect(tag.write).not.toHaveBeenCalled()
  })

  it.each([
    ["the same tag", "04112233445566", "complete"],
    ["another tag", "04999999999999", "overwriteConfirmation"],
  ])(
    "applies an overwrite confirmation correctly to %s",
    async (_description, uid, expectedType) => {
      const registration = await tapTags("write", [buildTag({ hasContent: true })])
      registration.confirmOverwrite()
      await registration.handleTag(buildTag({ uid, hasContent: true }))
      expect(registration.step.getValue().type).toBe(expectedType)
    }
  )

  it("offers a tag that is already a key without writing it", async () => {
    const tag = buildTag({ ...TAG_SCAN, hasContent: true })
    expect(await getStepAfter("write", [tag])).toEqual({ type: "alreadyKey", key: STORED_KEY })
    expect(tag.write).not.toHaveBeenCalled()
  })
})

describe("using an existing tag", () => {
  it("completes after two taps with equal UIDs", async () => {
    expect(await getStepAfter("existing", [buildTag(), buildTag()])).toEqual({
      type: "complete",
      credential: { type: "nfc", nfcUid: "04112233445566", nfcPayload: null, qrHash: null },
      mayOpenOtherApp: false,
    })
  })

  it("reports two taps with different UIDs", async () => {
    const step = await getStepAfter("existing", [buildTag(), buildTag({ uid: "04999999" })])
    expect(step.type).toBe("unstableUid")
  })

  it.each(["08112233", "", "00000000", null])(
    "reports the UID %j at the first tap",
    async (uid) => {
      expect((await getStepAfter("existing", [buildTag({ uid })])).type).toBe("unstableUid")
    }
  )

  it("warns when the tag's content may open another app", async () => {
    const tag = buildTag({ hasContent: true })
    expect(await getStepAfter("existing", [tag, tag])).toMatchObject({ mayOpenOtherApp: true })
  })
})
