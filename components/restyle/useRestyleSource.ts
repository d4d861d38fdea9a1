import { useEffect, useState } from "react";

import type { AppCore } from "../../lib/appCore";
import type { SceneId } from "../../lib/detection/scenes";
import { ImportError, prepareImport } from "../../lib/imaging/prepareImport";
import { logger } from "../../lib/logger";
import { getUnstyledPath } from "../../lib/photos/photo";
import { discardFiles } from "../../lib/storage/discardFiles";
import type { PreviewImage } from "../../lib/styling/previewRenderer";
import { useAppCore } from "../AppCoreContext";
import type { RestyleInput } from "../routes";

const PREVIEW_LONG_EDGE = 1280;

export interface RestyleSource {
  uri: string;
  preview: PreviewImage;
  suggestedSceneId: SceneId;
}

export type RejectionReason = ImportError["reason"] | "unreadable";

type SourceState =
  | { status: "loading" }
  | { status: "ready"; source: RestyleSource }
  | { status: "rejected"; reason: RejectionReason };

/** Adds the file that the screen must delete when it closes to `temporaryUris`. */
async function loadSource(
  input: RestyleInput,
  { previewRenderer, sceneClassifier, services }: AppCore,
  temporaryUris: string[],
): Promise<RestyleSource> {
  if ("photo" in input) {
    const uri = services.fileStore.resolveUri(getUnstyledPath(input.photo));
    const preview = await previewRenderer.renderUnstyledPreview(
      uri,
      PREVIEW_LONG_EDGE,
    );
    return { uri, preview, suggestedSceneId: input.photo.sceneId };
  }
  const uri = await prepareImport(input.pickedUri, services);
  temporaryUris.push(uri);
  const preview = await previewRenderer.renderUnstyledPreview(
    uri,
    PREVIEW_LONG_EDGE,
  );
  return {
    uri,
    preview,
    suggestedSceneId: await sceneClassifier.classifyEncodedImage(preview.bytes),
  };
}

function getRejectionReason(error: unknown): RejectionReason {
  if (error instanceof ImportError) return error.reason;
  logger.error("Failed to decode the image to restyle", { error });
  return "unreadable";
}

export function useRestyleSource(input: RestyleInput): SourceState {
  const appCore = useAppCore();
  const [result, setResult] = useState<{
    input: RestyleInput;
    state: SourceState;
  } | null>(null);

  useEffect(() => {
    const temporaryUris: string[] = [];
    const loading = loadSource(input, appCore, temporaryUris).then(
      (source) => setResult({ input, state: { status: "ready", source } }),
      (error: unknown) =>
        setResult({
          input,
          state: { status: "rejected", reason: getRejectionReason(error) },
        }),
    );
    return () => {
      void loading.then(() =>
        discardFiles(appCore.services.fileStore, temporaryUris),
      );
    };
  }, [appCore, input]);

  return result?.input === input ? result.state : { status: "loading" };
}
