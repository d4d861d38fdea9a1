import {
  formatLocalDate,
  formatLocalDateTime,
  parseAsLocalTime,
} from "../localTime";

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

describe("formatLocalDateTime", () => {
  it("uses the offset in force on that date", () => {
    expect(formatLocalDateTime(new Date("2027-07-01T02:00:00.007Z"))).toBe(
      "2027-06-30T22:00:00.007-04:00",
    );
  });

  it("formats a positive offset with minutes", () => {
    const time = new Date("2027-07-01T02:00:00Z");
    jest.spyOn(time, "getTimezoneOffset").mockReturnValue(-345);
    expect(formatLocalDateTime(time)).toBe("2027-07-01T07:45:00.000+05:45");
  });
});

describe("parseAsLocalTime", () => {
  it("keeps the date and time of another time zone", () => {
    expect(parseAsLocalTime("2019-07-14T02:30:05.000+05:30")).toEqual(
      new Date(2019, 6, 14, 2, 30, 5),
    );
  });
});
