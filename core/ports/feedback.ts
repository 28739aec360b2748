export interface Haptics {
  play(effect: "tick" | "success" | "error"): void
}

/** A system toast, which also shows above other apps. */
export interface Toaster {
  show(text: string): void
}
