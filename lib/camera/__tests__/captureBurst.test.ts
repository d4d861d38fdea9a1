import { logger } from "../../logger";
import { captureBurst } from "../captureBurst";

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(logger, "info").mockImplementation();
});

async function runBurst(capturePhoto: () => Promise<`file:${string}`>) {
  const [frameUris] = await Promise.all([
    captureBurst({
      capturePhoto,
      signal: new AbortController().signal,
      onFrameCaptured: () => {},
    }),
    jest.runAllTimersAsync(),
  ]);
  return frameUris;
}

it("starts a frame every 200 ms, whatever a capture takes below that", async () => {
  const frameUris = await runBurst(() => {
    const startTime = `file:${Date.now()}` as const;
    return new Promise((resolve) => setTimeout(() => resolve(startTime), 120));
  });
  expect(frameUris.slice(0, 3)).toEqual(["file:0", "file:200", "file:400"]);
});

it("ends on abort without waiting for a timer", async () => {
  const controller = new AbortController();
  const frameUris = await captureBurst({
    capturePhoto: async () => "file:frame" as const,
    signal: controller.signal,
    onFrameCaptured: () => controller.abort(),
  });
  expect(frameUris).toEqual(["file:frame" as const]);
});

it("stops at 10 frames", async () => {
  expect(await runBurst(async () => "file:frame" as const)).toHaveLength(10);
});

it("keeps the frames before a failed one", async () => {
  const capturePhoto = jest
    .fn()
    .mockResolvedValueOnce("first")
    .mockRejectedValue(new Error("closed"));
  expect(await runBurst(capturePhoto)).toEqual(["first"]);
});

it("rejects if the first frame fails", async () => {
  await expect(
    runBurst(() => Promise.reject(new Error("closed"))),
  ).rejects.toThrow("closed");
});
