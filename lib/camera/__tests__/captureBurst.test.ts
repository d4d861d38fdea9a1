import { captureBurst } from "../captureBurst";

beforeEach(() => jest.useFakeTimers({ now: 0 }));

/** Runs a whole burst. Frames beyond `durationsMs` take no time. */
async function listStartTimes(durationsMs: number[]) {
  const startTimes: number[] = [];
  const captureFrame = () =>
    new Promise<void>((resolve) => {
      setTimeout(resolve, durationsMs[startTimes.length]);
      startTimes.push(Date.now());
    });
  void captureBurst(captureFrame, new AbortController().signal);
  await jest.runAllTimersAsync();
  return startTimes;
}

it("starts a frame every 200 ms, whatever a capture takes below that", async () => {
  expect((await listStartTimes([120, 40])).slice(0, 3)).toEqual([0, 200, 400]);
});

it("does not exceed 5 fps after a slow frame", async () => {
  expect((await listStartTimes([900])).slice(0, 3)).toEqual([0, 900, 1100]);
});

it("stops at 10 frames", async () => {
  expect(await listStartTimes([])).toHaveLength(10);
});

it("ends on abort without waiting for a timer", async () => {
  const controller = new AbortController();
  const captureFrame = jest.fn(async () => controller.abort());
  await captureBurst(captureFrame, controller.signal);
  expect(captureFrame).toHaveBeenCalledTimes(1);
});
