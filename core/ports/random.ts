export interface Random {
  /** A lower-case version 4 UUID from a cryptographic source. */
  createUuid(): string
}
