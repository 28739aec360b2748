/** One attempt to open a blocked app. `id` is the id of its block request. */
export interface BlockedLaunch {
  id: string
  packageName: string
  occurredAt: number
}
