import type { SceneId } from "../catalog/scenes";
import type { CorrectionTargets } from "../catalog/styles";

// prettier-ignore
export const SCENE_TARGETS: Record<SceneId, CorrectionTargets> = {
  general: { minimumLuma: 0.42, maximumStops: 2.2, castRemoval: 0.8, hazeRemoval: 0.7, maximumShadowStops: 1 },
  food: { minimumLuma: 0.47, maximumStops: 2.2, castRemoval: 0.85, hazeRemoval: 0.7, maximumShadowStops: 0.6 },
  portrait: { minimumLuma: 0.38, maximumStops: 2, castRemoval: 0.7, hazeRemoval: 0.6, maximumShadowStops: 1 },
  travel: { minimumLuma: 0.43, maximumStops: 2, castRemoval: 0.3, hazeRemoval: 0.85, maximumShadowStops: 1.3 },
  pet: { minimumLuma: 0.43, maximumStops: 2.2, castRemoval: 0.7, hazeRemoval: 0.7, maximumShadowStops: 1 },
  night: { minimumLuma: 0.19, maximumStops: 1.2, castRemoval: 0.3, hazeRemoval: 0.8, maximumShadowStops: 0 },
  street: { minimumLuma: 0.43, maximumStops: 2, castRemoval: 0.8, hazeRemoval: 0.85, maximumShadowStops: 1.1 },
  event: { minimumLuma: 0.33, maximumStops: 2, castRemoval: 0.6, hazeRemoval: 0.7, maximumShadowStops: 0.6 },
};
