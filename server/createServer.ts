import rateLimit, { normalizeIP } from "@fastify/rate-limit"
import fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  type FastifySchemaValidationError,
  LogController,
} from "fastify"
import { createHmac, randomBytes } from "node:crypto"

import type { ServerConfig } from "./config"
import { connectDatabase } from "./database/connectDatabase"
import { scheduleMaintenance } from "./database/scheduleMaintenance"
import { addHealthRoute } from "./routes/healthRoute"
import { addRefillCodeRoute } from "./routes/refillCodeRoute"
import { addStatsRoute, statsFormats } from "./routes/statsRoute"

const MAX_BODY_BYTES = 64 * 1024
const REQUEST_TIMEOUT_MS = 30_000

/** Ajv's own message for an unknown field omits the field's name. */
function formatSchemaError([error]: FastifySchemaValidationError[], requestPart: string): Error {
  const cause =
    error.keyword === "additionalProperties"
      ? `has the unknown field ${JSON.stringify(error.params.additionalProperty)}`
      : error.message
  return new Error(`${requestPart}${error.instancePath} ${cause}`)
}

async function logRefusal(
  request: FastifyRequest,
  _reply: FastifyReply,
  error: FastifyError
): Promise<void> {
  const { statusCode = 500 } = error
  // The message of a 4xx can quote the request, so only an unexpected error is logged in full.
  if (statusCode === 500) request.log.error(error)
  else request.log.warn({ route: request.routeOptions.url, statusCode }, "Request refused")
}

/** Counts requests under a keyed hash of the address. The key exists only in this process. */
async function addRateLimit(server: FastifyInstance, requestLimitPerMinute: number): Promise<void> {
  const hashKey = randomBytes(32)
  await server.register(rateLimit, {
    max: requestLimitPerMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) =>
      createHmac("sha256", hashKey).update(normalizeIP(request.ip)).digest("base64"),
  })
}

export async function createServer(config: ServerConfig): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies ?? false,
    // The default serializer includes the client's address.
    logger: { serializers: { req: ({ method }) => ({ method }) } },
    // A line for each accepted batch would record when each phone is in use.
    logController: new LogController({ disableRequestLogging: true }),
    // By default Fastify drops unknown fields and converts types instead of refusing them.
    ajv: { customOptions: { removeAdditional: false, coerceTypes: false, formats: statsFormats } },
    // Every body schema refuses unknown fields, so a separate scan for these two is redundant.
    onProtoPoisoning: "ignore",
    onConstructorPoisoning: "ignore",
    schemaErrorFormatter: formatSchemaError,
  })
  server.addHook("onError", logRefusal)
  server.removeContentTypeParser("text/plain")
  await addRateLimit(server, config.requestLimitPerMinute)

  const database = connectDatabase(config.databaseUrl, server.log)
  await scheduleMaintenance(server.log, database)
  server.addHook("onClose", () => database.close())

  addHealthRoute(server, database)
  addStatsRoute(server, database)
  addRefillCodeRoute(server, config.refillPublicKey)
  return server
}
