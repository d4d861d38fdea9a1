import { applyExposure, applyMotionBlur } from "../degradation";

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

it("one stop less halves linear light, not the encoded value", () => {
  expect([...applyExposure(Uint8Array.of(255), -1)]).toEqual([186]);
});

it("overexposure clips at 255", () => {
  expect([...applyExposure(Uint8Array.of(250), 1)]).toEqual([255]);
});
