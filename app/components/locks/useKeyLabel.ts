import { useCoreSelector } from "@/hooks"

/** null if no stored key has `keyId`. */
export function useKeyLabel(keyId: string | null): string | null {
  return useCoreSelector(({ keys }) => keys.find(({ id }) => id === keyId)?.label ?? null)
}
