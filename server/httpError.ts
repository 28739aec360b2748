import type { FastifyBaseLogger } from "fastify"

import { describeError } from "./describeError"

/** Fastify answers with `statusCode` and `message`. */
export class HttpError extends Error {
  readonly statusCode: number

  constructor(statusCode: number, message: string) {
    super(message)
    this.name = "HttpError"
    this.statusCode = statusCode
  }
}

/** The cause can name the database's address and user, so only the log receives it. */
export function reportDatabaseFailure(cause: unknown, logger: FastifyBaseLogger): HttpError {
  logger.error(`Database failure: ${describeError(cause)}`)
  return new HttpError(503, "The database is unavailable")
}
