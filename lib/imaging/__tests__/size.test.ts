import { fitSize, limitLongEdge } from "../size";

describe("limitLongEdge", () => {
  it("scales a 12 MP size down to the maximum long edge", () => {
    expect(limitLongEdge({ width: 3024, height: 4032 }, 2048)).toEqual({
      width: 1536,
      height: 2048,
    });
  });

  it("does not upscale", () => {
    expect(limitLongEdge({ width: 800, height: 600 }, 2048)).toEqual({
      width: 800,
      height: 600,
    });
  });

  it("keeps a short edge of at least 1 px", () => {
    expect(limitLongEdge({ width: 9000, height: 1 }, 2048).height).toBe(1);
  });
});

describe("fitSize", () => {
  it("fits a landscape size to the width of portrait bounds", () => {
    expect(
      fitSize({ width: 40, height: 30 }, { width: 400, height: 800 }),
    ).toEqual({ width: 400, height: 300 });
  });
});
