import type { Grade } from "../grading/grade";

/** The free style of each scene. */
export const NATURAL_GRADES = {
  // General: brighter midtones, clean whites, more chroma in muted colors only.
  clear: {
    tone: [0, 74, 138, 195, 255],
    chroma: { muted: 1.25, vivid: 1 },
    hues: { orange: { chroma: 0.88 } },
  },
  // Food: bright and faintly warm, with lively herbs and textured reds.
  fresh: {
    tone: [0, 74, 139, 198, 255],
    chroma: { muted: 1.05, vivid: 1.25 },
    hues: {
      red: { exposure: -0.12 },
      orange: { chroma: 0.9 },
      green: { rotation: 4, chroma: 1.15 },
    },
    midtones: { hue: 75, chroma: 0.003 },
  },
  // Portrait: open shadows, low contrast across faces, calmer reds.
  soft: {
    tone: [1, 75, 138, 196, 253],
    chroma: { muted: 1.15, vivid: 1 },
    hues: { red: { rotation: 2, chroma: 0.88 }, orange: { chroma: 0.94 } },
    highlights: { hue: 65, chroma: 0.003 },
  },
  // Travel: a deeper sky at the same hue, less acid greens, neutral snow.
  horizon: {
    tone: [0, 74, 136, 193, 255],
    chroma: { muted: 1.25, vivid: 1.05 },
    hues: {
      orange: { chroma: 0.87 },
      yellow: { chroma: 0.85 },
      green: { rotation: 4, chroma: 0.82, exposure: -0.12 },
      cyan: { exposure: -0.2 },
      blue: { chroma: 1.05, exposure: -0.35 },
    },
  },
  // Pet: slight warmth, detail in black and white coats, quieter grass.
  sunny: {
    tone: [0, 77, 138, 193, 253],
    chroma: { muted: 1.05, vivid: 1.05 },
    hues: { green: { rotation: -3, chroma: 0.82, exposure: -0.18 } },
    midtones: { hue: 75, chroma: 0.006 },
    highlights: { hue: 85, chroma: 0.006 },
  },
  // Night: firm blacks, raised midtones, calmer yellow lamps.
  evening: {
    tone: [0, 78, 138, 190, 253],
    chroma: { muted: 1.08, vivid: 1 },
    hues: {
      orange: { chroma: 0.88 },
      yellow: { rotation: -3, chroma: 0.8 },
      blue: { chroma: 1.12 },
    },
    shadows: { hue: 260, chroma: 0.005 },
  },
  // Street: crisp midtones, neutral concrete, unshifted brick and paint.
  daylight: {
    tone: [0, 79, 137, 194, 255],
    chroma: { muted: 1.1, vivid: 1.08 },
    hues: { orange: { chroma: 0.9 }, blue: { exposure: -0.1 } },
  },
  // Event: brighter faces indoors, clean whites, cheerful decorations.
  joy: {
    tone: [0, 76, 139, 199, 255],
    chroma: { muted: 1.2, vivid: 1.18 },
    hues: { red: { chroma: 0.94 }, orange: { chroma: 0.86 } },
  },
} satisfies Record<string, Grade>;
