// Both functions map the sRGB cube into itself, so no step of a grade clamps.
import { getGrayLevel, mapChannels, type Channels } from "../color";

/** A chroma increase uses at most this share of the distance to the gamut boundary. */
const MAXIMUM_HEADROOM_SHARE = 0.5;

/** Distance from 0 or 1 within which even a small offset fades out. */
const OFFSET_KNEE = 0.03;

/**
 * Scales the distance of `color` from the gray of equal lightness, at constant
 * hue. A `gain` above 1 falls smoothly to 1 at the gamut boundary.
 */
export function scaleChroma(color: Channels, gain: number): Channels {
  const grayLevel = getGrayLevel(color);
  const offset = mapChannels(
    color,
    (value) => (value - grayLevel) * (gain - 1),
  );
  const share = gain > 1 ? getAllowedShare(color, Math.hypot(...offset)) : 1;
  return mapChannels(color, (value, index) => value + offset[index] * share);
}

function getAllowedShare(color: Channels, distance: number): number {
  const headroom = Math.min(...color, 1 - Math.max(...color));
  const limit = headroom * MAXIMUM_HEADROOM_SHARE;
  return limit > 0 ? limit / Math.hypot(limit, distance) : 0;
}

/**
 * Moves `color` toward `target`, which may be out of gamut. The offset of a
 * channel rolls off as that channel approaches 0 or 1.
 */
export function moveWithinGamut(color: Channels, target: Channels): Channels {
  return mapChannels(color, (value, index) => {
    const offset = target[index] - value;
    const headroom = offset > 0 ? 1 - value : value;
    return (
      value + (offset * headroom) / Math.hypot(headroom, offset, OFFSET_KNEE)
    );
  });
}
