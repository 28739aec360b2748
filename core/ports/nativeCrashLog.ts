export interface NativeStackFrame {
  className: string
  methodName: string
  fileName: string | null
  lineNumber: number
}

/** An uncaught Kotlin exception. Messages are left out, since they can name a package. */
export interface NativeCrash {
  occurredAt: number
  /** The thrown exception, then its causes. Frames are innermost first. */
  exceptions: { className: string; frames: NativeStackFrame[] }[]
}

export interface NativeCrashLog {
  getCrash(): Promise<NativeCrash | null>
  deleteCrash(): Promise<void>
}
