export function describeError(error: unknown): string {
  // Node reports a refused connection to a host with several addresses with an empty message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join("; ")
  return error instanceof Error ? error.message : String(error)
}
