import type { Grade } from "../grading/grade";

/** The free style of each scene. */
export const NATURAL_GRADES = {
  // General: brighter midtones, clean whites, more chroma away from skin hues.
  clear: {
    tone: [0, 77, 139, 196, 255],
    chroma: { muted: 1, vivid: 0.98 },
    hues: {
      yellow: { rotation: -1, chroma: 1.04 },
      green: { chroma: 1.16 },
      cyan: { chroma: 1.22, exposure: -0.08 },
      blue: { chroma: 1.28, exposure: -0.18 },
      purple: { chroma: 1.25 },
      magenta: { chroma: 1.14 },
    },
  },
  // Food: bright and faintly warm, with lively herbs and textured reds.
  fresh: {
    tone: [0, 77, 138, 197, 255],
    chroma: { muted: 0.96, vivid: 1.12 },
    hues: {
      red: { exposure: -0.08 },
      yellow: { rotation: -1, chroma: 1.04 },
      green: { rotation: 2, chroma: 1.12 },
      cyan: { chroma: 1.06 },
    },
    midtones: { hue: 75, chroma: 0.003 },
  },
  // Portrait: open shadows, a gentle S-curve, calmer reds.
  soft: {
    tone: [0, 77, 139, 198, 254],
    chroma: { muted: 1.1, vivid: 0.94 },
    hues: {
      red: { rotation: 1, chroma: 0.97 },
      green: { rotation: 3, chroma: 1.04, exposure: -0.1 },
      cyan: { chroma: 1.08 },
      blue: { chroma: 1.08 },
    },
    highlights: { hue: 50, chroma: 0.003 },
  },
  // Travel: a deeper sky at the same hue, less acid greens, neutral snow.
  horizon: {
    tone: [0, 78, 139, 196, 255],
    chroma: { muted: 0.98, vivid: 1.02 },
    hues: {
      yellow: { rotation: -1, exposure: -0.05 },
      green: { rotation: 4, chroma: 0.98, exposure: -0.2 },
      cyan: { chroma: 1.13, exposure: -0.35 },
      blue: { rotation: 1, chroma: 1.28, exposure: -0.58 },
      purple: { chroma: 1.15, exposure: -0.3 },
      magenta: { chroma: 1.06 },
    },
  },
  // Pet: slight warmth, detail in black and white coats, quieter grass.
  sunny: {
    tone: [0, 79, 138, 195, 253],
    chroma: { muted: 1.1, vivid: 1.05 },
    hues: {
      orange: { chroma: 0.96 },
      yellow: { chroma: 0.94, exposure: -0.06 },
      green: { rotation: 1, chroma: 0.88, exposure: -0.22 },
    },
    midtones: { hue: 75, chroma: 0.006 },
    highlights: { hue: 85, chroma: 0.006 },
  },
  // Night: firm blacks, raised midtones, calmer yellow lamps.
  evening: {
    tone: [0, 81, 138, 192, 253],
    chroma: { muted: 0.98, vivid: 0.98 },
    hues: {
      yellow: { rotation: -2, chroma: 0.92 },
      green: { chroma: 0.97 },
      cyan: { chroma: 1.06 },
      blue: { chroma: 1.2, exposure: -0.1 },
      purple: { chroma: 1.15 },
      magenta: { chroma: 1.08 },
    },
    shadows: { hue: 260, chroma: 0.006 },
    midtones: { hue: 260, chroma: 0.004 },
  },
  // Street: crisp midtones, neutral concrete, unshifted brick and paint.
  daylight: {
    tone: [0, 80, 138, 193, 255],
    chroma: { muted: 0.96, vivid: 1.02 },
    hues: {
      yellow: { rotation: -1, chroma: 0.98 },
      green: { chroma: 1.03 },
      cyan: { chroma: 1.08, exposure: -0.1 },
      blue: { chroma: 1.14, exposure: -0.22 },
      purple: { chroma: 1.1 },
      magenta: { chroma: 1.05 },
    },
  },
  // Event: brighter faces indoors, clean whites, cheerful decorations.
  joy: {
    tone: [0, 78, 139, 198, 255],
    chroma: { muted: 1, vivid: 1.08 },
    hues: {
      red: { chroma: 1.03 },
      yellow: { rotation: -1, chroma: 1.1 },
      green: { chroma: 1.18 },
      cyan: { chroma: 1.2 },
      blue: { chroma: 1.2 },
      purple: { chroma: 1.22 },
      magenta: { chroma: 1.2 },
    },
  },
} satisfies Record<string, Grade>;
