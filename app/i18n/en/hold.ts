export const hold = {} as const
