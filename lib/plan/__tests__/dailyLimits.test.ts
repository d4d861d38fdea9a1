import { getRemainingCount } from "../dailyLimits";

describe("getRemainingCount", () => {
  const usageDays = [{ date: "2027-01-05", captures: 40, imports: 0 }];

  it("is never negative", () => {
    expect(getRemainingCount(usageDays, "camera", "2027-01-05")).toBe(0);
  });

  it("is the whole limit on a new date", () => {
    expect(getRemainingCount(usageDays, "camera", "2027-01-06")).toBe(10);
  });
});
