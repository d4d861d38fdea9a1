import { trilerp } from "culori";

import {
  mapChannels,
  MAXIMUM_CODE,
  type Channels,
  type ColorTransform,
} from "./color";

/** Nodes along each axis. */
export const LUT_SIZE = 33;

export const LAST_NODE_INDEX = LUT_SIZE - 1;

/** The RGBA bytes of a 1089×33 atlas, where x = blue × 33 + red and y = green. */
export type Lut = Uint8Array;

/** A node's index on each axis, from 0 to `LAST_NODE_INDEX`. */
type LutNode = [red: number, green: number, blue: number];

/** Offset between neighboring nodes on the red, green and blue axes. */
export const AXIS_STRIDES = [4, 4 * LUT_SIZE ** 2, 4 * LUT_SIZE];

/** Every node, in the order of the atlas's pixels. */
export const LUT_NODES = Array.from(
  { length: LUT_SIZE ** 3 },
  (_, pixelIndex): LutNode => [
    pixelIndex % LUT_SIZE,
    Math.floor(pixelIndex / LUT_SIZE ** 2),
    Math.floor(pixelIndex / LUT_SIZE) % LUT_SIZE,
  ],
);

export function getNodeOffset(node: LutNode): number {
  return (
    node[0] * AXIS_STRIDES[0] +
    node[1] * AXIS_STRIDES[1] +
    node[2] * AXIS_STRIDES[2]
  );
}

export function getNodeColor(node: LutNode): Channels {
  return mapChannels(node, (index) => index / LAST_NODE_INDEX);
}

/** Returns the three codes of `node`. Throws where a byte would wrap around. */
export function bakeNode(transform: ColorTransform, node: LutNode): number[] {
  const codes = transform(getNodeColor(node)).map((value) =>
    Math.round(value * MAXIMUM_CODE),
  );
  if (!codes.every((code) => code >= 0 && code <= MAXIMUM_CODE)) {
    throw new RangeError(
      `transform maps node [${node}] to codes [${codes}], outside 0 to ${MAXIMUM_CODE}`,
    );
  }
  return codes;
}

export function bakeLut(transform: ColorTransform): Lut {
  return Uint8Array.from(
    LUT_NODES.flatMap((node) => [...bakeNode(transform, node), MAXIMUM_CODE]),
  );
}

/** Interpolates `lut` trilinearly at `color`. */
export function sampleLut(lut: Lut, color: Channels): Channels {
  const position = mapChannels(color, (value) => value * LAST_NODE_INDEX);
  const node = mapChannels(position, (value) =>
    Math.min(Math.floor(value), LAST_NODE_INDEX - 1),
  );
  const nodeOffset = getNodeOffset(node);
  const [red, green, blue] = AXIS_STRIDES;
  return mapChannels(color, (_, channelIndex) => {
    const offset = nodeOffset + channelIndex;
    const code = trilerp(
      lut[offset],
      lut[offset + red],
      lut[offset + green],
      lut[offset + red + green],
      lut[offset + blue],
      lut[offset + red + blue],
      lut[offset + green + blue],
      lut[offset + red + green + blue],
      position[0] - node[0],
      position[1] - node[1],
      position[2] - node[2],
    );
    return code / MAXIMUM_CODE;
  });
}
