import type { Grade } from "../grading/grade";

/** The second style of each scene. */
export const CINEMATIC_GRADES = {
  // General: teal shadows, warm highlights, a long shoulder, restrained greens.
  cinema: {
    tone: [17, 67, 118, 172, 241],
    chroma: { muted: 1.18, vivid: 0.7 },
    hues: {
      red: { rotation: 3, exposure: -0.05 },
      orange: { chroma: 1.06, exposure: 0.08 },
      yellow: { rotation: -4, chroma: 0.85, exposure: -0.15 },
      green: { rotation: -4, chroma: 0.58, exposure: -0.5 },
      cyan: { chroma: 0.9, exposure: -0.5 },
      blue: { rotation: -5, exposure: -0.6 },
      purple: { rotation: -8, chroma: 0.75, exposure: -0.3 },
      magenta: { chroma: 0.75, exposure: -0.25 },
    },
    shadows: { hue: 212, chroma: 0.019 },
    midtones: { hue: 210, chroma: 0.02 },
    highlights: { hue: 70, chroma: 0.014 },
  },
  // Food: low key, with dense browns, golden midtones and no cool shadows.
  candle: {
    tone: [3, 63, 111, 174, 241],
    chroma: { muted: 0.9, vivid: 1.02 },
    hues: {
      red: { rotation: 1, chroma: 0.95, exposure: -0.08 },
      orange: { rotation: 1, chroma: 1.02, exposure: 0.05 },
      yellow: { rotation: -6, chroma: 1.05 },
      green: { rotation: -5, chroma: 0.8, exposure: -0.25 },
      cyan: { chroma: 0.55, exposure: -0.4 },
      blue: { rotation: 4, chroma: 0.62, exposure: -0.4 },
      purple: { chroma: 0.6, exposure: -0.3 },
      magenta: { chroma: 0.75, exposure: -0.3 },
    },
    shadows: { hue: 55, chroma: 0.012 },
    midtones: { hue: 70, chroma: 0.027 },
    highlights: { hue: 74, chroma: 0.02 },
  },
  // Portrait: golden highlights, brown shadows, olive greens.
  sunset: {
    tone: [15, 77, 148, 203, 246],
    chroma: { muted: 1.02, vivid: 0.68 },
    hues: {
      orange: { rotation: -1, chroma: 1.03 },
      yellow: { rotation: -6 },
      green: { rotation: -6, chroma: 0.72, exposure: -0.45 },
      cyan: { chroma: 0.65, exposure: -0.35 },
      blue: { rotation: -3, chroma: 0.68, exposure: -0.3 },
      purple: { rotation: 6, chroma: 0.7, exposure: -0.15 },
      magenta: { rotation: 6, chroma: 0.8 },
    },
    shadows: { hue: 52, chroma: 0.014 },
    midtones: { hue: 64, chroma: 0.029 },
    highlights: { hue: 76, chroma: 0.029 },
  },
  // Travel: ochre land, a muted teal sky, olive leaves, dense midtones.
  sand: {
    tone: [2, 61, 115, 177, 241],
    chroma: { muted: 0.92, vivid: 0.52 },
    hues: {
      red: { rotation: 3, chroma: 1.05 },
      orange: { rotation: 1, chroma: 1.18, exposure: 0.08 },
      yellow: { rotation: -8, chroma: 1.15, exposure: 0.05 },
      green: { rotation: -11, chroma: 0.8, exposure: -0.2 },
      cyan: { rotation: -4, chroma: 1.15, exposure: 0.05 },
      blue: { rotation: -13, chroma: 1.22, exposure: 0.05 },
      purple: { rotation: -10, chroma: 0.9 },
      magenta: { chroma: 0.85 },
    },
    shadows: { hue: 80, chroma: 0.011 },
    midtones: { hue: 80, chroma: 0.027 },
    highlights: { hue: 76, chroma: 0.019 },
  },
  // Pet: dark, cool greens that set off copper and tan fur.
  forest: {
    tone: [3, 63, 115, 185, 248],
    chroma: { muted: 1.02, vivid: 0.85 },
    hues: {
      red: { rotation: 2, chroma: 0.85, exposure: -0.1 },
      orange: { chroma: 1.05, exposure: 0.12 },
      yellow: { rotation: 3, chroma: 0.7, exposure: -0.35 },
      green: { rotation: 11, chroma: 0.6, exposure: -1.05 },
      cyan: { chroma: 0.62, exposure: -0.85 },
      blue: { chroma: 0.6, exposure: -0.55 },
      purple: { chroma: 0.6 },
      magenta: { chroma: 0.7 },
    },
    shadows: { hue: 175, chroma: 0.014 },
    midtones: { hue: 172, chroma: 0.014 },
  },
  // Night: blue-green shadows under rich red and magenta signs.
  neon: {
    tone: [20, 76, 151, 207, 253],
    chroma: { muted: 1.08, vivid: 0.92 },
    hues: {
      red: { chroma: 0.95, exposure: -0.1 },
      orange: { rotation: -1, chroma: 0.95, exposure: -0.05 },
      yellow: { rotation: -3, chroma: 0.82, exposure: -0.25 },
      green: { rotation: 1, chroma: 0.9, exposure: -0.5 },
      cyan: { chroma: 1.3, exposure: -0.1 },
      blue: { rotation: -5, chroma: 1.44, exposure: -0.1 },
      purple: { rotation: 4, chroma: 1.45, exposure: -0.05 },
      magenta: { chroma: 1.35 },
    },
    shadows: { hue: 218, chroma: 0.018 },
    midtones: { hue: 218, chroma: 0.029 },
    highlights: { hue: 235, chroma: 0.009 },
  },
  // Street: slate-green grays, dim whites, low chroma except red and yellow.
  rain: {
    tone: [13, 66, 111, 169, 241],
    chroma: { muted: 0.76, vivid: 0.95 },
    hues: {
      red: { chroma: 1.12 },
      orange: { chroma: 1.02 },
      yellow: { chroma: 0.9 },
      green: { rotation: -3, chroma: 0.55, exposure: -0.2 },
      cyan: { chroma: 0.5 },
      blue: { rotation: 2, chroma: 0.5, exposure: -0.15 },
      purple: { chroma: 0.5 },
      magenta: { chroma: 0.6 },
    },
    shadows: { hue: 205, chroma: 0.013 },
    midtones: { hue: 200, chroma: 0.02 },
    highlights: { hue: 195, chroma: 0.017 },
  },
  // Event: gold highlights over plum shadows, with softer blue and magenta lights.
  stage: {
    tone: [22, 72, 138, 199, 245],
    chroma: { muted: 1.08, vivid: 0.6 },
    hues: {
      red: { exposure: -0.2 },
      orange: { chroma: 0.99 },
      yellow: { rotation: -6, chroma: 0.93, exposure: -0.1 },
      green: { rotation: -4, chroma: 0.7, exposure: -0.7 },
      cyan: { chroma: 0.65, exposure: -0.7 },
      blue: { rotation: -2, chroma: 0.72, exposure: -0.65 },
      purple: { rotation: 4, chroma: 0.8, exposure: -0.6 },
      magenta: { rotation: 6, chroma: 0.85, exposure: -0.45 },
    },
    shadows: { hue: 328, chroma: 0.021 },
    midtones: { hue: 30, chroma: 0.02 },
    highlights: { hue: 73, chroma: 0.029 },
  },
} satisfies Record<string, Grade>;
