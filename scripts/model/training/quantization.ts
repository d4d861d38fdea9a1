import type { Quantization } from "../tflite/graph";
import type { Convolution } from "./backbone";

export interface ValueRange {
  minimum: number;
  maximum: number;
}

interface QuantizedWeights {
  /** Integers from −127 to 127, in units of the channel's scale. */
  filters: number[][];
  /** Integers, in units of the channel's scale times the input's. */
  biases: number[];
  scales: number[];
}

const INT8_MINIMUM = -128;
const INT8_MAXIMUM = 127;
const BIAS_LIMIT = 2 ** 30;

/** Maps `range`, extended to include 0, onto the int8 values. */
export function getActivationQuantization(range: ValueRange): Quantization {
  const minimum = Math.min(range.minimum, 0);
  const maximum = Math.max(range.maximum, 0);
  const scale = (maximum - minimum) / (INT8_MAXIMUM - INT8_MINIMUM);
  return {
    scales: [scale],
    zeroPoint: Math.round(INT8_MINIMUM - minimum / scale),
  };
}

/** Quantizes symmetrically, with one scale per output channel. */
export function quantizeWeights(
  { filters, biases }: Pick<Convolution, "filters" | "biases">,
  inputScale: number,
): QuantizedWeights {
  const scales = filters.map((filter, channel) =>
    Math.max(
      Math.max(...filter.map(Math.abs)) / INT8_MAXIMUM,
      // Without this bound, a near-zero filter overflows its int32 bias.
      Math.abs(biases[channel]) / inputScale / BIAS_LIMIT,
    ),
  );
  return {
    filters: filters.map((filter, channel) =>
      filter.map((weight) => Math.round(weight / scales[channel])),
    ),
    biases: biases.map((bias, channel) =>
      Math.round(bias / (scales[channel] * inputScale)),
    ),
    scales,
  };
}
