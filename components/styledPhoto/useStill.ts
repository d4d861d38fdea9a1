import { useEffect, useState } from "react";

import type { AspectRatio } from "../../lib/imaging/aspectRatio";
import { logger } from "../../lib/logger";
import { loadStill } from "../../lib/rendering/loadStill";
import { disposeStill, type Still } from "../../lib/rendering/renderStill";
import type { FileUri } from "../../lib/storage/fileStore";
import { useAppCore } from "../AppCoreContext";

/** Loads and owns the still of the file at `uri`. It is null until a load succeeds. */
export function useStill(
  uri: FileUri,
  aspectRatio: AspectRatio | null,
): Still | null {
  const { services } = useAppCore();
  const [still, setStill] = useState<Still | null>(null);

  useEffect(() => {
    let isCurrent = true;
    loadStill(uri, aspectRatio, services).then(
      (loadedStill) =>
        isCurrent ? setStill(loadedStill) : disposeStill(loadedStill),
      (error: unknown) => logger.info("Failed to load a still", { uri, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [aspectRatio, services, uri]);

  useEffect(
    () => (still === null ? undefined : () => disposeStill(still)),
    [still],
  );

  return still;
}
