import { logger } from "../logger";
import type { FileUri } from "../storage/fileStore";

export const MAXIMUM_BURST_FRAME_COUNT = 10;
const FRAME_INTERVAL_MS = 200;

interface BurstOptions {
  capturePhoto: () => Promise<FileUri>;
  /** Ends the burst, which always has at least one frame. */
  signal: AbortSignal;
  onFrameCaptured: (frameCount: number) => void;
}

/** Resolves early on abort, since Android runs no timers in the background. */
function waitUntil(time: number, signal: AbortSignal): Promise<unknown> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    setTimeout(resolve, Math.max(0, time - performance.now()));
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
}: BurstOptions): Promise<FileUri[]> {
  const frameUris: FileUri[] = [];
  const startTime = performance.now();
  try {
    do {
      frameUris.push(await capturePhoto());
      onFrameCaptured(frameUris.length);
      // Times count from the start, so that late timers do not add up.
      await waitUntil(startTime + frameUris.length * FRAME_INTERVAL_MS, signal);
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
