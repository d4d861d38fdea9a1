import { MAXIMUM_CODE } from "../color";
import {
  AXIS_STRIDES,
  getNodeOffset,
  LAST_NODE_INDEX,
  LUT_NODES,
} from "../lut";

const NODE_SPACING_CODES = MAXIMUM_CODE / LAST_NODE_INDEX;

/** Returns the offsets of the nodes at least `margin` from both ends of each of `axes`. */
function getInnerOffsets(margin: number, axes = [0, 1, 2]): number[] {
  return LUT_NODES.filter((node) =>
    axes.every(
      (axis) => node[axis] >= margin && node[axis] <= LAST_NODE_INDEX - margin,
    ),
  ).map(getNodeOffset);
}

const CLIPPING_OFFSETS = getInnerOffsets(2);
const JACOBIAN_OFFSETS = getInnerOffsets(1);
const CURVATURE_OFFSETS_BY_AXIS = [0, 1, 2].map((axis) =>
  getInnerOffsets(1, [axis]),
);

/** Returns the percentage of nodes 2 to 30 with a channel that rounds to 0 or 255. */
export function measureClipping(nodeCodes: Float64Array): number {
  const isClipped = (offset: number): boolean =>
    nodeCodes[offset] < 0.5 || nodeCodes[offset] >= MAXIMUM_CODE - 0.5;
  const clippedOffsets = CLIPPING_OFFSETS.filter(
    (offset) =>
      isClipped(offset) || isClipped(offset + 1) || isClipped(offset + 2),
  );
  return (100 * clippedOffsets.length) / CLIPPING_OFFSETS.length;
}

/** Returns the largest second difference of any channel along any axis, in codes. */
export function measureSecondDifference(nodeCodes: Float64Array): number {
  let largestSquare = 0;
  AXIS_STRIDES.forEach((stride, axis) => {
    for (const nodeOffset of CURVATURE_OFFSETS_BY_AXIS[axis]) {
      for (let offset = nodeOffset; offset < nodeOffset + 3; offset += 1) {
        const square =
          (nodeCodes[offset - stride] -
            2 * nodeCodes[offset] +
            nodeCodes[offset + stride]) **
          2;
        if (square > largestSquare) {
          largestSquare = square;
        }
      }
    }
  });
  return Math.sqrt(largestSquare);
}

/**
 * Returns the smallest Jacobian determinant, from central differences. It is 1
 * for the identity and negative where the order of colors is inverted.
 */
export function measureJacobian(nodeCodes: Float64Array): number {
  const determinants = JACOBIAN_OFFSETS.map((nodeOffset) =>
    getDeterminant(
      AXIS_STRIDES.map((stride) =>
        [nodeOffset, nodeOffset + 1, nodeOffset + 2].map(
          (offset) =>
            (nodeCodes[offset + stride] - nodeCodes[offset - stride]) /
            (2 * NODE_SPACING_CODES),
        ),
      ),
    ),
  );
  return Math.min(...determinants);
}

function getDeterminant([x, y, z]: number[][]): number {
  return (
    x[0] * (y[1] * z[2] - y[2] * z[1]) -
    x[1] * (y[0] * z[2] - y[2] * z[0]) +
    x[2] * (y[0] * z[1] - y[1] * z[0])
  );
}
