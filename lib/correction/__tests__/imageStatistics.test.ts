import { BLANK_STATISTICS, easeStatistics } from "../imageStatistics";
import { measureChart } from "./charts";

function easeWarmth(frameCount: number, frameIntervalMs: number) {
  const target = { ...BLANK_STATISTICS, warmthStops: 1 };
  let statistics = BLANK_STATISTICS;
  for (let index = 0; index < frameCount; index++) {
    statistics = easeStatistics(statistics, target, frameIntervalMs);
  }
  return statistics.warmthStops;
}

describe("easeStatistics", () => {
  it("covers less than a tenth of a change in the first frame", () => {
    expect(easeWarmth(1, 33)).toBeLessThan(0.1);
  });

  it.each([15, 30, 60])(
    "covers 99%% of a change in 0.8 s at %i fps",
    (frameRate) => {
      expect(easeWarmth(0.8 * frameRate, 1000 / frameRate)).toBeCloseTo(0.995);
    },
  );

  it("reaches every field of the target after a long pause", () => {
    const target = measureChart({ "#604134": 50, "#db9": 48, "#223": 2 });

    const eased = easeStatistics(BLANK_STATISTICS, target, Infinity);

    for (const name of Object.keys(target) as (keyof typeof target)[]) {
      expect([eased[name]].flat()).toEqual(
        [target[name]].flat().map((value) => expect.closeTo(value, 6)),
      );
    }
  });
});
