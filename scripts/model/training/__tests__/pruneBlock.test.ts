import { createRange } from "../../createRange";
import type { Block } from "../backbone";
import { pruneBlock } from "../pruneBlock";

/** Every weight is 1, and each bias is its channel's index. */
function createLayer(channelCount: number, filterLength: number) {
  const biases = createRange(channelCount);
  const filters = biases.map(() => new Array<number>(filterLength).fill(1));
  return {
    name: "layer",
    isDepthwise: false,
    hasActivation: true,
    kernelSide: 1,
    stride: 1,
    filters,
    biases,
  };
}

function createChannels(deadCount: number) {
  return createRange(16).map((index) => ({
    mean: 2,
    deviation: index < deadCount ? 0 : 1,
  }));
}

const BLOCK: Block = {
  expansion: createLayer(16, 1),
  depthwise: createLayer(16, 1),
  projection: createLayer(1, 16),
};

it("pruning removes constant channels", () => {
  const { depthwise } = pruneBlock(BLOCK, createChannels(8));
  expect(depthwise.biases).toEqual([8, 9, 10, 11, 12, 13, 14, 15]);
});

it("pruning adds the removed channels' means to the projection's bias", () => {
  const { projection } = pruneBlock(BLOCK, createChannels(8));
  expect(projection.biases).toEqual([16]);
});

it("pruning rounds the channel count up to a multiple of 8", () => {
  const { depthwise } = pruneBlock(BLOCK, createChannels(7));
  expect(depthwise.biases).toHaveLength(16);
});
