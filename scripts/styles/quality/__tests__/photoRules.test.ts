import { SCENE_IDS } from "../../../../lib/catalog/scenes";
import { STYLE_IDS, type StyleId } from "../../../../lib/catalog/styles";
import { measurePhotoRules, type RenderedPhoto } from "../photoRules";

const GRAY = [0.5, 0, 0];

/** Measures one gray pixel for each scene. `foodColors` replaces the OKLab of versions of the food photo. */
function findMeasurement(
  ruleName: string,
  label: string,
  foodColors: Partial<Record<StyleId, number[]>> = {},
) {
  const photos = SCENE_IDS.map((sceneId): RenderedPhoto => {
    const colors = sceneId === "food" ? foodColors : {};
    const versions = Object.fromEntries([
      ["unstyled", Float32Array.from(GRAY)],
      ...STYLE_IDS.map((id) => [id, Float32Array.from(colors[id] ?? GRAY)]),
    ]);
    return { sceneId, versions };
  });
  return measurePhotoRules(photos)[ruleName].find(
    (measurement) => measurement.label === label,
  );
}

it("measures the strength of a style on the photos of its own scene", () => {
  const measurement = findMeasurement("ΔE from unstyled", "fresh", {
    fresh: [0.53, 0, 0.04],
  });

  expect(measurement?.value).toBeCloseTo(0.05, 4);
});

it("reports a darker style as a negative lightness shift", () => {
  const measurement = findMeasurement("Lightness shift", "candle", {
    candle: [0.46, 0.1, 0.1],
  });

  expect(measurement?.value).toBeCloseTo(-0.04, 4);
});

it("compares two styles of a scene on the photos of that scene", () => {
  const measurement = findMeasurement("ΔE within a scene", "candle, linen", {
    linen: [0.58, 0, 0],
  });

  expect(measurement?.value).toBeCloseTo(0.08, 4);
});

it.each([
  ["ΔE between paid styles", "candle, linen"],
  ["ΔE between free styles", "clear, fresh"],
])("measures %s on the photos of all eight scenes", (ruleName, label) => {
  const measurement = findMeasurement(ruleName, label, {
    fresh: [0.58, 0, 0],
    linen: [0.58, 0, 0],
  });

  expect(measurement?.value).toBeCloseTo(0.01, 4);
});

it("sets no maximum strength for a monochrome style", () => {
  expect(findMeasurement("ΔE from unstyled", "ink")?.limits).toEqual({
    minimum: 0.05,
  });
});
