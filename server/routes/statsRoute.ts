import type { FastifyInstance } from "fastify"
import { randomUUID } from "node:crypto"
import { DatabaseError } from "pg"

import type { StatsEvent } from "core/ports/statsEndpoint"

import type { ServerDatabase } from "../database/connectDatabase"
import { insertBatch } from "../database/statsQueries"
import { HttpError, reportDatabaseFailure } from "../httpError"

interface StatsRequest {
  Headers: { "idempotency-key"?: string }
  Body: { events: StatsEvent[] }
}

const eventSchema = {
  type: "object",
  required: ["eventName", "timestamp"],
  additionalProperties: false,
  properties: {
    eventName: { type: "string", pattern: "^[a-z][a-z0-9_]{0,63}$" },
    timestamp: { type: "string", maxLength: 40, format: "date-time" },
  },
}

const schema = {
  headers: {
    type: "object",
    properties: { "idempotency-key": { type: "string", minLength: 1, maxLength: 128 } },
  },
  body: {
    type: "object",
    required: ["events"],
    additionalProperties: false,
    properties: { events: { type: "array", minItems: 1, maxItems: 500, items: eventSchema } },
  },
}

/** SQLSTATE class 22. The date-time format admits values that timestamptz lacks, such as year 0. */
function isDataException(error: unknown): error is DatabaseError {
  return error instanceof DatabaseError && error.code?.startsWith("22") === true
}

export function addStatsRoute(server: FastifyInstance, database: ServerDatabase): void {
  server.post<StatsRequest>("/v1/stats", { schema }, async (request, reply) => {
    const idempotencyKey = request.headers["idempotency-key"] ?? randomUUID()
    try {
      await insertBatch(await database.getPool(), { idempotencyKey, events: request.body.events })
    } catch (error) {
      if (isDataException(error)) {
        throw new HttpError(400, `body/events has an invalid timestamp: ${error.message}`)
      }
      throw reportDatabaseFailure(error, request.log)
    }
    return reply.code(204).send()
  })
}
