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

export const statsFormats = {
  // Checks the shape only, which is cheaper than Ajv's date-time. PostgreSQL checks the ranges.
  "ISO 8601 with a UTC offset":
    /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:\.\d{1,9})?(?:Z|[+-]\d\d(?::?\d\d)?)$/,
}

const eventSchema = {
  type: "object",
  required: ["eventName", "timestamp"],
  additionalProperties: false,
  properties: {
    eventName: { type: "string", pattern: "^[a-z][a-z0-9_]{0,63}$" },
    timestamp: { type: "string", format: "ISO 8601 with a UTC offset" },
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

/** SQLSTATE class 22, which a timestamp out of range causes, such as 30 February. */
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
