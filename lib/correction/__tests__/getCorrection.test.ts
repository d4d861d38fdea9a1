import type { SceneId } from "../../catalog/scenes";
import { getCorrection, type Correction } from "../getCorrection";
import { BLANK_STATISTICS } from "../imageStatistics";
import { measureChart, type Bands } from "./charts";

const DIM_ROOM = { white: 2, "#555": 18, "#222": 60, "#050505": 20 };
const LAMPLIT_DINNER = { "#e6bc84": 40, "#7a4018": 55, black: 5 };

function correctChart(bands: Bands, sceneId: SceneId) {
  return getCorrection(measureChart(bands), { sceneId });
}

function getLargestChange({ blackPoint, whitePoint, ...stops }: Correction) {
  return Math.max(
    ...[...blackPoint, 1 - whitePoint, ...Object.values(stops)].map(Math.abs),
  );
}

describe("getCorrection", () => {
  it("leaves a well-exposed frame unchanged", () => {
    const correction = correctChart(
      { black: 5, "#777": 50, "#aaa": 35, "#f8f8f8": 10 },
      "general",
    );

    expect(getLargestChange(correction)).toBeCloseTo(0);
  });

  it.each(["black", "#333", "#c8a070", "white"])(
    "leaves a blank %s frame unchanged",
    (color) => {
      expect(
        getLargestChange(correctChart({ [color]: 100 }, "food")),
      ).toBeCloseTo(0);
    },
  );

  it("changes nothing for BLANK_STATISTICS", () => {
    expect(
      getLargestChange(getCorrection(BLANK_STATISTICS, { sceneId: "food" })),
    ).toBe(0);
  });

  it("prefers a style's targets to its scene's", () => {
    const style = { sceneId: "food", correction: { castRemoval: 0 } } as const;

    expect(getCorrection(measureChart(LAMPLIT_DINNER), style).warmthStops).toBe(
      0,
    );
  });
});

describe("the exposure", () => {
  it("brightens a dim party although its candles are clipped", () => {
    expect(correctChart(DIM_ROOM, "event").exposureStops).toBeGreaterThan(2);
  });

  it("keeps the same frame dark in Night", () => {
    const { exposureStops, shadowStops } = correctChart(DIM_ROOM, "night");

    expect(exposureStops + shadowStops).toBeLessThan(1.3);
  });

  it("does not wash out a lit face on a black ground", () => {
    expect(
      correctChart({ "#e0b49c": 15, "#080808": 85 }, "event").exposureStops,
    ).toBeLessThan(0.5);
  });

  it("hardly brightens a portrait whose small face is already lit", () => {
    const { exposureStops, shadowStops } = correctChart(
      { "#e0b49c": 6, "#303030": 94 },
      "portrait",
    );

    expect(exposureStops + shadowStops).toBeLessThan(0.5);
  });

  it("does not take a red bowl for a dark one", () => {
    expect(
      correctChart({ white: 2, "#c01018": 88, black: 10 }, "food")
        .exposureStops,
    ).toBeLessThan(0.2);
  });

  it("leaves dark skin in a dark portrait dark if a small area is white", () => {
    const { exposureStops, shadowStops } = correctChart(
      { "#604134": 35, "#eee": 2, "#181818": 63 },
      "portrait",
    );

    expect(exposureStops + shadowStops).toBeLessThan(0.7);
  });
});

describe("the shadows", () => {
  it("are lifted below a bright sky", () => {
    expect(
      correctChart({ "#f0f4ff": 40, "#283028": 55, black: 5 }, "travel")
        .shadowStops,
    ).toBeGreaterThan(1.2);
  });

  it("are hardly lifted if they are dark skin", () => {
    expect(
      correctChart({ "#f0f4ff": 40, "#3a312a": 55, black: 5 }, "travel")
        .shadowStops,
    ).toBeLessThan(0.35);
  });
});

describe("the white balance", () => {
  it("removes a lamp's cast from food", () => {
    expect(correctChart(LAMPLIT_DINNER, "food").warmthStops).toBeGreaterThan(
      0.9,
    );
  });

  it("finds the lamplight of a night street that is mostly black", () => {
    expect(
      correctChart({ white: 4, "#905014": 36, black: 60 }, "night").warmthStops,
    ).toBeGreaterThan(0.3);
  });

  it("keeps most of a sunset's warmth", () => {
    expect(correctChart(LAMPLIT_DINNER, "travel").warmthStops).toBeLessThan(
      0.4,
    );
  });
});

describe("the black point", () => {
  it("removes most of a gray haze", () => {
    expect(
      correctChart({ "#333": 30, "#bbb": 70 }, "travel").blackPoint,
    ).toEqual(new Array(3).fill(expect.closeTo(0.18)));
  });

  it("stays low if the darkest area is dark skin", () => {
    const { blackPoint } = correctChart(
      { "#604134": 40, "#ddd": 60 },
      "general",
    );

    expect(Math.max(...blackPoint)).toBeLessThan(0.05);
  });

  it("removes the blue of a blue haze, so the shadows take no cast", () => {
    const [red, , blue] = correctChart(
      { "#333a44": 30, "#bbb": 70 },
      "travel",
    ).blackPoint;

    expect(255 * (blue - red)).toBeGreaterThan(15);
  });
});
