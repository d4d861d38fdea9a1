import { converter, parse, type Color, type Oklab, type Rgb } from "culori";

/** Gamma-encoded sRGB channels, each from 0 to 1. */
export type Channels = [red: number, green: number, blue: number];

export type ColorTransform = (color: Channels) => Channels;

/** The largest 8-bit code. */
export const MAXIMUM_CODE = 255;

const convertToRgb = converter("rgb");
const convertToOklab = converter("oklab");
const convertToOklch = converter("oklch");

export function createRgb([r, g, b]: Channels): Rgb {
  return { mode: "rgb", r, g, b };
}

/** Converts `color` to sRGB without gamut mapping. */
export function getChannels(color: Color): Channels {
  const { r, g, b } = convertToRgb(color);
  return [r, g, b];
}

export function parseChannels(cssColor: string): Channels {
  const color = parse(cssColor);
  if (color === undefined) {
    throw new Error(`cssColor "${cssColor}" is not a CSS color`);
  }
  return getChannels(color);
}

export function getOklab(color: Channels): Oklab {
  return convertToOklab(createRgb(color));
}

/** The hue of a gray is 0. */
export function getOklch(color: Channels): Record<"l" | "c" | "h", number> {
  const { l, c, h = 0 } = convertToOklch(createRgb(color));
  return { l, c, h };
}

/** Returns the channel value of the gray with the OKLab L of `color`. */
export function getGrayLevel(color: Channels): number {
  return getChannels({ ...getOklab(color), a: 0, b: 0 })[1];
}

export function mapChannels(
  color: Channels,
  mapChannel: (value: number, channelIndex: number) => number,
): Channels {
  return [
    mapChannel(color[0], 0),
    mapChannel(color[1], 1),
    mapChannel(color[2], 2),
  ];
}
