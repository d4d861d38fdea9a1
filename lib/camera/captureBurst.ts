export const MAXIMUM_BURST_FRAME_COUNT = 10;
const FRAME_INTERVAL_MS = 200;

/** Resolves early on abort, since Android runs no timers in the background. */
function waitUntil(time: number, signal: AbortSignal): Promise<unknown> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    setTimeout(resolve, Math.max(0, time - performance.now()));
    signal.addEventListener("abort", resolve);
  });
}

/**
 * Calls `captureFrame` in sequence at up to 5 fps, at least once and until
 * `signal` aborts. Rejects as soon as a call does.
 */
export async function captureBurst(
  captureFrame: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  let frameTime = performance.now();
  await captureFrame();
  for (let index = 1; index < MAXIMUM_BURST_FRAME_COUNT; index++) {
    // Counting from the scheduled time keeps timer delays from accumulating.
    frameTime = Math.max(frameTime + FRAME_INTERVAL_MS, performance.now());
    await waitUntil(frameTime, signal);
    if (signal.aborted) return;
    await captureFrame();
  }
}
