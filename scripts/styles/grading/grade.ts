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

export interface ColorGrade extends SplitTone {
  tone: ToneCurve;
  /** Chroma gain next to gray (`muted`) and at full saturation (`vivid`). */
  chroma: { muted: number; vivid: number };
  /** Skin is in the orange band. */
  hues: Partial<Record<HueBand, HueAdjustment>>;
}

export interface MonochromeGrade {
  tone: ToneCurve;
  /** Weights of the channels in linear light. They sum to 1. */
  channelMix: { red: number; green: number; blue: number };
}

/** The part of a style that is baked into its LUT. */
export type Grade = ColorGrade | MonochromeGrade;

export function isMonochrome(grade: Grade): grade is MonochromeGrade {
  return "channelMix" in grade;
}
