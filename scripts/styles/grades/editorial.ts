import type { Grade } from "../grading/grade";

/** The third style of each scene. */
export const EDITORIAL_GRADES = {
  // General: matte blacks, off-white highlights, low chroma except skin and reds.
  paper: {
    tone: [25, 73, 131, 188, 241],
    chroma: { neutral: 0.55, muted: 0.52, vivid: 0.52 },
    hues: {
      red: { chroma: 1.45, exposure: -0.15 },
      orange: { chroma: 1.15 },
    },
    skin: { chroma: 0.82 },
    midtones: { hue: 90, chroma: 0.005 },
    highlights: { hue: 90, chroma: 0.014 },
    whites: { hue: 90, chroma: 0.012 },
  },
  // Food: high key, with cool whites, pale surroundings and a full-color dish.
  linen: {
    tone: [11, 83, 150, 209, 254],
    chroma: { neutral: 0.45, muted: 0.75, vivid: 1.15 },
    hues: {
      orange: { rotation: -1, chroma: 1.15, exposure: -0.12 },
      yellow: { rotation: -4, chroma: 1.25, exposure: -0.12 },
      green: { rotation: 4, chroma: 1.3, exposure: 0.05 },
      cyan: { chroma: 0.7, exposure: 0.25 },
      blue: { chroma: 0.7, exposure: 0.25 },
      purple: { chroma: 0.7, exposure: 0.1 },
      magenta: { chroma: 0.8, exposure: 0.1 },
    },
    skin: { chroma: 0.84 },
    shadows: { hue: 255, chroma: 0.008 },
    midtones: { hue: 250, chroma: 0.015 },
    highlights: { hue: 245, chroma: 0.013 },
    whites: { hue: 245, chroma: 0.004 },
  },
  // Portrait: a mild orange filter, long midtones, well separated dark skin.
  silver: {
    tone: [8, 73, 133, 190, 253],
    chroma: { neutral: 0, muted: 0, vivid: 0 },
    hues: {
      red: { exposure: 0.05 },
      orange: { exposure: 0.3 },
      yellow: { exposure: 0.15 },
      green: { exposure: -0.35 },
      cyan: { exposure: -0.45 },
      blue: { exposure: -0.5 },
      purple: { exposure: -0.35 },
      magenta: { exposure: -0.2 },
    },
  },
  // Travel: a bright old print with an aqua sky, coral reds and cream whites.
  postcard: {
    tone: [25, 85, 149, 203, 246],
    chroma: { neutral: 1.4, muted: 1.45, vivid: 1, light: 1.25 },
    hues: {
      red: { rotation: 6, chroma: 0.95, exposure: 0.25 },
      orange: { chroma: 0.95, exposure: 0.1 },
      yellow: { chroma: 0.9, exposure: 0.1 },
      green: { rotation: 14, chroma: 0.82 },
      cyan: { rotation: -2, chroma: 1.05 },
      blue: { rotation: -16, chroma: 1.05, exposure: 0.05 },
      purple: { rotation: -14, chroma: 0.8 },
      magenta: { rotation: 10, chroma: 0.8, exposure: 0.1 },
    },
    skin: { rotation: -1, chroma: 1.15 },
    blacks: { hue: 215, chroma: 0.016 },
    shadows: { hue: 205, chroma: 0.016 },
    midtones: { hue: 195, chroma: 0.014 },
    highlights: { hue: 190, chroma: 0.008 },
    whites: { hue: 90, chroma: 0.02 },
  },
  // Pet: warm pastels, creamy whites and the lowest contrast of the set.
  wool: {
    tone: [22, 82, 150, 206, 248],
    chroma: { neutral: 0.8, muted: 0.9, vivid: 0.7 },
    hues: {
      green: { rotation: 4, chroma: 0.85, exposure: 0.2 },
      cyan: { exposure: 0.2 },
      blue: { rotation: -4, chroma: 1.05, exposure: 0.25 },
      purple: { exposure: 0.2 },
      magenta: { exposure: 0.2 },
    },
    skin: { chroma: 0.84 },
    blacks: { hue: 20, chroma: 0.01 },
    shadows: { hue: 30, chroma: 0.011 },
    midtones: { hue: 50, chroma: 0.019 },
    highlights: { hue: 72, chroma: 0.02 },
    whites: { hue: 80, chroma: 0.01 },
  },
  // Night: steel blue and nearly colorless, except for lamps and faces.
  moon: {
    tone: [19, 66, 126, 193, 250],
    chroma: { neutral: 0.45, muted: 0.38, vivid: 0.42 },
    hues: {
      red: { chroma: 1.1, exposure: -0.3 },
      orange: { rotation: -3, chroma: 1.6, exposure: 0.05 },
      yellow: { rotation: -7, chroma: 1.45, exposure: 0.05 },
      green: { rotation: -7, chroma: 0.9, exposure: -0.3 },
      cyan: { rotation: 10, chroma: 1.2 },
      blue: { chroma: 1.45, exposure: -0.1 },
      purple: { rotation: -8, exposure: -0.2 },
      magenta: { chroma: 0.85, exposure: -0.3 },
    },
    skin: { chroma: 0.86 },
    blacks: { hue: 260, chroma: 0.03 },
    shadows: { hue: 255, chroma: 0.015 },
    midtones: { hue: 254, chroma: 0.048 },
    highlights: { hue: 248, chroma: 0.034 },
    whites: { hue: 245, chroma: 0.002 },
  },
  // Street: hard monochrome with dark skies, deep blacks and detailed whites.
  ink: {
    tone: [0, 84, 129, 200, 254],
    chroma: { neutral: 0, muted: 0, vivid: 0 },
    hues: {
      red: { exposure: -0.2 },
      green: { exposure: -0.3 },
      cyan: { exposure: -0.8 },
      blue: { exposure: -1.15 },
      purple: { exposure: -0.65 },
      magenta: { exposure: -0.3 },
    },
  },
  // Event: magazine flash, with firm blacks, neutral whites and jewel colors.
  velvet: {
    tone: [0, 75, 114, 192, 254],
    chroma: { neutral: 0.9, muted: 1.25, vivid: 1.2, dark: 1.2 },
    hues: {
      red: { rotation: -4, exposure: -0.2 },
      orange: { rotation: -1, chroma: 0.85, exposure: 0.15 },
      yellow: { rotation: -5, chroma: 0.85, exposure: -0.42 },
      green: { rotation: 1, chroma: 0.85, exposure: -0.68 },
      cyan: { rotation: 8, chroma: 1.05, exposure: -1.1 },
      blue: { rotation: 4, chroma: 1.1, exposure: -1.2 },
      purple: { chroma: 1.1, exposure: -1.15 },
      magenta: { rotation: -4, exposure: -0.85 },
    },
    skin: { rotation: -1.2, chroma: 0.93, exposure: 0.18 },
    blacks: { hue: 280, chroma: 0.014 },
    shadows: { hue: 275, chroma: 0.012 },
    midtones: { hue: 280, chroma: 0.007 },
  },
} satisfies Record<string, Grade>;
