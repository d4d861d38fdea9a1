import {
  debounceCaption,
  getCorrectionCaption,
  INITIAL_CAPTION_STATE,
  type CorrectionCaption,
} from "../caption";
import type { Correction } from "../getCorrection";

const SLIGHT_CORRECTION: Correction = {
  blackPoint: [0.02, 0.02, 0.02],
  whitePoint: 1,
  warmthStops: 0.1,
  exposureStops: 0.2,
  shadowStops: 0.2,
};

describe("getCorrectionCaption", () => {
  it.each<[Partial<Correction>, string]>([
    [{ exposureStops: 1 }, "correction.brightened"],
    [{ whitePoint: 0.7 }, "correction.brightened"],
    [{ shadowStops: 1 }, "correction.shadowsLifted"],
    [{ warmthStops: 0.6 }, "correction.warmLightBalanced"],
    [{ blackPoint: [0.1, 0.1, 0.1] }, "correction.hazeCleared"],
  ])("describes %j as %s", (changes, expected) => {
    expect(getCorrectionCaption({ ...SLIGHT_CORRECTION, ...changes })).toBe(
      expected,
    );
  });

  it("returns null for a correction too small to see", () => {
    expect(getCorrectionCaption(SLIGHT_CORRECTION)).toBeNull();
  });

  it("does not call cool light warm", () => {
    expect(
      getCorrectionCaption({ ...SLIGHT_CORRECTION, warmthStops: -0.6 }),
    ).toBeNull();
  });

  it("names the larger of two visible changes", () => {
    expect(
      getCorrectionCaption({
        ...SLIGHT_CORRECTION,
        exposureStops: 0.6,
        warmthStops: 1,
      }),
    ).toBe("correction.warmLightBalanced");
  });
});

describe("debounceCaption", () => {
  const CAPTIONS: Record<string, CorrectionCaption | null> = {
    B: "correction.brightened",
    H: "correction.hazeCleared",
    "-": null,
  };

  /** Each character is one sample, 200 ms after the previous one. */
  function listVisibleCaptions(samples: string) {
    let state = INITIAL_CAPTION_STATE;
    return [...samples]
      .map((symbol, index) => {
        state = debounceCaption(state, CAPTIONS[symbol], index * 200);
        return Object.keys(CAPTIONS).find(
          (key) => CAPTIONS[key] === state.visibleCaption,
        );
      })
      .join("");
  }

  it("shows a lasting caption once, for 2 s, after 0.6 s", () => {
    expect(listVisibleCaptions("B".repeat(100))).toMatch(/^-{3}B{10}-+$/);
  });

  it("shows nothing while the caption flickers", () => {
    expect(listVisibleCaptions("BB-BBHHB-HH-")).toMatch(/^-+$/);
  });

  it("finishes one caption before it shows the next", () => {
    expect(listVisibleCaptions("BBBB" + "H".repeat(25))).toMatch(
      /^-{3}B{10}H{10}-+$/,
    );
  });

  it("does not repeat a caption within 10 s", () => {
    expect(listVisibleCaptions("BBBBB-----".repeat(5))).toMatch(
      /^-{3}B{10}-+$/,
    );
  });

  it("repeats a caption that returns after 10 s", () => {
    expect(listVisibleCaptions("BBBB" + "-".repeat(50) + "BBBB")).toMatch(
      /^-{3}B{10}-+B$/,
    );
  });
});
