export const camera = {
  turnTorchOn: "Turn on the torch",
  turnTorchOff: "Turn off the torch",
  deniedTitle: "Allow the camera to scan",
  deniedDescription:
    "Open Settings, tap Permissions and allow Camera. It’s only used to read codes, and nothing is recorded.",
  unavailableTitle: "The camera isn’t available",
  unavailableDescription: "This phone has no camera, or another app is using it.",
} as const
