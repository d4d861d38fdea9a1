import { getActivationQuantization, quantizeWeights } from "../quantization";

it("a positive activation range is extended to include 0", () => {
  expect(getActivationQuantization({ minimum: 1, maximum: 6 })).toEqual({
    scales: [6 / 255],
    zeroPoint: -128,
  });
});

it("each channel's largest weight is scaled to 127", () => {
  const layer = {
    filters: [
      [0.1, -0.4],
      [8, 2],
    ],
    biases: [0, 0],
  };
  expect(quantizeWeights(layer, 1).filters).toEqual([
    [32, -127],
    [127, 32],
  ]);
});

it("the bias of a near-zero filter stays within int32", () => {
  const { biases } = quantizeWeights({ filters: [[1e-12]], biases: [3] }, 0.02);
  expect(biases[0]).toBeLessThan(2 ** 31);
});
