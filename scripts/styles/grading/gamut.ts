// Both functions return a color in the sRGB cube, so no step of a grade clamps.
import { lerp, unlerp } from "culori";

import { mapChannels, type Channels } from "../color";

/** `compressChroma` uses at most this share of the distance to 0 or 1. */
const MAXIMUM_HEADROOM_SHARE = 0.7;

/** Distance from 0 or 1 within which even a small offset fades out. */
const OFFSET_KNEE = 0.03;

/** Returns nearly `offset` if it is far below `limit`, and never more than `limit`. */
function rollOffOffset(offset: number, limit: number): number {
  return (offset * limit) / Math.hypot(limit, offset, OFFSET_KNEE);
}

/**
 * Brings `target` into gamut at constant hue. Its highest and lowest channels
 * roll off beyond those of `reference`, an in-gamut color of similar lightness.
 */
export function compressChroma(
  target: Channels,
  reference: Channels,
): Channels {
  const [targetLow, targetHigh] = [Math.min(...target), Math.max(...target)];
  if (targetLow === targetHigh) return target;
  const startLow = Math.max(targetLow, Math.min(...reference));
  const startHigh = Math.min(targetHigh, Math.max(...reference));
  const low =
    startLow +
    rollOffOffset(targetLow - startLow, startLow * MAXIMUM_HEADROOM_SHARE);
  const high =
    startHigh +
    rollOffOffset(
      targetHigh - startHigh,
      (1 - startHigh) * MAXIMUM_HEADROOM_SHARE,
    );
  return mapChannels(target, (value) =>
    lerp(low, high, unlerp(targetLow, targetHigh, value)),
  );
}

/**
 * Moves `color` toward `target`, which may be out of gamut. The offset of a
 * channel rolls off as that channel approaches 0 or 1.
 */
export function moveWithinGamut(color: Channels, target: Channels): Channels {
  return mapChannels(color, (value, index) => {
    const offset = target[index] - value;
    return value + rollOffOffset(offset, offset > 0 ? 1 - value : value);
  });
}
