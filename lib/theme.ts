const WHITE = "#FFFFFF";

/** Colors that are the same in both appearances. */
export const FIXED_COLORS = {
  white: WHITE,
  black: "#000000",
  transparent: "transparent",
  textOnWhite: "#1C1C1E",
  /** The darkest text color with 4.5:1 contrast on a control over a white photo. */
  secondaryOverPhoto: "#F0F0F3",
  controlOverPhoto: "rgba(18,18,20,0.62)",
  strongControlOverPhoto: "rgba(18,18,20,0.85)",
  faintWhite: "rgba(255,255,255,0.14)",
  outlineOverPhoto: "rgba(255,255,255,0.4)",
  clearScrim: "rgba(0,0,0,0)",
  lightScrim: "rgba(0,0,0,0.3)",
  scrim: "rgba(0,0,0,0.58)",
  strongScrim: "rgba(0,0,0,0.88)",
  switchTrack: "#34C759",
  /** The focus ring, the level and the flash while it is on. */
  cameraAccent: "#FFD60A",
  brandNavy: "#1B2A41",
  brandBlack: "#05070C",
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: "#F2F2F7",
  card: WHITE,
  raisedCard: WHITE,
  mutedFill: "#F2F2F7",
  controlFill: "#E5E5EA",
  chipFill: WHITE,
  chipBorder: "#E5E5EA",
  border: "#E5E5EA",
  strongBorder: "#D1D1D6",
  text: "#1C1C1E",
  secondaryText: "#636366",
  invertedText: WHITE,
  accent: "#0A84FF",
  buttonFill: "#0060DF",
  link: "#0060DF",
  selectedFill: "#F0F6FF",
  linkFill: "#E3EEFF",
  success: "#2E7D32",
  invertedSuccess: "#34C759",
  successFill: "#EAF6EB",
  warning: "#B25E00",
  warningFill: "#FFF3E0",
  destructive: "#C62828",
  violet: "#6741D9",
  violetFill: "#F0EBFF",
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = keyof Colors;

/** A color that has a matching pastel fill, named `${tint}Fill`. */
export type Tint = "link" | "success" | "warning" | "violet";

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  page: "#000000",
  card: "#1C1C1E",
  raisedCard: "#2C2C2E",
  mutedFill: "#2C2C2E",
  controlFill: FIXED_COLORS.faintWhite,
  chipFill: FIXED_COLORS.faintWhite,
  chipBorder: FIXED_COLORS.transparent,
  border: "#2C2C2E",
  strongBorder: "#3A3A3C",
  text: WHITE,
  secondaryText: "#AEAEB2",
  invertedText: FIXED_COLORS.textOnWhite,
  accent: "#0A84FF",
  buttonFill: "#0060DF",
  link: "#64B1FF",
  selectedFill: "rgba(10,132,255,0.13)",
  linkFill: "rgba(10,132,255,0.2)",
  success: "#34C759",
  invertedSuccess: "#2E7D32",
  successFill: "rgba(52,199,89,0.14)",
  warning: "#FFB340",
  warningFill: "rgba(255,179,64,0.16)",
  destructive: "#FF6961",
  violet: "#B197FC",
  violetFill: "rgba(177,151,252,0.18)",
};

export const FONT_FAMILY = "Inter";

export const TYPOGRAPHY = {
  countdown: { fontSize: 96, lineHeight: 116, fontWeight: "600" },
  title: { fontSize: 30, lineHeight: 40, fontWeight: "700" },
  headline: { fontSize: 24, lineHeight: 31, fontWeight: "700" },
  subheadline: { fontSize: 20, lineHeight: 27, fontWeight: "700" },
  barTitle: { fontSize: 17, lineHeight: 23, fontWeight: "600" },
  control: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
  strongLabel: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  strongCaption: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  badge: { fontSize: 11, lineHeight: 16, fontWeight: "600" },
  footnote: { fontSize: 11, lineHeight: 15, fontWeight: "400" },
} as const;

export const RADIUS = {
  button: 12,
  choice: 14,
  group: 16,
  sheet: 20,
  pill: 999,
};

export const MINIMUM_TOUCH_SIZE = 44;

/** Excludes the bottom inset. */
export const TAB_BAR_HEIGHT = 54;

export const DISABLED_OPACITY = 0.4;

export const CROSS_FADE_MS = 250;

export const SHADOW = "0 4px 16px rgba(0,0,0,0.28)";

/** The limit of the system's text scale in controls that cannot grow or scroll. */
export const COMPACT_FONT_SCALE = 1.25;
