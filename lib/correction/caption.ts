import type { Correction } from "./getCorrection";

const STABLE_MS = 600;
const VISIBLE_MS = 2000;
const REPEAT_INTERVAL_MS = 10_000;

/** A translation key. */
export type CorrectionCaption =
  | "correction.brightened"
  | "correction.shadowsLifted"
  | "correction.warmLightBalanced"
  | "correction.hazeCleared";

/** Names the most visible part of `correction`, or returns null if none is large enough to see. */
export function getCorrectionCaption(
  correction: Correction,
): CorrectionCaption | null {
  const brightnessStops =
    correction.exposureStops - 2 * Math.log2(correction.whitePoint);
  // Each divisor moves the affected tones by about 0.04 in OKLab.
  const visibilities: [CorrectionCaption, number][] = [
    ["correction.brightened", brightnessStops / 0.45],
    ["correction.shadowsLifted", correction.shadowStops / 0.5],
    ["correction.warmLightBalanced", correction.warmthStops / 0.3],
    ["correction.hazeCleared", correction.blackPoint[1] / 0.05],
  ];
  const [caption, visibility] = visibilities.reduce((best, entry) =>
    entry[1] > best[1] ? entry : best,
  );
  return visibility >= 1 ? caption : null;
}

interface TimedCaption {
  caption: CorrectionCaption | null;
  startTime: number;
}

export interface CaptionState {
  /** What the Camera displays. */
  visibleCaption: CorrectionCaption | null;
  candidate: TimedCaption & { isStable: boolean };
  lastShown: TimedCaption;
}

export const INITIAL_CAPTION_STATE: CaptionState = {
  visibleCaption: null,
  candidate: { caption: null, startTime: -Infinity, isStable: true },
  lastShown: { caption: null, startTime: -Infinity },
};

/**
 * Takes the `caption` of one viewfinder sample at `now`, in ms. A caption shows
 * once, for `VISIBLE_MS`, after it has lasted `STABLE_MS`. It never interrupts
 * another, and does not repeat within `REPEAT_INTERVAL_MS`.
 */
export function debounceCaption(
  state: CaptionState,
  caption: CorrectionCaption | null,
  now: number,
): CaptionState {
  const { lastShown } = state;
  const candidate =
    caption === state.candidate.caption
      ? state.candidate
      : { caption, startTime: now, isStable: false };
  const shownMs = now - lastShown.startTime;
  if (shownMs < VISIBLE_MS) return { ...state, candidate };

  const isStable = now - candidate.startTime >= STABLE_MS;
  const isRepeat =
    caption === lastShown.caption && shownMs < REPEAT_INTERVAL_MS;
  const isDue =
    caption !== null && isStable && !candidate.isStable && !isRepeat;
  return {
    visibleCaption: isDue ? caption : null,
    candidate: { ...candidate, isStable },
    lastShown: isDue ? { caption, startTime: now } : lastShown,
  };
}
