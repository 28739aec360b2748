import NativeBlocker from "@/specs/NativeBlocker"
import type { NativeCrashLog } from "core/ports/nativeCrashLog"

export const nativeCrashLog: NativeCrashLog = {
  getCrash: async () => {
    const crashJson = await NativeBlocker.getNativeCrashJson()
    return crashJson === null ? null : JSON.parse(crashJson)
  },
  deleteCrash: () => NativeBlocker.deleteNativeCrash(),
}
