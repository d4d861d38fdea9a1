import { createI18n } from "../createI18n";
import { formatDay } from "../formatDay";

it.each([
  [new Date(2027, 2, 15, 0, 0), "Today"],
  // March 14 has 23 hours in the tests' time zone.
  [new Date(2027, 2, 14, 0, 0), "Yesterday"],
  [new Date(2027, 2, 13, 23, 59), "Saturday, Mar 13"],
  [new Date(2026, 11, 31), "Dec 31, 2026"],
])("formats %s as %s on March 15, 2027", (date, expected) => {
  expect(
    formatDay(createI18n("en").t, date, new Date(2027, 2, 15, 0, 30)),
  ).toBe(expected);
});
