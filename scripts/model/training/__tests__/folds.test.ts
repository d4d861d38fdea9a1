import { assignFolds } from "../folds";

it("gives each of the four largest sources a fold, and the rest the last", () => {
  expect(assignFolds([..."xaabbbccddy"])).toEqual([
    4, 1, 1, 0, 0, 0, 2, 2, 3, 3, 4,
  ]);
});

it("rejects fewer sources than folds", () => {
  expect(() => assignFolds(["a", "b"])).toThrow(
    "at least 5 sources, received 2",
  );
});
