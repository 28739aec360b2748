/** Build-time values. A debug build works with every nullable one missing. */
export interface AppConfig {
  versionName: string
  apiUrl: string | null
  sentryDsn: string | null
  supportEmail: string | null
  /** Ed25519 public key in hexadecimal. */
  refillPublicKey: string | null
}
