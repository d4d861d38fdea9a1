import type { SceneId } from "./scenes";

/** What the automatic correction aims for. `SCENE_TARGETS` has each scene's values. */
export interface CorrectionTargets {
  /** An image with a lower mean luma is brightened toward this sRGB value. */
  minimumLuma: number;
  /** The limit of that brightening. */
  maximumStops: number;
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
  clear: { sceneId: "general", order: 1, contrast: 0.34, clarity: 0.25, grain: 0, vignette: 0 },
  cinema: { sceneId: "general", order: 2, contrast: 0.42, clarity: 0.2, grain: 0.5, vignette: 0.3, glow: { strength: 0.3, tint: [1, 0.25, 0.15] } },
  paper: { sceneId: "general", order: 3, contrast: 0.15, clarity: 0, grain: 0.2, vignette: 0 },
  fresh: { sceneId: "food", order: 1, contrast: 0.3, clarity: 0.4, grain: 0, vignette: 0 },
  candle: { sceneId: "food", order: 2, contrast: 0.22, clarity: 0.3, grain: 0.2, vignette: 0.7, glow: { strength: 0.3, tint: [1, 0.65, 0.3] }, correction: { castRemoval: 0.6 } },
  linen: { sceneId: "food", order: 3, contrast: 0.2, clarity: 0.25, grain: 0, vignette: 0 },
  soft: { sceneId: "portrait", order: 1, contrast: 0.18, clarity: -0.1, grain: 0, vignette: 0, glow: { strength: 0.12, tint: [1, 0.95, 0.9] } },
  sunset: { sceneId: "portrait", order: 2, contrast: 0.35, clarity: 0, grain: 0.2, vignette: 0.3, glow: { strength: 0.3, tint: [1, 0.65, 0.3] }, correction: { castRemoval: 0.4 } },
  silver: { sceneId: "portrait", order: 3, contrast: 0.3, clarity: 0.15, grain: 0.2, vignette: 0.3 },
  horizon: { sceneId: "travel", order: 1, contrast: 0.36, clarity: 0.4, grain: 0, vignette: 0 },
  sand: { sceneId: "travel", order: 2, contrast: 0.15, clarity: 0.25, grain: 0.5, vignette: 0.3 },
  postcard: { sceneId: "travel", order: 3, contrast: 0.35, clarity: 0.15, grain: 0.5, vignette: 0 },
  sunny: { sceneId: "pet", order: 1, contrast: 0.25, clarity: 0.35, grain: 0, vignette: 0 },
  forest: { sceneId: "pet", order: 2, contrast: 0.2, clarity: 0.3, grain: 0.2, vignette: 0.7 },
  wool: { sceneId: "pet", order: 3, contrast: 0, clarity: -0.1, grain: 0.2, vignette: 0, glow: { strength: 0.15, tint: [1, 0.95, 0.9] } },
  evening: { sceneId: "night", order: 1, contrast: 0.42, clarity: 0.2, grain: 0, vignette: 0, glow: { strength: 0.2, tint: [1, 0.95, 0.9] } },
  neon: { sceneId: "night", order: 2, contrast: 0.5, clarity: 0.25, grain: 0.2, vignette: 0.3, glow: { strength: 0.5, tint: [1, 0.25, 0.15] }, correction: { castRemoval: 1 } },
  moon: { sceneId: "night", order: 3, contrast: 0.25, clarity: 0.2, grain: 0.2, vignette: 0.7, glow: { strength: 0.35, tint: [0.55, 0.75, 1] }, correction: { castRemoval: 1 } },
  daylight: { sceneId: "street", order: 1, contrast: 0.45, clarity: 0.35, grain: 0, vignette: 0 },
  rain: { sceneId: "street", order: 2, contrast: 0.32, clarity: 0.3, grain: 0.5, vignette: 0.7 },
  ink: { sceneId: "street", order: 3, contrast: 0.66, clarity: 0.45, grain: 0.9, vignette: 0.3 },
  joy: { sceneId: "event", order: 1, contrast: 0.26, clarity: 0.1, grain: 0, vignette: 0 },
  stage: { sceneId: "event", order: 2, contrast: 0.52, clarity: 0.1, grain: 0.5, vignette: 0.7, glow: { strength: 0.35, tint: [1, 0.65, 0.3] } },
  velvet: { sceneId: "event", order: 3, contrast: 0.36, clarity: 0.15, grain: 0.2, vignette: 0.6 },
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
