import { getStyle } from "../../catalog/styles";
import { getExportPolicy, isStyleLocked } from "../planRules";

it("limits a free export to 2048 px with a watermark and no original", () => {
  expect(getExportPolicy("free", true)).toEqual({
    maximumLongEdge: 2048,
    hasWatermark: true,
    keepsOriginal: false,
  });
});

it.each([true, false])(
  "gives a paid export full quality and follows keepOriginals %s",
  (keepOriginals) => {
    expect(getExportPolicy("pro", keepOriginals)).toEqual({
      maximumLongEdge: null,
      hasWatermark: false,
      keepsOriginal: keepOriginals,
    });
  },
);

it("keeps an unverified user's original even if keepOriginals is off", () => {
  expect(getExportPolicy("unverified", false)).toEqual({
    maximumLongEdge: 2048,
    hasWatermark: true,
    keepsOriginal: true,
  });
});

it.each([
  ["fresh", "free", false],
  ["linen", "free", true],
  ["linen", "unverified", true],
  ["linen", "pro", false],
] as const)(
  "gives %s on the %s plan isStyleLocked %s",
  (styleId, status, expected) => {
    expect(isStyleLocked(getStyle(styleId), status)).toBe(expected);
  },
);
