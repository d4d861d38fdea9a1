import type { Capture } from "../capture";
import { checkSaveEligibility } from "../checkSaveEligibility";

const CAPTURE: Capture = {
  source: "camera",
  styleId: "fresh",
  frameUris: [],
  isBurst: false,
  pressedAt: new Date(2027, 2, 10, 12),
};

function createUsage(captures: number, imports: number) {
  return [{ date: "2027-03-10", captures, imports }];
}

it("allows a free user's tenth capture", () => {
  expect(checkSaveEligibility(CAPTURE, false, createUsage(9, 5))).toBe(
    "allowed",
  );
});

it("refuses a free user's eleventh capture", () => {
  expect(checkSaveEligibility(CAPTURE, false, createUsage(10, 0))).toBe(
    "captureLimit",
  );
});

it("allows a free user's fifth import", () => {
  expect(
    checkSaveEligibility(
      { ...CAPTURE, source: "import" },
      false,
      createUsage(10, 4),
    ),
  ).toBe("allowed");
});

it("refuses a free user's sixth import", () => {
  expect(
    checkSaveEligibility(
      { ...CAPTURE, source: "import" },
      false,
      createUsage(0, 5),
    ),
  ).toBe("importLimit");
});

it("refuses a paid style to a free user", () => {
  expect(
    checkSaveEligibility({ ...CAPTURE, styleId: "candle" }, false, []),
  ).toBe("lockedStyle");
});

it("reports the limit before a locked style", () => {
  expect(
    checkSaveEligibility(
      { ...CAPTURE, styleId: "candle" },
      false,
      createUsage(10, 0),
    ),
  ).toBe("captureLimit");
});

it("allows a paid user a paid style past the limit", () => {
  expect(
    checkSaveEligibility(
      { ...CAPTURE, styleId: "candle" },
      true,
      createUsage(10, 5),
    ),
  ).toBe("allowed");
});
