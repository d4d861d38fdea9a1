import { assert, double, integer, property, tuple } from "fast-check";

import { getGrayLevel, mapChannels, type Channels } from "../../color";
import { compressChroma, moveWithinGamut } from "../gamut";
import { getChroma, getHueAngle } from "../vectorscope";

function createColorArbitrary(min: number, max: number) {
  const channel = integer({ min, max }).map((code) => code / 255);
  return tuple(channel, channel, channel);
}

function isInGamut(color: Channels) {
  return color.every((value) => value > -1e-9 && value < 1 + 1e-9);
}

function scaleChroma(color: Channels, gain: number) {
  const grayLevel = getGrayLevel(color);
  const target = mapChannels(
    color,
    (value) => grayLevel + (value - grayLevel) * gain,
  );
  return compressChroma(target, color);
}

describe("compressChroma", () => {
  const orange: Channels = [0.95, 0.4, 0.1];

  it("stays in gamut at any gain", () => {
    assert(
      property(
        createColorArbitrary(0, 255),
        double({ min: 0, max: 10, noNaN: true }),
        (color, gain) => isInGamut(scaleChroma(color, gain)),
      ),
    );
  });

  it("keeps the hue of a color next to the gamut boundary", () => {
    expect(getHueAngle(scaleChroma(orange, 2))).toBeCloseTo(
      getHueAngle(orange),
    );
  });

  it("keeps two targets apart that are both out of gamut", () => {
    expect(getChroma(scaleChroma(orange, 2))).toBeGreaterThan(
      getChroma(scaleChroma(orange, 1.4)) + 1 / 255,
    );
  });
});

describe("moveWithinGamut", () => {
  it("stays in gamut for any target", () => {
    assert(
      property(
        createColorArbitrary(0, 255),
        createColorArbitrary(-255, 510),
        (color, target) => isInGamut(moveWithinGamut(color, target)),
      ),
    );
  });

  it("reaches a near target that is far from the gamut boundary", () => {
    const [red] = moveWithinGamut([0.5, 0.5, 0.5], [0.55, 0.5, 0.5]);

    expect(red).toBeCloseTo(0.55, 3);
  });
});
