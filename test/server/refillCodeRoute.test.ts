import { postJson, setUpSharedServer } from "./support/testServer"
import { issueTestRefillCode, TEST_REFILL_PUBLIC_KEY } from "../../dev/signing/testRefillKey"

const installId = "3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c"
const otherInstallId = "11111111-2222-4333-8444-555555555555"

describe("with REFILL_PUBLIC_KEY", () => {
  const server = setUpSharedServer({ REFILL_PUBLIC_KEY: TEST_REFILL_PUBLIC_KEY })
  const verifyCode = (body) => postJson(`${server.getUrl()}/v1/refill-codes/verify`, body)

  it("accepts a code and an install ID as pasted from an email", async () => {
    const code = issueTestRefillCode(installId).toLowerCase().replace(/.{60}/g, "$&\r\n")
    const response = await verifyCode({ installId: ` ${installId.toUpperCase()}\n`, code })
    expect(response.body).toEqual({ isValid: true, rejectionReason: null })
  })

  it.each([
    ["refillCodeMalformed", "BT1-1234"],
    ["refillCodeForOtherInstall", issueTestRefillCode(otherInstallId)],
    ["refillCodeInvalidSignature", issueTestRefillCode(installId).replace("BT1-7", "BT1-8")],
  ])("gives the rejection reason %s", async (rejectionReason, code) => {
    const response = await verifyCode({ installId, code })
    expect(response.body).toEqual({ isValid: false, rejectionReason })
  })

  it("answers 400 to a malformed install ID", async () => {
    expect(await verifyCode({ installId: "3f2b", code: "BT1" })).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining("installId") },
    })
  })
})

describe("without REFILL_PUBLIC_KEY", () => {
  const server = setUpSharedServer()

  it("answers 503", async () => {
    const body = { installId, code: issueTestRefillCode(installId) }
    expect((await postJson(`${server.getUrl()}/v1/refill-codes/verify`, body)).status).toBe(503)
  })
})
