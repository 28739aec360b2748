export const nfc = {
  holdTag: "Hold it against the back of your phone, near the camera.",
  disabledTitle: "NFC is off",
  disabledDescription: "Your phone needs it to read tags.",
  turnOn: "Turn on NFC",
  absentTitle: "This phone has no NFC",
  absentDescription: "It can’t read tags. QR codes and the long press work on every phone.",
} as const
