export type HueBand =
  | "red"
  | "orange"
  | "yellow"
  | "green"
  | "cyan"
  | "blue"
  | "purple"
  | "magenta";

export interface HueAdjustment {
  /** Degrees; positive runs from red through yellow and green to blue. */
  rotation?: number;
  /** Multiplies the chroma gain of the grade. */
  chroma?: number;
  /** Stops for a saturated color; a gray is unchanged. */
  exposure?: number;
}

/** The OKLCh hue and chroma that a gray takes on. */
export interface Tint {
  hue: number;
  chroma: number;
}

export interface SplitTone {
  shadows?: Tint;
  midtones?: Tint;
  highlights?: Tint;
}

/** The output codes for the input codes 0, 64, 128, 191 and 255. */
export type ToneCurve = [number, number, number, number, number];

/** The part of a style that is baked into its LUT. */
export interface Grade extends SplitTone {
  tone: ToneCurve;
  /**
   * Chroma gain next to gray (`muted`) and at full saturation (`vivid`). A
   * `vivid` below half of `muted` inverts the order of saturated colors.
   */
  chroma: { muted: number; vivid: number };
  /** Skin lies between the red and orange bands. */
  hues: Partial<Record<HueBand, HueAdjustment>>;
}

export function isMonochrome({ chroma }: Grade): boolean {
  return chroma.muted === 0 && chroma.vivid === 0;
}
