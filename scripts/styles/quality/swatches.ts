import { parseChannels, type Channels } from "../color";

/** The Monk Skin Tone Scale, from tone 1 (lightest) to tone 10. */
// prettier-ignore
const MONK_TONES = [
  "#f6ede4", "#f3e7db", "#f7ead0", "#eadaba", "#d7bd96",
  "#a07e56", "#825c43", "#604134", "#3a312a", "#292420",
].map(parseChannels);

/** A preferred facial color, redder than the light Monk tones. */
export const PREFERRED_SKIN = parseChannels("#c5927c");

export const SKY = parseChannels("#627a9d");

export const FOLIAGE = parseChannels("#576c43");

/** The end colors of a day sky, a sunset, a night sky and a lamp's halo. */
export const GRADIENTS = [
  ["#2f6fd0", "#dcebf7"],
  ["#5a6fa8", "#f5b078"],
  ["#000000", "#28385c"],
  ["#0c0a10", "#c88a3c"],
].map((endColors) => endColors.map(parseChannels));

/** Returns the Monk tones numbered `first` to `last`, inclusive. */
export function getMonkTones(first: number, last: number): Channels[] {
  return MONK_TONES.slice(first - 1, last);
}
