import type { Camera, CaptureKeyPhase } from "./camera";

export interface ShutterKeyHandlers {
  onPress(): void;
  onRelease(): void;
  /** The system or the unsubscribe function ended the press. */
  onCancel(): void;
}

/**
 * Merges the capture keys into one shutter: each `onPress` is followed by exactly
 * one `onRelease` or `onCancel`. Returns the unsubscribe function.
 */
export function subscribeToShutterKeys(
  camera: Pick<Camera, "addCaptureKeyListener">,
  { onPress, onRelease, onCancel }: ShutterKeyHandlers,
): () => void {
  const handlerByPhase = { down: onPress, up: onRelease, cancel: onCancel };
  let isPressed = false;

  function handlePhase(phase: CaptureKeyPhase): void {
    const isKeyDown = phase === "down";
    if (isKeyDown === isPressed) return;
    isPressed = isKeyDown;
    handlerByPhase[phase]();
  }

  const removeListener = camera.addCaptureKeyListener(handlePhase);
  return () => {
    removeListener();
    handlePhase("cancel");
  };
}
