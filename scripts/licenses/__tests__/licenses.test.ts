import licenses from "../../../assets/licenses.json";
import { dependencies } from "../../../package.json";

it("lists every dependency; `npm run build:licenses` updates the list", () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

it.each(licenses.filter(({ license }) => license === "MPL-2.0"))(
  "tells users where to get the source code of $name",
  ({ text }) => {
    expect(text).toMatch(/^The source code of .+ is available at https:/);
  },
);

it("has no comment marker or horizontal rule in a text", () => {
  const decoratedLicenses = licenses.filter(({ text }) =>
    /\/\/ |[-=*]{3}/.test(text),
  );
  expect(decoratedLicenses.map(({ name }) => name)).toEqual([]);
});

it("starts a paragraph at each of the 3 clauses of Skia's license", () => {
  const { text } = licenses.find(({ name }) => name === "Skia")!;
  expect(text.match(/\n\n\* /g)).toHaveLength(3);
});
