import type { Camera, CaptureKeyPhase } from "./camera";
import { BURST_DELAY_MS, type ShutterController } from "./shutterController";

/**
 * Presses `shutter` with the capture keys, which count as one key while several
 * are down. Returns the unsubscribe function, which cancels a press.
 */
export function subscribeToShutterKeys(
  camera: Pick<Camera, "addCaptureKeyListener">,
  shutter: ShutterController,
): () => void {
  let pressState: "none" | "short" | "long" = "none";
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;

  function handleKeyDown(): void {
    if (pressState !== "none") return;
    pressState = "short";
    shutter.startPress();
    longPressTimer = setTimeout(() => {
      pressState = "long";
      shutter.startBurst();
    }, BURST_DELAY_MS);
  }

  function handleKeyEnd(phase: Exclude<CaptureKeyPhase, "down">): void {
    if (pressState === "none") return;
    clearTimeout(longPressTimer);
    if (phase === "up" && pressState === "short") shutter.takePhoto();
    pressState = "none";
    shutter.endPress();
  }

  const removeListener = camera.addCaptureKeyListener((phase) =>
    phase === "down" ? handleKeyDown() : handleKeyEnd(phase),
  );
  return () => {
    removeListener();
    handleKeyEnd("cancel");
  };
}
