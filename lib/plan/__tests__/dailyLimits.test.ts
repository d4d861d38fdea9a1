import { formatLocalDate, getRemainingCount } from "../dailyLimits";

// test/jest/globalSetup.js sets the time zone to America/New_York.

describe("formatLocalDate", () => {
  it("pads the month and the day", () => {
    expect(formatLocalDate(new Date(2027, 0, 5))).toBe("2027-01-05");
  });

  it.each([
    ["23", "2027-03-15T04:00:00Z", "2027-03-14", "2027-03-15"],
    ["25", "2027-11-08T05:00:00Z", "2027-11-07", "2027-11-08"],
  ])(
    "changes at the local midnight that ends a %s hour day",
    (_hourCount, midnight, expectedBefore, expectedAfter) => {
      const dates = [-1, 0].map((offsetMs) =>
        formatLocalDate(new Date(Date.parse(midnight) + offsetMs)),
      );
      expect(dates).toEqual([expectedBefore, expectedAfter]);
    },
  );

  it("stays Gregorian ASCII where the locale has other digits and another calendar", () => {
    const date = new Date(2027, 0, 5);
    const persianFormat = new Intl.DateTimeFormat("fa-IR");
    jest
      .spyOn(date, "toLocaleDateString")
      .mockReturnValue(persianFormat.format(date));
    jest.spyOn(Intl, "DateTimeFormat").mockReturnValueOnce(persianFormat);
    expect(formatLocalDate(date)).toBe("2027-01-05");
  });
});

describe("getRemainingCount", () => {
  const usageDays = [{ date: "2027-01-05", captures: 40, imports: 0 }];

  it("is never negative", () => {
    expect(getRemainingCount(usageDays, "camera", new Date(2027, 0, 5))).toBe(
      0,
    );
  });

  it("is the whole limit on a new date", () => {
    expect(getRemainingCount(usageDays, "camera", new Date(2027, 0, 6))).toBe(
      10,
    );
  });
});
