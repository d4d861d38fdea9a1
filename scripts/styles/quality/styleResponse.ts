import { easingSmoothstep, lerp } from "culori";

import { mapChannels, MAXIMUM_CODE, type ColorTransform } from "../color";
import {
  getNodeColor,
  getNodeOffset,
  LUT_NODES,
  sampleLut,
  type Lut,
} from "../lut";

/** The contrast and the LUT of a style together, without quantization or dither. */
export interface StyleResponse {
  transform: ColorTransform;
  /** The output of `transform` at every node, in codes, laid out like a `Lut`. */
  nodeCodes: Float64Array;
}

export function createStyleResponse(contrast: number, lut: Lut): StyleResponse {
  const transform: ColorTransform = (color) =>
    sampleLut(
      lut,
      mapChannels(color, (value) =>
        lerp(value, easingSmoothstep(value), contrast),
      ),
    );
  const nodeValues = new Float64Array(lut.length);
  for (const node of LUT_NODES) {
    nodeValues.set(transform(getNodeColor(node)), getNodeOffset(node));
  }
  return {
    transform,
    nodeCodes: nodeValues.map((value) => value * MAXIMUM_CODE),
  };
}
