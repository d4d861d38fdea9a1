import * as statistics from "simple-statistics";

import { createRange } from "../createRange";
import type { Block, Convolution } from "./backbone";
import type { ChannelStatistics } from "./measureActivations";

/** A channel is dead below this fraction of its block's mean importance. */
const IMPORTANCE_THRESHOLD = 0.05;

/** SIMD kernels process channels in groups of this size. */
const CHANNEL_MULTIPLE = 8;

function selectOutputChannels(
  layer: Convolution,
  indices: number[],
): Convolution {
  return {
    ...layer,
    filters: indices.map((index) => layer.filters[index]),
    biases: indices.map((index) => layer.biases[index]),
  };
}

/**
 * Removes the expanded channels that barely vary the block's output, and adds
 * their mean contribution to the projection's biases. `channels` describes the
 * output of the depthwise layer.
 */
export function pruneBlock(block: Block, channels: ChannelStatistics[]): Block {
  const { filters, biases } = block.projection;
  const importances = channels.map(
    ({ deviation }, index) =>
      deviation * Math.hypot(...filters.map((filter) => filter[index])),
  );
  const threshold = IMPORTANCE_THRESHOLD * statistics.mean(importances);
  const liveCount = importances.filter((value) => value >= threshold).length;
  const keptCount = Math.ceil(liveCount / CHANNEL_MULTIPLE) * CHANNEL_MULTIPLE;
  const rankedIndices = createRange(channels.length).sort(
    (first, second) => importances[second] - importances[first],
  );
  const keptIndices = rankedIndices.slice(0, keptCount);
  const removedIndices = rankedIndices.slice(keptCount);
  const biasOffsets = filters.map((filter) =>
    statistics.sum(
      removedIndices.map((index) => filter[index] * channels[index].mean),
    ),
  );
  return {
    expansion: selectOutputChannels(block.expansion, keptIndices),
    depthwise: selectOutputChannels(block.depthwise, keptIndices),
    projection: {
      ...block.projection,
      filters: filters.map((filter) =>
        keptIndices.map((index) => filter[index]),
      ),
      biases: biases.map((bias, index) => bias + biasOffsets[index]),
    },
  };
}
