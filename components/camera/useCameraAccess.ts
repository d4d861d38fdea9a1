import { useEffect, useState } from "react";

import { logger } from "../../lib/logger";
import { useAppCore } from "../AppCoreContext";

/** Prompts once per launch, since Android reports a first denial as undecided. */
export function useCameraAccess(): "granted" | "prompting" | "denied" {
  const { isGranted, canRequest, requestPermission } =
    useAppCore().services.camera.usePermission();
  const [isPrompting, setIsPrompting] = useState(canRequest);

  useEffect(() => {
    if (!isPrompting) return;
    void requestPermission()
      .catch((error: unknown) =>
        logger.error("Failed to request the camera permission", { error }),
      )
      .then(() => setIsPrompting(false));
  }, [isPrompting, requestPermission]);

  if (isGranted) return "granted";
  return isPrompting ? "prompting" : "denied";
}
