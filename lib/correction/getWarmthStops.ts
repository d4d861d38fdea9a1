import type { SceneId } from "../catalog/scenes";
import type { ImageStatistics } from "./imageStatistics";
import { clampValue, computeSmoothstep, mixValues } from "./interpolation";

/** Above the warmth of skin. In Night and Event, such a `sharedWarmthStops` is taken as the cast. */
const LAMP_STOPS_RANGE = [1.15, 1.6] as const;
/** A small warmth is often an object's own color, such as skin, so a cast fades in over this range. */
const CAST_STOPS_RANGE = [0.05, 0.4] as const;
const PORTRAIT_CAST_STOPS_RANGE = [0.25, 0.75] as const;

/** Skin and baked food reach this warmth in neutral light. */
const MAXIMUM_OBJECT_STOPS = 1.45;
// The limit of the removed cast is linear in the cast, and steeper above `MAXIMUM_OBJECT_STOPS`.
const LIMIT_INTERCEPT_STOPS = 0.6;
const LIMIT_SLOPE = 0.35;
const LIMIT_EXTRA_SLOPE = 0.55;

const MINIMUM_CAST_STOPS = -0.7;
const MAXIMUM_CAST_STOPS = 1.75;

function estimateCastStops(
  { sharedWarmthStops, warmthStops }: ImageStatistics,
  sceneId: SceneId,
): number {
  "worklet";
  const lampWeight =
    sceneId === "night" || sceneId === "event"
      ? computeSmoothstep(LAMP_STOPS_RANGE, sharedWarmthStops)
      : 0;
  const stops = mixValues(warmthStops, sharedWarmthStops, lampWeight);
  const range =
    sceneId === "portrait" ? PORTRAIT_CAST_STOPS_RANGE : CAST_STOPS_RANGE;
  return stops * computeSmoothstep(range, Math.abs(stops));
}

/** Returns the color cast to remove, which is negative for cool light. */
export function getWarmthStops(
  statistics: ImageStatistics,
  sceneId: SceneId,
  castRemoval: number,
): number {
  "worklet";
  const castStops = estimateCastStops(statistics, sceneId);
  const limitStops =
    LIMIT_INTERCEPT_STOPS +
    LIMIT_SLOPE * castStops +
    LIMIT_EXTRA_SLOPE * Math.max(0, castStops - MAXIMUM_OBJECT_STOPS);
  return (
    castRemoval *
    clampValue(
      Math.min(castStops, limitStops),
      MINIMUM_CAST_STOPS,
      MAXIMUM_CAST_STOPS,
    )
  );
}
