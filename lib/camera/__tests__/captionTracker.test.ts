import { createBitmap } from "../../../test/imageFixtures";
import { getStyle } from "../../catalog/styles";
import { measureImage } from "../../correction/measureImage";
import { createCaptionTracker, type CaptionTracker } from "../captionTracker";

const SIZE = { width: 64, height: 64 };
const DIM_STATISTICS = measureImage(
  createBitmap(SIZE, (x) => [x, x, x]).pixels,
  SIZE,
);

let tracker: CaptionTracker;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  tracker = createCaptionTracker();
});

function sampleDimScene(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) {
    tracker.addSample(DIM_STATISTICS, getStyle("clear"));
    jest.advanceTimersByTime(200);
  }
}

it("captions a dim scene once, for 2 s", () => {
  const changes: unknown[] = [];
  tracker.caption.subscribe((caption) => changes.push([Date.now(), caption]));
  sampleDimScene(30_000);
  expect(changes).toEqual([
    [600, "correction.brightened"],
    [2600, null],
  ]);
});

it("hides a visible caption on a reset", () => {
  sampleDimScene(1000);
  tracker.resetCaption();
  expect(tracker.caption.getState()).toBeNull();
});
