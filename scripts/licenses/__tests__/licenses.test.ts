import licenses from "../../../assets/licenses.json";
import { dependencies } from "../../../package.json";

it("lists every dependency; `npm run build:licenses` updates the list", () => {
  expect(licenses.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
