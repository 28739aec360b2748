export const MAX_EMERGENCY_UNLOCK_COUNT = 6

export interface EmergencyState {
  installId: string
  remaining: number
  usedLog: number[]
  /** Lower-case hexadecimal. */
  appliedRefillNonces: string[]
}
