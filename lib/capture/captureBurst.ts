import { logger } from "../logger";

export const MAXIMUM_BURST_FRAME_COUNT = 10;
const FRAME_INTERVAL_MS = 200;

interface BurstOptions {
  capturePhoto: () => Promise<string>;
  /** Checked before every frame but the first. */
  shouldContinue: () => boolean;
  onFrameCaptured: (frameCount: number) => void;
}

/**
 * Captures frames in sequence at up to 5 fps and resolves to their URIs. A
 * failed frame ends the burst, which rejects only if that frame is the first.
 */
export async function captureBurst({
  capturePhoto,
  shouldContinue,
  onFrameCaptured,
}: BurstOptions): Promise<string[]> {
  const frameUris: string[] = [];
  try {
    do {
      const interval = new Promise((resolve) =>
        setTimeout(resolve, FRAME_INTERVAL_MS),
      );
      frameUris.push(await capturePhoto());
      onFrameCaptured(frameUris.length);
      await interval;
    } while (frameUris.length < MAXIMUM_BURST_FRAME_COUNT && shouldContinue());
  } catch (error) {
    if (frameUris.length === 0) throw error;
    logger.info("A failed capture ended the burst", {
      frameCount: frameUris.length,
      error,
    });
  }
  return frameUris;
}
