export interface Colors {
  background: string
  surface: string
  textPrimary: string
  textSecondary: string
  border: string
  primary: string
  onPrimary: string
  primaryTint: string
  chartBar: string
  danger: string
  dangerTint: string
  warning: string
  warningTint: string
  /** Behind secondary text: a disabled button or a neutral notice. */
  neutralTint: string
  /** Translucent. Dims the screen behind a sheet, or the camera image around the viewfinder. */
  scrim: string
}

export type ColorName = keyof Colors

export interface Theme {
  colors: Colors
  isDark: boolean
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: "#F3F5F2",
    surface: "#FFFFFF",
    textPrimary: "#16201A",
    textSecondary: "#5A675F",
    border: "#E1E7E1",
    primary: "#1B7440",
    onPrimary: "#FFFFFF",
    primaryTint: "#E2F1E6",
    chartBar: "#A5D3B5",
    danger: "#B3361A",
    dangerTint: "#FCEAE4",
    warning: "#855000",
    warningTint: "#FFF1D6",
    neutralTint: "#E4E9E4",
    scrim: "#0D131099",
  },
}

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: "#0D1310",
    surface: "#18211C",
    textPrimary: "#EDF3EE",
    textSecondary: "#9DABA2",
    border: "#2A362F",
    primary: "#7FDCA4",
    onPrimary: "#08230F",
    primaryTint: "#1F3829",
    chartBar: "#3A6B4E",
    danger: "#FF9F87",
    dangerTint: "#40211A",
    warning: "#F5C56B",
    warningTint: "#3A2E14",
    neutralTint: "#252F29",
    scrim: "#000000A6",
  },
}

export const lockedTheme: Theme = {
  isDark: true,
  colors: {
    background: "#0C2A1B",
    surface: "#163826",
    textPrimary: "#F1F8F2",
    textSecondary: "#A9C6B4",
    border: "#3C5C49",
    primary: "#8CE8B0",
    onPrimary: "#08230F",
    primaryTint: "#214A33",
    chartBar: "#3A6B4E",
    danger: "#FFD9CE",
    dangerTint: "#4A2018",
    warning: "#F5C56B",
    warningTint: "#3A2E14",
    neutralTint: "#254433",
    scrim: "#04140CD1",
  },
}

export type Tone = "primary" | "warning" | "danger" | "neutral"

export const toneColors = {
  primary: { foreground: "primary", background: "primaryTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  neutral: { foreground: "textSecondary", background: "neutralTint" },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>
