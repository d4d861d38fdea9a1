import type { Correction } from "./getCorrection";

const STABLE_MS = 600;
const VISIBLE_MS = 2000;
const REPEAT_INTERVAL_MS = 10_000;

// Each of these moves the affected tones by about 0.04 in OKLab.
const NOTICEABLE_BRIGHTNESS_STOPS = 0.45;
const NOTICEABLE_SHADOW_STOPS = 0.5;
const NOTICEABLE_WARMTH_STOPS = 0.3;
const NOTICEABLE_BLACK_LEVEL = 0.05;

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
  const visibilities: [CorrectionCaption, number][] = [
    ["correction.brightened", brightnessStops / NOTICEABLE_BRIGHTNESS_STOPS],
    [
      "correction.shadowsLifted",
      correction.shadowStops / NOTICEABLE_SHADOW_STOPS,
    ],
    [
      "correction.warmLightBalanced",
      correction.warmthStops / NOTICEABLE_WARMTH_STOPS,
    ],
    [
      "correction.hazeCleared",
      correction.blackPoint[1] / NOTICEABLE_BLACK_LEVEL,
    ],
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

interface CaptionState {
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
  const showsCaption =
    caption !== null && isStable && !candidate.isStable && !isRepeat;
  return {
    visibleCaption: showsCaption ? caption : null,
    candidate: { ...candidate, isStable },
    lastShown: showsCaption ? { caption, startTime: now } : lastShown,
  };
}
