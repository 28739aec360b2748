import "react-native-get-random-values"

import uuid from "react-native-uuid"

import type { Random } from "core/ports/random"

const UUID_BYTE_COUNT = 16

export const random: Random = {
  // Without `random`, react-native-uuid takes its bytes from Math.random.
  createUuid: () =>
    uuid.v4({ random: [...crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT))] }),
}
