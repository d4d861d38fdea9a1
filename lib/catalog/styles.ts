import type { SceneId } from "./scenes";

/** What the automatic correction aims for. `SCENE_TARGETS` has each scene's values. */
export interface CorrectionTargets {
  /** An image with a lower mean luma is brightened toward this sRGB value. */
  minimumLuma: number;
  /** The limit of that brightening. */
  maximumStops: number;
  /** How far that brightening may continue once the highlights are bright. */
  headroomStops: number;
  /** The fraction of a color cast to remove. */
  castRemoval: number;
  /** The fraction of haze to remove. */
  hazeRemoval: number;
  maximumShadowStops: number;
}

export interface Glow {
  /** From 0 to 1: the opacity of the glow beside a large lamp. */
  strength: number;
  /** sRGB channels from 0 to 1. */
  tint: [red: number, green: number, blue: number];
}

/** The shader uniforms of a style. Its color grade is in its LUT. */
export interface StyleUniforms {
  /** Strength of the S-curve applied before the LUT, from -1 to 1. */
  contrast: number;
  /** The fraction by which local contrast grows in mid-tones, from -0.5 to 0.8. */
  clarity: number;
  /** From 0 to 1, where 1 is a peak standard deviation of 0.02 in OKLab L. */
  grain: number;
  /** From 0 to 1, where 1 is a loss of 0.7 stops in the corners. */
  vignette: number;
  /** Spreads highlights into dark surroundings, after the LUT. */
  glow?: Glow;
}

interface StyleTableRow extends StyleUniforms {
  sceneId: SceneId;
  /** 1 is natural, 2 is cinematic and 3 is editorial. */
  order: 1 | 2 | 3;
  /** Overrides the targets of the scene. */
  correction?: Partial<CorrectionTargets>;
}

// prettier-ignore
const STYLE_TABLE = {
  clear: { sceneId: "general", order: 1, contrast: 0.24, clarity: 0.35, grain: 0, vignette: 0, correction: { minimumLuma: 0.5, maximumShadowStops: 1.1 } },
  cinema: { sceneId: "general", order: 2, contrast: 0.4, clarity: 0.35, grain: 0.5, vignette: 0.43, glow: { strength: 0.22, tint: [1, 0.25, 0.15] } },
  paper: { sceneId: "general", order: 3, contrast: 0.22, clarity: 0.12, grain: 0.2, vignette: 0 },
  fresh: { sceneId: "food", order: 1, contrast: 0.32, clarity: 0.45, grain: 0, vignette: 0, correction: { minimumLuma: 0.58, castRemoval: 0.95 } },
  candle: { sceneId: "food", order: 2, contrast: 0.52, clarity: 0.78, grain: 0.2, vignette: 1, glow: { strength: 0.33, tint: [1, 0.62, 0.25] }, correction: { minimumLuma: 0.35, castRemoval: 0.4, maximumShadowStops: 0 } },
  linen: { sceneId: "food", order: 3, contrast: 0.1, clarity: 0.3, grain: 0, vignette: 0, correction: { minimumLuma: 0.6, maximumShadowStops: 1.1 } },
  soft: { sceneId: "portrait", order: 1, contrast: 0.24, clarity: 0, grain: 0, vignette: 0, glow: { strength: 0.05, tint: [1, 0.95, 0.9] }, correction: { minimumLuma: 0.49, headroomStops: 0.45, maximumShadowStops: 0.9 } },
  sunset: { sceneId: "portrait", order: 2, contrast: 0.44, clarity: 0.12, grain: 0.2, vignette: 0.5, glow: { strength: 0.32, tint: [1, 0.68, 0.28] }, correction: { minimumLuma: 0.48, castRemoval: 0.5, maximumShadowStops: 0.1 } },
  silver: { sceneId: "portrait", order: 3, contrast: 0.42, clarity: 0.45, grain: 0.2, vignette: 0.43, correction: { minimumLuma: 0.46 } },
  horizon: { sceneId: "travel", order: 1, contrast: 0.32, clarity: 0.48, grain: 0, vignette: 0, correction: { minimumLuma: 0.55, headroomStops: 0.4, maximumShadowStops: 0.9 } },
  sand: { sceneId: "travel", order: 2, contrast: 0.42, clarity: 0.38, grain: 0.5, vignette: 0.25, correction: { minimumLuma: 0.55, maximumShadowStops: 0 } },
  postcard: { sceneId: "travel", order: 3, contrast: 0.25, clarity: 0.15, grain: 0.5, vignette: 0, correction: { minimumLuma: 0.52 } },
  sunny: { sceneId: "pet", order: 1, contrast: 0.28, clarity: 0.34, grain: 0, vignette: 0, correction: { minimumLuma: 0.6, castRemoval: 0.45, maximumShadowStops: 0.5 } },
  forest: { sceneId: "pet", order: 2, contrast: 0.44, clarity: 0.55, grain: 0.2, vignette: 1, correction: { minimumLuma: 0.46, maximumShadowStops: 0.4 } },
  wool: { sceneId: "pet", order: 3, contrast: 0, clarity: -0.05, grain: 0.2, vignette: 0, glow: { strength: 0.1, tint: [1, 0.95, 0.9] }, correction: { minimumLuma: 0.48, maximumShadowStops: 0.8 } },
  evening: { sceneId: "night", order: 1, contrast: 0.4, clarity: 0.4, grain: 0, vignette: 0, glow: { strength: 0.03, tint: [1, 0.95, 0.9] }, correction: { minimumLuma: 0.32, headroomStops: 0.35, maximumShadowStops: 0.4 } },
  neon: { sceneId: "night", order: 2, contrast: 0.42, clarity: 0.4, grain: 0.2, vignette: 0.43, glow: { strength: 0.5, tint: [1, 0.18, 0.35] }, correction: { minimumLuma: 0.3, headroomStops: 0.3, castRemoval: 1, maximumShadowStops: 0.56 } },
  moon: { sceneId: "night", order: 3, contrast: 0.28, clarity: 0.45, grain: 0.2, vignette: 0.86, glow: { strength: 0.3, tint: [0.45, 0.68, 1] }, correction: { minimumLuma: 0.31, castRemoval: 1, maximumShadowStops: 0.4 } },
  daylight: { sceneId: "street", order: 1, contrast: 0.42, clarity: 0.45, grain: 0, vignette: 0, correction: { minimumLuma: 0.46 } },
  rain: { sceneId: "street", order: 2, contrast: 0.45, clarity: 0.45, grain: 0.5, vignette: 0.86, correction: { minimumLuma: 0.51, maximumShadowStops: 1.7 } },
  ink: { sceneId: "street", order: 3, contrast: 0.76, clarity: 0.6, grain: 0.9, vignette: 0.43, correction: { maximumShadowStops: 0.4 } },
  joy: { sceneId: "event", order: 1, contrast: 0.34, clarity: 0.22, grain: 0, vignette: 0, correction: { minimumLuma: 0.44, maximumShadowStops: 0.65 } },
  stage: { sceneId: "event", order: 2, contrast: 0.45, clarity: 0.2, grain: 0.5, vignette: 0.86, glow: { strength: 0.32, tint: [1, 0.65, 0.3] }, correction: { maximumShadowStops: 0.6 } },
  velvet: { sceneId: "event", order: 3, contrast: 0.66, clarity: 0.42, grain: 0.2, vignette: 1, correction: { minimumLuma: 0.26, castRemoval: 1, hazeRemoval: 1, maximumShadowStops: 0 } },
} satisfies Record<string, StyleTableRow>;

export type StyleId = keyof typeof STYLE_TABLE;

export interface Style extends StyleTableRow {
  id: StyleId;
  labelKey: `styles.${StyleId}`;
  isFree: boolean;
}

export const STYLE_IDS = Object.keys(STYLE_TABLE) as StyleId[];

export const STYLES: Style[] = STYLE_IDS.map((id) => ({
  ...STYLE_TABLE[id],
  id,
  labelKey: `styles.${id}`,
  isFree: STYLE_TABLE[id].order === 1,
}));

export function getStyle(styleId: StyleId): Style {
  return STYLES[STYLE_IDS.indexOf(styleId)];
}

/** Returns the three styles of `sceneId`, sorted by `order`. */
export function getSceneStyles(sceneId: SceneId): Style[] {
  return STYLES.filter((style) => style.sceneId === sceneId);
}

export function getFreeStyle(sceneId: SceneId): Style {
  return getSceneStyles(sceneId)[0];
}
