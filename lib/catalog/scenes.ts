export const SCENE_IDS = [
  "general",
  "food",
  "portrait",
  "travel",
  "pet",
  "night",
  "street",
  "event",
] as const;

export type SceneId = (typeof SCENE_IDS)[number];

interface Scene {
  id: SceneId;
  labelKey: `scenes.${SceneId}`;
  /** Indices of the model outputs whose probabilities sum to this scene's. */
  classIndices: number[];
}

export const DEFAULT_SCENE_ID: SceneId = "general";

export const SCENES: Scene[] = SCENE_IDS.map((id, index) => ({
  id,
  labelKey: `scenes.${id}`,
  classIndices: [index],
}));

export function getScene(sceneId: SceneId): Scene {
  return SCENES[SCENE_IDS.indexOf(sceneId)];
}
