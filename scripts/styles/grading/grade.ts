export type HueBand =
  | "red"
  | "orange"
  | "yellow"
  | "green"
  | "cyan"
  | "blue"
  | "purple"
  | "magenta";

export interface Adjustment {
  /** Degrees; positive runs from red through yellow and green to blue. */
  rotation: number;
  /** A gain on the distance from gray. */
  chroma: number;
  /** Stops for a saturated color; a gray is unchanged. */
  exposure: number;
}

/** The OKLCh hue and chroma that a gray takes on. */
export interface Tint {
  hue: number;
  chroma: number;
}

/** The tints of the five grays of `ToneCurve`. */
export interface SplitTone {
  blacks?: Tint;
  shadows?: Tint;
  midtones?: Tint;
  highlights?: Tint;
  whites?: Tint;
}

/** Gains on the distance from gray. */
interface ChromaGains {
  /** Next to gray, where a gain below 1 reduces a faint cast. */
  neutral: number;
  muted: number;
  /** At full saturation. */
  vivid: number;
  /** A further factor at black, which fades to 1 at middle gray. */
  dark?: number;
  /** The same at white. */
  light?: number;
}

/** The output codes for the grays of codes 0, 64, 128, 191 and 255. */
type ToneCurve = [number, number, number, number, number];

/** The part of a style that is baked into its LUT. */
export interface Grade extends SplitTone {
  tone: ToneCurve;
  chroma: ChromaGains;
  /** The `chroma` of a band multiplies that of the grade. */
  hues: Partial<Record<HueBand, Partial<Adjustment>>>;
  /** Replaces `chroma` and `hues` for the colors of skin. */
  skin?: Partial<Adjustment>;
}

export function isMonochrome({ chroma }: Grade): boolean {
  return Object.values(chroma).every((gain) => gain === 0);
}
