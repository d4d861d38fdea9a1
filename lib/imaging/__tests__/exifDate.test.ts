import { parseExifDate } from "../exifDate";

describe("parseExifDate", () => {
  it("keeps the offset of the source", () => {
    expect(parseExifDate("2019:07:14 18:30:05", "", "+05:30")).toBe(
      "2019-07-14T18:30:05.000+05:30",
    );
  });

  it.each([
    ["2019:07:14 18:30:05", "2019-07-14T18:30:05.000-04:00"],
    ["2019:01:14 18:30:05", "2019-01-14T18:30:05.000-05:00"],
  ])(
    "gives %s without an offset the device's offset on that date",
    (dateTime, expected) => {
      expect(parseExifDate(dateTime)).toBe(expected);
    },
  );

  it.each(["   :  ", "+99:00", "0530"])(
    "ignores the malformed offset %j",
    (offset) => {
      expect(parseExifDate("2019:07:14 18:30:05", "", offset)).toBe(
        "2019-07-14T18:30:05.000-04:00",
      );
    },
  );

  it.each([
    ["5", "500"],
    ["05  ", "050"],
    ["123456", "123"],
  ])("reads the subseconds %j as %s ms", (subseconds, expected) => {
    expect(parseExifDate("2019:07:14 18:30:05", subseconds, "+00:00")).toBe(
      `2019-07-14T18:30:05.${expected}+00:00`,
    );
  });

  it.each(["2019-07-14T18:30:05", "2019/07/14 18:30:05"])(
    "accepts the separators of %s",
    (dateTime) => {
      expect(parseExifDate(dateTime)).toBe("2019-07-14T18:30:05.000-04:00");
    },
  );

  it.each([
    "",
    "0000:00:00 00:00:00",
    "    :  :     :  :  ",
    "2019:02:30 18:30:05",
    "2019:07:14 25:30:05",
    "Sun Jul 14 18:30:05 2019",
  ])("returns null for %j", (dateTime) => {
    expect(parseExifDate(dateTime, "", "+00:00")).toBeNull();
  });
});
