export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = { control: 10, card: 12, sheet: 20, pill: 999 } as const

export const sizes = { touchTarget: 48, row: 56, header: 56, maxContentWidth: 600 } as const

export const durationsMs = { short: 150, long: 250, confirmation: 900 } as const
