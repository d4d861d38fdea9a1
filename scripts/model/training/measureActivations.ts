import * as statistics from "simple-statistics";

import { createRange } from "../createRange";
import { compileGraph } from "../tflite/compileGraph";
import type { Block } from "./backbone";
import { buildBackboneGraph } from "./backboneGraph";
import type { ValueRange } from "./quantization";

export interface ChannelStatistics {
  mean: number;
  deviation: number;
}

interface LayerStatistics extends ValueRange {
  channels: ChannelStatistics[];
}

function summarizeOutput(
  values: Float32Array,
  channelCount: number,
): LayerStatistics {
  const pixelIndices = createRange(values.length / channelCount);
  return {
    minimum: values.reduce((first, second) => Math.min(first, second)),
    maximum: values.reduce((first, second) => Math.max(first, second)),
    channels: createRange(channelCount).map((channel) => {
      const channelValues = pixelIndices.map(
        (index) => values[index * channelCount + channel],
      );
      return {
        mean: statistics.mean(channelValues),
        deviation: statistics.standardDeviation(channelValues),
      };
    }),
  };
}

/** Averages the images' extremes, so that one outlier cannot widen the range. */
function mergeStatistics(images: LayerStatistics[]): LayerStatistics {
  return {
    minimum: statistics.mean(images.map(({ minimum }) => minimum)),
    maximum: statistics.mean(images.map(({ maximum }) => maximum)),
    channels: images[0].channels.map((_, index) => {
      const means = images.map(({ channels }) => channels[index].mean);
      const variances = images.map(
        ({ channels }) => channels[index].deviation ** 2,
      );
      return {
        mean: statistics.mean(means),
        deviation: Math.sqrt(
          statistics.mean(variances) + statistics.standardDeviation(means) ** 2,
        ),
      };
    }),
  };
}

/** Runs `blocks` in float32 on `images` and summarizes each layer's output. */
export async function measureActivations(
  blocks: Block[],
  images: Uint8Array[],
): Promise<Record<string, LayerStatistics>> {
  const tensors = Object.values(buildBackboneGraph(blocks, null));
  const runGraph = await compileGraph(tensors);
  const summaries = tensors.map((): LayerStatistics[] => []);
  for (const image of images) {
    const outputs = await runGraph(image);
    outputs.forEach((values, index) => {
      summaries[index].push(summarizeOutput(values, tensors[index].shape[3]));
    });
  }
  return Object.fromEntries(
    tensors.map(({ name }, index) => [name, mergeStatistics(summaries[index])]),
  );
}
