import { assignFolds } from "../folds";

/** Returns the fold index of one photo per letter of `sources`. */
function listFoldIndices(sources: string) {
  const photos = [...sources].map((source) => ({
    filePath: "photo.jpg",
    sceneId: "food" as const,
    source,
  }));
  return assignFolds(photos).map(({ foldIndex }) => foldIndex);
}

it("the four largest sources get a fold each, and the rest share the last", () => {
  expect(listFoldIndices("xaabbbccddy")).toEqual([
    4, 1, 1, 0, 0, 0, 2, 2, 3, 3, 4,
  ]);
});

it("fewer sources than folds are rejected", () => {
  expect(() => listFoldIndices("ab")).toThrow("at least 5 sources, received 2");
});
