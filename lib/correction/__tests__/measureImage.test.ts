import { isolateWorklet } from "../../../test/isolateWorklet";
import { measureImage } from "../measureImage";
import { createChart, measureChart, type Bands } from "./charts";

describe("measureImage", () => {
  it("finds the darkest and the brightest level", () => {
    const { hazeLevel, whiteLevel } = measureChart({
      "#333": 5,
      "#777": 90,
      "#ccc": 5,
    });

    expect([hazeLevel, whiteLevel]).toEqual([
      expect.closeTo(0.2),
      expect.closeTo(0.8),
    ]);
  });

  it("ignores the pixels outside regionSize", () => {
    const chart = createChart({ black: 25, "#666": 50, white: 25 });

    const { hazeLevel, whiteLevel } = measureImage(chart.pixels, chart, {
      width: chart.width,
      height: 50,
    });

    expect([hazeLevel, whiteLevel]).toEqual([
      expect.closeTo(0.4),
      expect.closeTo(0.4),
    ]);
  });

  it.each([
    [0, 0, 0],
    [255, 255, 255],
    [255, 0, 0],
    [0, 0, 255],
  ])("returns finite values for the single pixel (%i, %i, %i)", (...color) => {
    const statistics = measureImage(Uint8Array.of(...color, 255), {
      width: 1,
      height: 1,
    });

    expect(Object.values(statistics).flat().every(Number.isFinite)).toBe(true);
  });

  it("gives the same result in an isolated runtime", () => {
    const chart = createChart({ "#543": 50, "#db9": 50 });

    expect(isolateWorklet(measureImage)(chart.pixels, chart)).toEqual(
      measureImage(chart.pixels, chart),
    );
  });
});

describe("warmthStops", () => {
  it("is the warmth of a white plate under a lamp, although the lamp itself is clipped", () => {
    const { warmthStops } = measureChart({
      white: 3,
      "#e6bc84": 37,
      "#7a4018": 60,
    });

    expect(warmthStops).toBeCloseTo(1.1, 1);
  });

  it("finds lamplight in an orange room with a blue window", () => {
    expect(
      measureChart({ white: 1, "#6090e0": 19, "#805020": 80 }).warmthStops,
    ).toBeGreaterThan(0.5);
  });

  it("is negative if even the highlights are blue", () => {
    expect(
      measureChart({ "#a8c8f0": 30, "#485868": 70 }).warmthStops,
    ).toBeLessThan(-0.4);
  });

  it.each<{ subject: string; bands: Bands }>([
    {
      subject: "a face before grass",
      bands: { "#d7bd96": 30, white: 2, "#5a8030": 68 },
    },
    {
      subject: "a face before sunflowers",
      bands: { "#d7bd96": 25, white: 2, "#f0d020": 43, "#406020": 30 },
    },
    {
      subject: "a face on a black ground",
      bands: { "#d7bd96": 35, black: 65 },
    },
    {
      subject: "a white plate on a wooden table",
      bands: { "#e4e4e4": 20, "#8a5a34": 80 },
    },
    {
      subject: "a blue plate on a pale wooden table",
      bands: { "#506878": 30, "#e0b07c": 68, white: 2 },
    },
    {
      subject: "a face before a red curtain",
      bands: { "#e8c0a0": 30, white: 1, "#701018": 69 },
    },
    { subject: "a pink wall", bands: { "#c8a0ac": 90, "#333": 10 } },
  ])("is below 0.2 for $subject", ({ bands }) => {
    expect(Math.abs(measureChart(bands).warmthStops)).toBeLessThan(0.2);
  });
});
