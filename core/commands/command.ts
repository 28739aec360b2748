import type { LockState } from "../lockState"
import type { ClockReading } from "../time/clockReading"

/** A command is a pure function of a reconciled LockState and this context. */
export interface CommandContext extends ClockReading {
  createId: () => string
}

export interface CommandOutcome<Result> {
  state: LockState
  result: Result
}
