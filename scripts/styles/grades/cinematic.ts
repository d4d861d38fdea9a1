import type { Grade } from "../grading/grade";

/** The second style of each scene. */
export const CINEMATIC_GRADES = {
  // General: teal shadows, warm highlights, a long shoulder, restrained greens.
  cinema: {
    tone: [10, 64, 121, 177, 243],
    chroma: { muted: 0.98, vivid: 0.82 },
    hues: {
      red: { rotation: 5, exposure: -0.15 },
      yellow: { rotation: -6, chroma: 0.75 },
      green: { rotation: 8, chroma: 0.6, exposure: -0.3 },
      cyan: { exposure: -0.25 },
      blue: { rotation: -12, chroma: 0.85, exposure: -0.3 },
      purple: { rotation: -12, chroma: 0.65 },
      magenta: { chroma: 0.7 },
    },
    shadows: { hue: 205, chroma: 0.02 },
    midtones: { hue: 200, chroma: 0.012 },
    highlights: { hue: 75, chroma: 0.014 },
  },
  // Food: low key, with dense browns, golden midtones and no cool shadows.
  candle: {
    tone: [4, 60, 110, 171, 244],
    chroma: { muted: 0.9, vivid: 0.95 },
    hues: {
      red: { exposure: -0.25 },
      yellow: { rotation: -6 },
      green: { rotation: -8, chroma: 0.75, exposure: -0.25 },
      cyan: { chroma: 0.55, exposure: -0.4 },
      blue: { chroma: 0.55, exposure: -0.4 },
      purple: { chroma: 0.6, exposure: -0.3 },
      magenta: { chroma: 0.75, exposure: -0.3 },
    },
    shadows: { hue: 50, chroma: 0.012 },
    midtones: { hue: 70, chroma: 0.022 },
    highlights: { hue: 78, chroma: 0.014 },
  },
  // Portrait: golden highlights, brown shadows, olive greens.
  sunset: {
    tone: [13, 72, 139, 196, 246],
    chroma: { muted: 0.82, vivid: 0.76 },
    hues: {
      yellow: { rotation: -6 },
      green: { rotation: -8, chroma: 0.75, exposure: -0.3 },
      cyan: { chroma: 0.8, exposure: -0.2 },
      blue: { chroma: 0.85, exposure: -0.2 },
    },
    shadows: { hue: 45, chroma: 0.014 },
    midtones: { hue: 65, chroma: 0.024 },
    highlights: { hue: 80, chroma: 0.022 },
  },
  // Travel: ochre land, a muted teal sky, olive leaves, dense midtones.
  sand: {
    tone: [8, 63, 119, 179, 243],
    chroma: { muted: 0.92, vivid: 0.75 },
    hues: {
      red: { rotation: 8 },
      yellow: { rotation: -12, chroma: 0.9 },
      green: { rotation: -10, chroma: 0.65, exposure: -0.2 },
      cyan: { chroma: 0.9, exposure: -0.25 },
      blue: { rotation: -12, chroma: 0.85, exposure: -0.3 },
      purple: { rotation: -12, chroma: 0.7 },
      magenta: { chroma: 0.7 },
    },
    shadows: { hue: 80, chroma: 0.008 },
    midtones: { hue: 85, chroma: 0.018 },
    highlights: { hue: 88, chroma: 0.017 },
  },
  // Pet: dark, cool greens that set off copper and tan fur.
  forest: {
    tone: [7, 63, 117, 179, 245],
    chroma: { muted: 1, vivid: 0.9 },
    hues: {
      orange: { rotation: -3, chroma: 1.1, exposure: 0.08 },
      yellow: { rotation: 6, chroma: 0.7, exposure: -0.4 },
      green: { rotation: 12, chroma: 0.6, exposure: -0.8 },
      cyan: { chroma: 0.65, exposure: -0.5 },
      blue: { chroma: 0.6, exposure: -0.3 },
      purple: { chroma: 0.6 },
      magenta: { chroma: 0.7 },
    },
    shadows: { hue: 170, chroma: 0.016 },
    midtones: { hue: 175, chroma: 0.008 },
  },
  // Night: blue-green shadows under rich red and magenta signs.
  neon: {
    tone: [12, 70, 134, 192, 248],
    chroma: { muted: 1.2, vivid: 1.05 },
    hues: {
      red: { rotation: -8 },
      orange: { rotation: -5, chroma: 0.78 },
      yellow: { chroma: 0.6 },
      green: { rotation: 8, chroma: 0.75 },
      cyan: { chroma: 1.15, exposure: 0.2 },
      blue: { rotation: -6, chroma: 1.1 },
      purple: { rotation: 8, chroma: 1.15 },
      magenta: { chroma: 1.25 },
    },
    shadows: { hue: 215, chroma: 0.02 },
    midtones: { hue: 215, chroma: 0.024 },
    highlights: { hue: 330, chroma: 0.012 },
  },
  // Street: slate-green grays, dim whites, low chroma except red and yellow.
  rain: {
    tone: [11, 62, 113, 168, 241],
    chroma: { muted: 0.72, vivid: 0.95 },
    hues: {
      red: { chroma: 1.05 },
      green: { chroma: 0.55, exposure: -0.2 },
      cyan: { chroma: 0.5 },
      blue: { chroma: 0.5, exposure: -0.2 },
      purple: { chroma: 0.5 },
      magenta: { chroma: 0.6 },
    },
    shadows: { hue: 200, chroma: 0.012 },
    midtones: { hue: 190, chroma: 0.018 },
    highlights: { hue: 185, chroma: 0.013 },
  },
  // Event: gold highlights over plum shadows, with softer blue and magenta lights.
  stage: {
    tone: [14, 64, 124, 184, 245],
    chroma: { muted: 0.95, vivid: 0.8 },
    hues: {
      yellow: { rotation: -8 },
      green: { chroma: 0.75, exposure: -0.2 },
      cyan: { chroma: 0.7 },
      blue: { chroma: 0.7 },
      purple: { chroma: 0.7 },
      magenta: { rotation: 6, chroma: 0.75 },
    },
    shadows: { hue: 330, chroma: 0.02 },
    midtones: { hue: 10, chroma: 0.014 },
    highlights: { hue: 85, chroma: 0.02 },
  },
} satisfies Record<string, Grade>;
