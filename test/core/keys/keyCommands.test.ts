import { getCredential } from "core/keys/keyCredentials"
import { MAX_KEY_COUNT } from "core/limits"

import { CODE_SCAN, setUpCore, TAG_SCAN } from "../support/builders"

const NEW_CREDENTIAL = getCredential({ type: "qr", text: "abc" })

describe("keys", () => {
  it("stores a code as the SHA-256 of its text", async () => {
    const { core } = await setUpCore()
    expect((await core.createKey("Code", NEW_CREDENTIAL)).qrHash).toBe(
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
    )
  })

  it.each([CODE_SCAN, TAG_SCAN])(
    "refuses a $type credential that is already a key",
    async (scan) => {
      const { core } = await setUpCore()
      await expect(core.createKey("Copy", getCredential(scan))).rejects.toMatchObject({
        code: "keyAlreadyExists",
      })
    }
  )

  it("refuses a tag that has only a random UID", async () => {
    const { core } = await setUpCore()
    const credential = { type: "nfc", nfcUid: "08112233", nfcPayload: null, qrHash: null }
    await expect(core.createKey("Card", credential)).rejects.toMatchObject({ code: "invalidKey" })
  })

  it("refuses a blank label", async () => {
    const { core } = await setUpCore()
    await expect(core.renameKey("tag", "  ")).rejects.toMatchObject({ code: "invalidKey" })
  })

  it("refuses a key past the limit", async () => {
    const { core } = await setUpCore()
    for (let index = 2; index < MAX_KEY_COUNT; index++) {
      await core.createKey("Code", getCredential({ type: "qr", text: String(index) }))
    }
    await expect(core.createKey("Code", NEW_CREDENTIAL)).rejects.toMatchObject({
      code: "keyLimitReached",
    })
  })

  it("renames a key", async () => {
    const harness = await setUpCore()
    await harness.core.renameKey("tag", " Desk tag\n")
    expect(harness.getSnapshot().keys[0].label).toBe("Desk tag")
  })

  it("refuses to delete a key that a profile uses", async () => {
    const { core } = await setUpCore([{ method: "nfc", keyId: "tag" }])
    await expect(core.deleteKey("tag")).rejects.toMatchObject({ code: "keyInUse" })
  })

  it("deletes an unused key that was just created", async () => {
    const harness = await setUpCore()
    await harness.core.deleteKey((await harness.core.createKey("Code", NEW_CREDENTIAL)).id)
    expect(harness.getSnapshot().keys.map(({ id }) => id)).toEqual(["tag", "code"])
  })
})
