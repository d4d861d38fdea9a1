import type { Grade } from "../grading/grade";

/** The third style of each scene. */
export const EDITORIAL_GRADES = {
  // General: matte blacks, off-white highlights, low chroma except skin and reds.
  paper: {
    tone: [25, 77, 140, 197, 242],
    chroma: { muted: 0.66, vivid: 0.6 },
    hues: {
      red: { chroma: 1.4 },
      orange: { chroma: 1.3 },
    },
    midtones: { hue: 90, chroma: 0.004 },
    highlights: { hue: 90, chroma: 0.014 },
  },
  // Food: high key, with cool whites, pale surroundings and a full-color dish.
  linen: {
    tone: [6, 87, 152, 208, 253],
    chroma: { muted: 0.81, vivid: 1.2 },
    hues: {
      cyan: { chroma: 0.65 },
      blue: { chroma: 0.65 },
      purple: { chroma: 0.65 },
      magenta: { chroma: 0.8 },
    },
    shadows: { hue: 255, chroma: 0.006 },
    midtones: { hue: 250, chroma: 0.013 },
    highlights: { hue: 250, chroma: 0.009 },
  },
  // Portrait: a mild orange filter, long midtones, well separated dark skin.
  silver: {
    tone: [7, 73, 133, 191, 252],
    chroma: { muted: 0, vivid: 0 },
    hues: {
      red: { exposure: -0.1 },
      yellow: { exposure: 0.1 },
      green: { exposure: -0.15 },
      cyan: { exposure: -0.3 },
      blue: { exposure: -0.4 },
      purple: { exposure: -0.3 },
      magenta: { exposure: -0.15 },
    },
  },
  // Travel: a bright old print with an aqua sky, coral reds and cream whites.
  postcard: {
    tone: [24, 83, 147, 201, 245],
    chroma: { muted: 1.25, vivid: 1 },
    hues: {
      red: { rotation: 4, exposure: 0.2 },
      orange: { rotation: -2, chroma: 0.92 },
      yellow: { chroma: 0.88 },
      green: { rotation: 6, chroma: 0.82 },
      cyan: { rotation: -4 },
      blue: { rotation: -14, chroma: 0.92 },
      purple: { rotation: -10, chroma: 0.8 },
      magenta: { rotation: 12, chroma: 0.85 },
    },
    shadows: { hue: 210, chroma: 0.008 },
    midtones: { hue: 85, chroma: 0.008 },
    highlights: { hue: 68, chroma: 0.018 },
  },
  // Pet: warm pastels, creamy whites and the lowest contrast of the set.
  wool: {
    tone: [22, 82, 149, 204, 246],
    chroma: { muted: 0.83, vivid: 0.66 },
    hues: {
      green: { chroma: 0.8, exposure: 0.1 },
      blue: { exposure: 0.15 },
    },
    shadows: { hue: 35, chroma: 0.009 },
    midtones: { hue: 45, chroma: 0.016 },
    highlights: { hue: 65, chroma: 0.02 },
  },
  // Night: steel blue and nearly colorless, except for lamps and faces.
  moon: {
    tone: [9, 64, 116, 181, 247],
    chroma: { muted: 0.59, vivid: 0.34 },
    hues: {
      red: { chroma: 1.67, exposure: -0.05 },
      orange: { chroma: 1.66 },
      yellow: { chroma: 1.05 },
      green: { rotation: -13, exposure: -0.3 },
      cyan: { rotation: 4, chroma: 1.2 },
      blue: { chroma: 1.45 },
      purple: { rotation: -10, chroma: 1.05 },
      magenta: { chroma: 0.95, exposure: -0.15 },
    },
    shadows: { hue: 255, chroma: 0.016 },
    midtones: { hue: 255, chroma: 0.03 },
    highlights: { hue: 252, chroma: 0.024 },
  },
  // Street: hard monochrome with dark skies, deep blacks and detailed whites.
  ink: {
    tone: [1, 77, 130, 197, 254],
    chroma: { muted: 0, vivid: 0 },
    hues: {
      red: { exposure: -0.1 },
      green: { exposure: -0.3 },
      cyan: { exposure: -0.75 },
      blue: { exposure: -1.1 },
      purple: { exposure: -0.65 },
      magenta: { exposure: -0.25 },
    },
  },
  // Event: magazine flash, with firm blacks, neutral whites and jewel colors.
  velvet: {
    tone: [0, 67, 116, 185, 254],
    chroma: { muted: 0.9, vivid: 1.05 },
    hues: {
      red: { chroma: 0.98, exposure: -0.22 },
      orange: { rotation: 2, chroma: 0.92, exposure: 0.12 },
      yellow: { rotation: 1, exposure: -0.35 },
      green: { rotation: 7, chroma: 1.15, exposure: -0.95 },
      cyan: { rotation: 3, chroma: 1.25, exposure: -1 },
      blue: { rotation: 4, chroma: 1.3, exposure: -1 },
      purple: { chroma: 1.25, exposure: -1 },
      magenta: { chroma: 1.15, exposure: -0.85 },
    },
  },
} satisfies Record<string, Grade>;
