export const keySetup = {} as const
