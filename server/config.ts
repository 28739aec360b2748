export interface ServerConfig {
  databaseUrl: string
  host: string
  port: number
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For is believed. */
  trustedProxies: string | null
  requestLimitPerMinute: number
  /** Ed25519 public key in hexadecimal. */
  refillPublicKey: string | null
}

/** null for a variable that is unset or blank. */
function getVariable(name: string): string | null {
  return process.env[name]?.trim() || null
}

export function requireVariable(name: string, description: string): string {
  const value = getVariable(name)
  if (value === null) throw new Error(`${name} must be set to ${description}`)
  return value
}

function getInteger(name: string, range: { min: number; max: number }): number | null {
  const text = getVariable(name)
  if (text === null) return null
  const value = Number(text)
  if (!Number.isInteger(value) || value < range.min || value > range.max) {
    throw new Error(
      `${name} must be an integer from ${range.min} to ${range.max}, received ${text}`
    )
  }
  return value
}

function getRefillPublicKey(): string | null {
  const key = getVariable("REFILL_PUBLIC_KEY")
  if (key !== null && !/^[0-9a-f]{64}$/i.test(key)) {
    throw new Error("REFILL_PUBLIC_KEY must be the 64 hexadecimal digits from generate-key-pair")
  }
  return key
}

export function getDatabaseUrl(): string {
  const description = "a PostgreSQL URL, such as postgres://user:password@localhost:5432/database"
  const databaseUrl = requireVariable("DATABASE_URL", description)
  // The value can hold a password, so the message omits it.
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error(`DATABASE_URL must be ${description}`)
  }
  return databaseUrl
}

export function readServerConfig(): ServerConfig {
  return {
    databaseUrl: getDatabaseUrl(),
    host: getVariable("HOST") ?? "127.0.0.1",
    port: getInteger("PORT", { min: 0, max: 65_535 }) ?? 3000,
    trustedProxies: getVariable("TRUSTED_PROXIES"),
    requestLimitPerMinute: getInteger("RATE_LIMIT_PER_MINUTE", { min: 1, max: 1e9 }) ?? 120,
    refillPublicKey: getRefillPublicKey(),
  }
}
