import { createCapture } from "../../../test/captureDriver";
import { getExportPolicy } from "../../plan/planRules";
import type { Plan } from "../../plan/planStore";
import { checkSaveEligibility } from "../checkSaveEligibility";

function createPlan(camera: number, imports: number): Plan {
  return {
    status: "free",
    exportPolicy: getExportPolicy("free", true),
    usageDate: "2027-03-10",
    remainingCounts: { camera, import: imports },
  };
}

it("allows a free user's tenth capture", () => {
  expect(checkSaveEligibility(createCapture(), createPlan(1, 0))).toBe(
    "allowed",
  );
});

it("refuses a free user's eleventh capture", () => {
  expect(checkSaveEligibility(createCapture(), createPlan(0, 5))).toBe(
    "captureLimit",
  );
});

it("allows a free user's fifth import", () => {
  const capture = createCapture({ source: "import" });
  expect(checkSaveEligibility(capture, createPlan(0, 1))).toBe("allowed");
});

it("refuses a free user's sixth import", () => {
  const capture = createCapture({ source: "import" });
  expect(checkSaveEligibility(capture, createPlan(10, 0))).toBe("importLimit");
});

it("refuses a paid style to a free user", () => {
  const capture = createCapture({ styleId: "candle" });
  expect(checkSaveEligibility(capture, createPlan(10, 5))).toBe("lockedStyle");
});

it("reports the limit before a locked style", () => {
  const capture = createCapture({ styleId: "candle" });
  expect(checkSaveEligibility(capture, createPlan(0, 5))).toBe("captureLimit");
});

it("allows a paid user a paid style past the limit", () => {
  const capture = createCapture({ styleId: "candle" });
  const plan: Plan = { ...createPlan(0, 0), status: "pro", usageDate: null };
  expect(checkSaveEligibility(capture, plan)).toBe("allowed");
});
