import type { SceneId } from "./scenes";

/** The shader uniforms of a style. Its colour grade is in its LUT. */
export interface StyleUniforms {
  /** Strength of the S-curve applied before the LUT, from -1 to 1. */
  contrast: number;
  /** From 0 to 1, where 1 is a peak standard deviation of 0.02 in OKLab L. */
  grain: number;
  /** From 0 to 1, where 1 is a loss of 0.7 stops in the corners. */
  vignette: number;
}

interface StyleTableRow extends StyleUniforms {
  sceneId: SceneId;
  /** 1 is natural, 2 is cinematic and 3 is editorial. */
  order: 1 | 2 | 3;
}

// prettier-ignore
const STYLE_TABLE = {
  clear: { sceneId: "general", order: 1, contrast: 0.34, grain: 0, vignette: 0 },
  cinema: { sceneId: "general", order: 2, contrast: 0.42, grain: 0.5, vignette: 0.3 },
  paper: { sceneId: "general", order: 3, contrast: 0.15, grain: 0.2, vignette: 0 },
  fresh: { sceneId: "food", order: 1, contrast: 0.3, grain: 0, vignette: 0 },
  candle: { sceneId: "food", order: 2, contrast: 0.22, grain: 0.2, vignette: 0.7 },
  linen: { sceneId: "food", order: 3, contrast: 0.2, grain: 0, vignette: 0 },
  soft: { sceneId: "portrait", order: 1, contrast: 0.18, grain: 0, vignette: 0 },
  sunset: { sceneId: "portrait", order: 2, contrast: 0.35, grain: 0.2, vignette: 0.3 },
  silver: { sceneId: "portrait", order: 3, contrast: 0.3, grain: 0.2, vignette: 0.3 },
  horizon: { sceneId: "travel", order: 1, contrast: 0.36, grain: 0, vignette: 0 },
  sand: { sceneId: "travel", order: 2, contrast: 0.15, grain: 0.5, vignette: 0.3 },
  postcard: { sceneId: "travel", order: 3, contrast: 0.35, grain: 0.5, vignette: 0 },
  sunny: { sceneId: "pet", order: 1, contrast: 0.25, grain: 0, vignette: 0 },
  forest: { sceneId: "pet", order: 2, contrast: 0.2, grain: 0.2, vignette: 0.7 },
  wool: { sceneId: "pet", order: 3, contrast: 0, grain: 0.2, vignette: 0 },
  evening: { sceneId: "night", order: 1, contrast: 0.42, grain: 0, vignette: 0 },
  neon: { sceneId: "night", order: 2, contrast: 0.5, grain: 0.2, vignette: 0.3 },
  moon: { sceneId: "night", order: 3, contrast: 0.25, grain: 0.2, vignette: 0.7 },
  daylight: { sceneId: "street", order: 1, contrast: 0.45, grain: 0, vignette: 0 },
  rain: { sceneId: "street", order: 2, contrast: 0.32, grain: 0.5, vignette: 0.7 },
  ink: { sceneId: "street", order: 3, contrast: 0.66, grain: 0.9, vignette: 0.3 },
  joy: { sceneId: "event", order: 1, contrast: 0.26, grain: 0, vignette: 0 },
  stage: { sceneId: "event", order: 2, contrast: 0.52, grain: 0.5, vignette: 0.7 },
  velvet: { sceneId: "event", order: 3, contrast: 0.36, grain: 0.2, vignette: 0.6 },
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
