import type { AppRuntime } from "@/runtime/appRuntime"
import type { UiServices } from "@/runtime/services"
import type { NotificationAction } from "core/ports/notifier"
import type { ConnectedTag } from "core/ports/tagReader"
import { createStore } from "core/store"

/** The simulator's side of one run of the app's process. The stand-ins register with it. */
export class ProcessContext {
  readonly isForeground = createStore(false)
  readonly tagListeners = new Set<(tag: ConnectedTag) => Promise<void>>()
  readonly codeListeners = new Set<(text: string) => void>()
  readonly actionListeners = new Set<(action: NotificationAction) => void>()
  /** Grows with each port call, so an unchanged value means that the app is idle. */
  portCallCount = 0

  private readonly lifetime = new AbortController()

  /** After kill(), a call to the returned port has no effect and never settles. */
  guardPort<Port extends object>(port: Port): Port {
    const guardedEntries = Object.entries(port).map(([name, method]) => [
      name,
      (...parameters: unknown[]): unknown => {
        if (this.lifetime.signal.aborted) return new Promise(() => undefined)
        this.portCallCount += 1
        return method(...parameters)
      },
    ])
    return Object.fromEntries(guardedEntries) as Port
  }

  addKillListener(listener: () => void): void {
    this.lifetime.signal.addEventListener("abort", listener)
  }

  kill(): void {
    this.lifetime.abort()
  }
}

export interface AppProcess {
  context: ProcessContext
  runtime: AppRuntime
  uiServices: UiServices
}
