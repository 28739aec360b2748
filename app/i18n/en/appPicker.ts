export const appPicker = {} as const
