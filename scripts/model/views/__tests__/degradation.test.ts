import { applyLighting, applyMotionBlur, mirrorView } from "../degradation";

function getRedIndex(x: number, y: number) {
  return (y * 224 + x) * 3;
}

it.each([
  { angle: 0, endX: 104, endY: 100 },
  { angle: Math.PI / 2, endX: 100, endY: 104 },
])(
  "9 px of blur spreads the point (100, 100) as far as ($endX, $endY)",
  ({ angle, endX, endY }) => {
    const rgbBytes = new Uint8Array(224 * 224 * 3);
    rgbBytes[getRedIndex(100, 100)] = 180;
    expect(applyMotionBlur(rgbBytes, 9, angle)[getRedIndex(endX, endY)]).toBe(
      20,
    );
  },
);

it("blur does not darken the edges", () => {
  const rgbBytes = new Uint8Array(224 * 224 * 3).fill(200);
  expect(new Set(applyMotionBlur(rgbBytes, 3, 1))).toEqual(new Set([200]));
});

it("mirroring moves a pixel to the opposite column and keeps its color", () => {
  const rgbBytes = new Uint8Array(224 * 224 * 3);
  rgbBytes.set([1, 2, 3], getRedIndex(3, 100));
  const index = getRedIndex(220, 100);
  expect([...mirrorView(rgbBytes).slice(index, index + 3)]).toEqual([1, 2, 3]);
});

it("one stop less halves linear light, not the encoded value", () => {
  const output = applyLighting(Uint8Array.of(255), { exposureStops: -1 });
  expect([...output]).toEqual([186]);
});

it("overexposure clips at 255", () => {
  const output = applyLighting(Uint8Array.of(250), { exposureStops: 1 });
  expect([...output]).toEqual([255]);
});

it("warmth raises red and lowers blue", () => {
  const lighting = { exposureStops: 0, warmthStops: 1 };
  const output = applyLighting(Uint8Array.of(100, 100, 100), lighting);
  expect([...output]).toEqual([137, 100, 73]);
});

it("haze raises black and leaves white unchanged", () => {
  const lighting = { exposureStops: 0, haze: 0.5 };
  expect([...applyLighting(Uint8Array.of(0, 255), lighting)]).toEqual([
    186, 255,
  ]);
});
