import type { SceneId } from "../catalog/scenes";
import type { CorrectionTargets } from "../catalog/styles";

// prettier-ignore
export const SCENE_TARGETS: Record<SceneId, CorrectionTargets> = {
  general: { minimumLuma: 0.44, maximumStops: 2.5, headroomStops: 0.48, castRemoval: 0.9, hazeRemoval: 0.85, maximumShadowStops: 1.3 },
  food: { minimumLuma: 0.5, maximumStops: 2.5, headroomStops: 0.48, castRemoval: 1, hazeRemoval: 0.85, maximumShadowStops: 0.7 },
  portrait: { minimumLuma: 0.4, maximumStops: 2.2, headroomStops: 0.48, castRemoval: 0.85, hazeRemoval: 0.85, maximumShadowStops: 1.2 },
  travel: { minimumLuma: 0.45, maximumStops: 2.2, headroomStops: 0.48, castRemoval: 0.35, hazeRemoval: 0.95, maximumShadowStops: 1.4 },
  pet: { minimumLuma: 0.45, maximumStops: 2.5, headroomStops: 0.48, castRemoval: 0.9, hazeRemoval: 0.85, maximumShadowStops: 1.1 },
  night: { minimumLuma: 0.21, maximumStops: 1.5, headroomStops: 0.48, castRemoval: 0.3, hazeRemoval: 0.85, maximumShadowStops: 0 },
  street: { minimumLuma: 0.45, maximumStops: 2.3, headroomStops: 0.48, castRemoval: 0.9, hazeRemoval: 0.95, maximumShadowStops: 1.2 },
  event: { minimumLuma: 0.34, maximumStops: 2.4, headroomStops: 0.48, castRemoval: 0.85, hazeRemoval: 0.9, maximumShadowStops: 1.1 },
};
