import type { FastifyInstance } from "fastify"

import { CommandError } from "core/commandError"
import { parseInstallId, verifyRefillCode } from "core/emergency/refillCode"

import { HttpError } from "../httpError"

interface VerifyRequest {
  Body: { installId: string; code: string }
}

const schema = {
  body: {
    type: "object",
    required: ["installId", "code"],
    additionalProperties: false,
    properties: { installId: { type: "string" }, code: { type: "string" } },
  },
}

/** Only the phone knows whether a code has been used, so a used code is still valid here. */
export function addRefillCodeRoute(server: FastifyInstance, publicKey: string | null): void {
  server.post<VerifyRequest>("/v1/refill-codes/verify", { schema }, async (request) => {
    if (publicKey === null) throw new HttpError(503, "REFILL_PUBLIC_KEY is not set")
    const installId = parseInstallId(request.body.installId)
    if (installId === null) {
      throw new HttpError(400, "body/installId must be a UUID (32 hexadecimal digits)")
    }

    try {
      verifyRefillCode(request.body.code, installId, publicKey)
      return { isValid: true, rejectionReason: null }
    } catch (error) {
      if (!(error instanceof CommandError)) throw error
      return { isValid: false, rejectionReason: error.code }
    }
  })
}
