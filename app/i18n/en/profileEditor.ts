export const profileEditor = {} as const
