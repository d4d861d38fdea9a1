import { logger } from "../logger";

export const MAXIMUM_BURST_FRAME_COUNT = 10;
const FRAME_INTERVAL_MS = 200;

interface BurstOptions {
  capturePhoto: () => Promise<string>;
  /** Ends the burst, which always has at least one frame. */
  signal: AbortSignal;
  onFrameCaptured: (frameCount: number) => void;
}

/** Resolves early on abort, since Android runs no timers in the background. */
function waitForNextFrame(signal: AbortSignal): Promise<unknown> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    setTimeout(resolve, FRAME_INTERVAL_MS);
    signal.addEventListener("abort", resolve);
  });
}

/**
 * Captures frames in sequence at up to 5 fps and resolves to their URIs. A
 * failed frame ends the burst, which rejects only if that frame is the first.
 */
export async function captureBurst({
  capturePhoto,
  signal,
  onFrameCaptured,
}: BurstOptions): Promise<string[]> {
  const frameUris: string[] = [];
  try {
    do {
      const interval = waitForNextFrame(signal);
      frameUris.push(await capturePhoto());
      onFrameCaptured(frameUris.length);
      await interval;
    } while (frameUris.length < MAXIMUM_BURST_FRAME_COUNT && !signal.aborted);
  } catch (error) {
    if (frameUris.length === 0) throw error;
    logger.info("A failed capture ended the burst", {
      frameCount: frameUris.length,
      error,
    });
  }
  return frameUris;
}
