import type { Grade } from "../grading/grade";

/** The free style of each scene. */
export const NATURAL_GRADES = {
  // General: brighter midtones, clean whites, more chroma in muted colors.
  clear: {
    tone: [0, 72, 138, 195, 255],
    chroma: { neutral: 1.1, muted: 1.45, vivid: 1.15, dark: 0.7, light: 1.12 },
    hues: {
      red: { chroma: 0.95 },
      orange: { chroma: 0.85, exposure: -0.08 },
      yellow: { rotation: -1, chroma: 0.86, exposure: -0.12 },
      green: { rotation: 5, chroma: 0.85, exposure: -0.2 },
      cyan: { exposure: -0.1 },
      blue: { rotation: -1, exposure: -0.2 },
      purple: { chroma: 0.95 },
      magenta: { exposure: 0.05 },
    },
    skin: { chroma: 1.02 },
  },
  // Food: white plates, golden crusts, lively herbs and textured reds.
  fresh: {
    tone: [0, 74, 138, 195, 254],
    chroma: { neutral: 0.95, muted: 1.37, vivid: 1.12, dark: 0.8, light: 1.03 },
    hues: {
      red: { rotation: 2, chroma: 0.86, exposure: -0.15 },
      orange: { chroma: 1.12, exposure: -0.12 },
      yellow: { rotation: -4, chroma: 1.06, exposure: -0.08 },
      green: { chroma: 0.92, exposure: 0.02 },
      cyan: { chroma: 0.78 },
      blue: { chroma: 0.72, exposure: 0.1 },
      purple: { chroma: 0.72 },
      magenta: { chroma: 0.8 },
    },
    skin: { chroma: 0.99 },
  },
  // Portrait: gentle contrast, calmer reds and a deeper background.
  soft: {
    tone: [0, 73, 134, 186, 252],
    chroma: { neutral: 1.1, muted: 1.25, vivid: 1.15, dark: 0.9, light: 1.12 },
    hues: {
      red: { rotation: 2, chroma: 0.85, exposure: -0.06 },
      orange: { chroma: 0.86, exposure: -0.02 },
      yellow: { rotation: -4, chroma: 0.93, exposure: -0.05 },
      green: { rotation: 1, chroma: 0.92, exposure: -0.3 },
      blue: { chroma: 0.9, exposure: -0.2 },
      purple: { chroma: 0.88 },
      magenta: { chroma: 0.9 },
    },
    skin: { rotation: -0.3, chroma: 0.94, exposure: 0.14 },
    shadows: { hue: 45, chroma: 0.004 },
    midtones: { hue: 55, chroma: 0.004 },
    highlights: { hue: 55, chroma: 0.004 },
  },
  // Travel: deeper sky and water, held highlights, less acid greens.
  horizon: {
    tone: [0, 73, 135, 185, 251],
    chroma: { neutral: 1.25, muted: 1.52, vivid: 0.95, dark: 0.9, light: 1.12 },
    hues: {
      red: { chroma: 0.85 },
      orange: { chroma: 0.92, exposure: 0.05 },
      yellow: { rotation: -4.5, chroma: 0.8, exposure: -0.08 },
      green: { chroma: 0.78, exposure: -0.16 },
      cyan: { rotation: 2, chroma: 1.05, exposure: -0.28 },
      blue: { rotation: -3, chroma: 1.17, exposure: -0.4 },
      purple: { rotation: -3, chroma: 1.06, exposure: -0.3 },
      magenta: { chroma: 0.92 },
    },
    skin: { rotation: -0.8, chroma: 0.99, exposure: 0.08 },
    midtones: { hue: 230, chroma: 0.003 },
    highlights: { hue: 255, chroma: 0.005 },
  },
  // Pet: slight warmth, detail in black and white coats, quieter grass.
  sunny: {
    tone: [0, 73, 132, 186, 251],
    chroma: { neutral: 0.8, muted: 1.3, vivid: 1.12, dark: 0.6, light: 1.15 },
    hues: {
      red: { rotation: 2, chroma: 0.8 },
      orange: { chroma: 0.9, exposure: 0.05 },
      yellow: { rotation: -2, chroma: 0.92, exposure: -0.05 },
      green: { rotation: 4, chroma: 0.78, exposure: -0.33 },
      blue: { exposure: -0.1 },
      purple: { chroma: 0.88 },
      magenta: { chroma: 0.8 },
    },
    skin: { chroma: 0.93, exposure: 0.08 },
    shadows: { hue: 80, chroma: 0.004 },
    midtones: { hue: 76, chroma: 0.013 },
    highlights: { hue: 78, chroma: 0.012 },
    whites: { hue: 80, chroma: 0.002 },
  },
  // Night: firm blacks, cool shadows, raised midtones, calmer yellow lamps.
  evening: {
    tone: [0, 77, 137, 186, 253],
    chroma: { neutral: 1, muted: 1.25, vivid: 1.12, dark: 0.9, light: 1.1 },
    hues: {
      red: { chroma: 0.95, exposure: -0.05 },
      orange: { rotation: -2, chroma: 0.9, exposure: -0.05 },
      yellow: { rotation: -5, chroma: 0.9, exposure: -0.08 },
      green: { rotation: 1, chroma: 0.92, exposure: -0.05 },
      cyan: { exposure: -0.1 },
      blue: { exposure: -0.2 },
      purple: { exposure: -0.15 },
    },
    skin: { rotation: -0.5, chroma: 0.98 },
    blacks: { hue: 260, chroma: 0.008 },
    shadows: { hue: 260, chroma: 0.009 },
    midtones: { hue: 258, chroma: 0.008 },
  },
  // Street: crisp midtones, neutral concrete, unshifted brick and paint.
  daylight: {
    tone: [0, 77, 132, 190, 254],
    chroma: { neutral: 0.9, muted: 1.38, vivid: 1.08, dark: 0.45, light: 1.3 },
    hues: {
      red: { chroma: 0.95, exposure: -0.08 },
      orange: { chroma: 0.88 },
      yellow: { rotation: -5, chroma: 0.84 },
      green: { rotation: 2, chroma: 0.81, exposure: -0.15 },
      cyan: { rotation: 3, chroma: 0.84, exposure: -0.2 },
      blue: { rotation: -1, chroma: 0.95, exposure: -0.35 },
      purple: { chroma: 0.85, exposure: -0.15 },
      magenta: { chroma: 0.9 },
    },
    skin: { rotation: -0.8, chroma: 0.95 },
    shadows: { hue: 250, chroma: 0.003 },
    midtones: { hue: 245, chroma: 0.006 },
    highlights: { hue: 270, chroma: 0.002 },
  },
  // Event: brighter faces indoors, clean whites, cheerful decorations.
  joy: {
    tone: [0, 75, 138, 193, 254],
    chroma: { neutral: 0.9, muted: 1.36, vivid: 1.05, dark: 0.75, light: 1.1 },
    hues: {
      red: { rotation: 1, chroma: 0.85 },
      orange: { chroma: 0.84 },
      yellow: { rotation: -2, chroma: 0.95, exposure: 0.05 },
      green: { chroma: 0.98, exposure: 0.08 },
      cyan: { chroma: 0.95, exposure: -0.12 },
      blue: { rotation: -2, chroma: 0.88, exposure: -0.22 },
      purple: { rotation: -3, chroma: 0.85, exposure: -0.2 },
      magenta: { chroma: 0.88, exposure: -0.08 },
    },
    skin: { chroma: 0.97 },
    midtones: { hue: 30, chroma: 0.005 },
  },
} satisfies Record<string, Grade>;
