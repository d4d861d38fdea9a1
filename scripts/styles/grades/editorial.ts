import type { Grade } from "../grading/grade";

/** The third style of each scene. */
export const EDITORIAL_GRADES = {
  // General: matte blacks, off-white highlights, low chroma except skin and reds.
  paper: {
    tone: [25, 74, 137, 195, 242],
    chroma: { muted: 0.67, vivid: 0.64 },
    hues: { red: { chroma: 1.4 }, orange: { chroma: 1.3 } },
    midtones: { hue: 90, chroma: 0.004 },
    highlights: { hue: 90, chroma: 0.011 },
  },
  // Food: high key, with cool whites, pale surroundings and a full-color dish.
  linen: {
    tone: [8, 85, 151, 209, 253],
    chroma: { muted: 0.75, vivid: 1.15 },
    hues: {
      cyan: { chroma: 0.65 },
      blue: { chroma: 0.65 },
      purple: { chroma: 0.65 },
      magenta: { chroma: 0.8 },
    },
    shadows: { hue: 255, chroma: 0.006 },
    midtones: { hue: 250, chroma: 0.011 },
    highlights: { hue: 245, chroma: 0.009 },
  },
  // Portrait: a mild orange filter, long midtones, well separated dark skin.
  silver: {
    tone: [9, 72, 131, 189, 249],
    channelMix: { red: 0.38, green: 0.55, blue: 0.07 },
  },
  // Travel: a bright old print with an aqua sky, coral reds and cream whites.
  postcard: {
    tone: [25, 82, 146, 202, 245],
    chroma: { muted: 1.2, vivid: 0.95 },
    hues: {
      red: { rotation: 6, exposure: 0.2 },
      orange: { rotation: -3, chroma: 0.92 },
      green: { rotation: 8, chroma: 0.8 },
      blue: { rotation: -12, exposure: 0.1 },
      purple: { rotation: -10, chroma: 0.8 },
      magenta: { rotation: 12, chroma: 0.85 },
    },
    shadows: { hue: 210, chroma: 0.008 },
    midtones: { hue: 85, chroma: 0.008 },
    highlights: { hue: 90, chroma: 0.02 },
  },
  // Pet: warm pastels, creamy whites and the lowest contrast of the set.
  wool: {
    tone: [24, 84, 145, 199, 246],
    chroma: { muted: 0.8, vivid: 0.68 },
    hues: { green: { chroma: 0.8, exposure: 0.1 }, blue: { exposure: 0.15 } },
    shadows: { hue: 35, chroma: 0.009 },
    midtones: { hue: 50, chroma: 0.013 },
    highlights: { hue: 75, chroma: 0.015 },
  },
  // Night: steel blue and nearly colorless, except for lamps and faces.
  moon: {
    tone: [7, 62, 120, 183, 247],
    chroma: { muted: 0.5, vivid: 0.32 },
    hues: {
      red: { chroma: 1.3 },
      orange: { chroma: 1.7 },
      green: { chroma: 0.8 },
      purple: { chroma: 0.7 },
      magenta: { chroma: 0.7 },
    },
    shadows: { hue: 255, chroma: 0.018 },
    midtones: { hue: 250, chroma: 0.028 },
    highlights: { hue: 245, chroma: 0.014 },
  },
  // Street: hard monochrome with dark skies, deep blacks and detailed whites.
  ink: {
    tone: [0, 77, 137, 198, 254],
    channelMix: { red: 0.62, green: 0.38, blue: 0 },
  },
  // Event: magazine flash, with firm blacks, neutral whites and jewel colors.
  velvet: {
    tone: [0, 69, 127, 188, 254],
    chroma: { muted: 1.15, vivid: 1.15 },
    hues: {
      red: { rotation: -6, exposure: -0.45 },
      orange: { chroma: 0.76 },
      yellow: { chroma: 0.9, exposure: -0.15 },
      green: { rotation: 12, exposure: -0.6 },
      cyan: { chroma: 1.1, exposure: -0.65 },
      blue: { rotation: 4, chroma: 1.15, exposure: -0.7 },
      purple: { chroma: 1.1, exposure: -0.7 },
      magenta: { exposure: -0.65 },
    },
  },
} satisfies Record<string, Grade>;
