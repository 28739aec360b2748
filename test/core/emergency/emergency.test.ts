import { parseInstallId } from "core/emergency/refillCode"

import { issueTestRefillCode } from "../../../dev/signing/testRefillKey"
import { CODE_SCAN, getSessions, setUpCore, setUpLockedCore, TOGGLE } from "../support/builders"

const OTHER_INSTALL_ID = "7c1e52a4-90bd-4f36-8a17-d2c40e6b95f3"

async function setUpWithoutUnlocks(codeProfile = {}) {
  const harness = await setUpCore([
    {},
    { id: "sleep", method: "qr", keyId: "code", ...codeProfile },
  ])
  for (let count = 0; count < 6; count++) {
    await harness.core.startPressLock("work")
    await harness.core.spendEmergencyUnlock()
  }
  return harness
}

function issueCode(harness) {
  return issueTestRefillCode(harness.getSnapshot().emergency.installId)
}

describe("emergency unlock", () => {
  it("ends every lock", async () => {
    const harness = await setUpCore([{}, { id: "sleep", method: "qr", keyId: "code" }])
    await harness.core.startPressLock("work")
    await harness.core.startKeyLock("sleep", "code")
    await harness.core.spendEmergencyUnlock()
    expect(getSessions(harness).map(({ endedBy }) => endedBy)).toEqual(["emergency", "emergency"])
  })

  it("decrements remaining and logs the use", async () => {
    const harness = await setUpLockedCore()
    await harness.core.spendEmergencyUnlock()
    expect(harness.getSnapshot().emergency).toMatchObject({
      remaining: 5,
      usedLog: [harness.clock.getNow()],
    })
  })

  it("is refused without a lock", async () => {
    const { core } = await setUpCore()
    await expect(core.spendEmergencyUnlock()).rejects.toMatchObject({ code: "noActiveLock" })
  })

  it("is refused at 0", async () => {
    const { core } = await setUpWithoutUnlocks()
    await core.startPressLock("work")
    await expect(core.spendEmergencyUnlock()).rejects.toMatchObject({ code: "noEmergencyUnlocks" })
  })

  it.each([
    [null, "confirmationRequired"],
    [60, "locked"],
  ])("at 0, a key scan with autoEndMinutes %s yields %s", async (autoEndMinutes, expectedType) => {
    const { core } = await setUpWithoutUnlocks({ autoEndMinutes })
    expect((await core.submitScan(CODE_SCAN, TOGGLE)).type).toBe(expectedType)
  })
})

describe("refill code", () => {
  it.each([
    ["as issued", (code) => code],
    ["in lower case", (code) => code.toLowerCase()],
    ["wrapped with CRLF and stray spaces", (code) => ` ${code.replace(/.{40}/g, "$& \r\n")}\n`],
    ["quoted in a reply", (code) => `> ${code.replace(/.{60}/g, "$&\n> ")}`],
    [
      "with typographic dashes and invisible characters",
      (code) => `\ufeff${code.replace("-", "–")}\u200b\u00a0`,
    ],
    [
      "with O for 0 and l for 1",
      (code) => `BT1-${code.slice(4).replace(/0/g, "O").replace(/1/g, "l")}`,
    ],
  ])("sets remaining to 6 when pasted %s", async (_description, transformCode) => {
    const harness = await setUpWithoutUnlocks()
    await harness.core.applyRefillCode(transformCode(issueCode(harness)))
    expect(harness.getSnapshot().emergency.remaining).toBe(6)
  })

  it.each([
    ["refillCodeMalformed", () => ""],
    ["refillCodeMalformed", (code) => code.slice(0, -8)],
    ["refillCodeMalformed", (code) => code.slice(4)],
    ["refillCodeTooLong", (code) => code.repeat(100)],
    [
      "refillCodeInvalidSignature",
      (code) => code.slice(0, 60) + (code[60] === "A" ? "B" : "A") + code.slice(61),
    ],
    ["refillCodeForOtherInstall", () => issueTestRefillCode(OTHER_INSTALL_ID)],
  ])("rejects with %s and changes nothing (case %#)", async (code, transformCode) => {
    const harness = await setUpWithoutUnlocks()
    await expect(
      harness.core.applyRefillCode(transformCode(issueCode(harness)))
    ).rejects.toMatchObject({ code })
    expect(harness.getSnapshot().emergency).toMatchObject({ remaining: 0, appliedRefillNonces: [] })
  })

  it("is refused a second time, also after a restart", async () => {
    const harness = await setUpCore()
    const code = issueCode(harness)
    await harness.core.applyRefillCode(code)
    await harness.restart()
    await expect(harness.core.applyRefillCode(code.toLowerCase())).rejects.toMatchObject({
      code: "refillCodeAlreadyUsed",
    })
  })

  it("is refused in a build without a public key", async () => {
    const harness = await setUpCore()
    harness.ports.refillPublicKey = null
    await expect(harness.core.applyRefillCode(issueCode(harness))).rejects.toMatchObject({
      code: "refillUnavailable",
    })
  })
})

it.each([
  [` ${OTHER_INSTALL_ID.toUpperCase()}\n`, OTHER_INSTALL_ID],
  [OTHER_INSTALL_ID.replace(/-/g, ""), OTHER_INSTALL_ID],
  [OTHER_INSTALL_ID.slice(1), null],
])("parseInstallId maps %j to %j", (text, expectedId) => {
  expect(parseInstallId(text)).toBe(expectedId)
})
