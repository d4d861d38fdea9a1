import { compileGraph } from "../compileGraph";
import { createFloat32Constant, type GraphTensor } from "../graph";
import { readOperators } from "../readOperators";
import { writeModel } from "../writeModel";

const INPUT: GraphTensor = {
  name: "input",
  type: "uint8",
  shape: [1, 2],
  quantization: { scales: [0.5], zeroPoint: 10 },
};
const DEQUANTIZED: GraphTensor = {
  name: "dequantized",
  type: "float32",
  shape: [1, 2],
  operator: { name: "DEQUANTIZE", inputs: [INPUT] },
};
const OFFSETS = createFloat32Constant("offsets", [1, 2], [100, 200]);
const SUM: GraphTensor = {
  name: "sum",
  type: "float32",
  shape: [1, 2],
  operator: { name: "ADD", inputs: [DEQUANTIZED, OFFSETS] },
};

it("LiteRT runs a written model", async () => {
  const runGraph = await compileGraph([SUM]);
  const [output] = await runGraph(Uint8Array.of(12, 4));
  expect([...output]).toEqual([101, 197]);
});

it("each operator is written once, after those it depends on", () => {
  const operators = readOperators(Buffer.from(writeModel([SUM, DEQUANTIZED])));
  expect(operators.map(({ output }) => output.name)).toEqual([
    "dequantized",
    "sum",
  ]);
});

it("a constant reads back as it was written", () => {
  const [, addition] = readOperators(Buffer.from(writeModel([SUM])));
  expect(addition.inputs[1]).toEqual({
    name: "offsets",
    shape: [1, 2],
    bytes: Buffer.from(Float32Array.of(100, 200).buffer),
  });
});
