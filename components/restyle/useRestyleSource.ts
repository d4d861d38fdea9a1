import { useEffect, useState } from "react";

import type { AppCore } from "../../lib/appCore";
import type { SceneId } from "../../lib/catalog/scenes";
import { ImportError, prepareImport } from "../../lib/import/prepareImport";
import { logger } from "../../lib/logger";
import { getUnstyledPath } from "../../lib/photos/photo";
import type { PreviewImage } from "../../lib/rendering/previewRenderer";
import { discardFiles } from "../../lib/storage/discardFiles";
import type { FileUri } from "../../lib/storage/fileStore";
import { useAppCore } from "../AppCoreContext";
import type { RestyleInput } from "../routes";

const PREVIEW_LONG_EDGE = 1280;

export interface RestyleSource {
  uri: FileUri;
  preview: PreviewImage;
  /** True for a saved photo that has no original. */
  isReducedCopy: boolean;
  suggestedSceneId: SceneId;
}

export type RejectionReason = ImportError["reason"] | "unreadable";

type SourceState =
  | { status: "loading" }
  | { status: "ready"; source: RestyleSource }
  | { status: "rejected"; reason: RejectionReason };

async function resolveSourceUri(
  input: RestyleInput,
  { services }: AppCore,
): Promise<FileUri> {
  return "photo" in input
    ? services.fileStore.resolveUri(getUnstyledPath(input.photo))
    : prepareImport(input.pickedUri, services);
}

async function loadSource(
  uri: FileUri,
  input: RestyleInput,
  { previewRenderer, sceneClassifier }: AppCore,
): Promise<RestyleSource> {
  const photo = "photo" in input ? input.photo : undefined;
  const preview = await previewRenderer.renderUnstyledPreview(
    uri,
    PREVIEW_LONG_EDGE,
  );
  return {
    uri,
    preview,
    isReducedCopy: photo?.originalPath === null,
    suggestedSceneId:
      photo?.sceneId ??
      (await sceneClassifier.classifyEncodedImage(preview.bytes)),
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
    let sourceUri: FileUri | null = null;
    const loading = resolveSourceUri(input, appCore)
      .then((uri) => {
        sourceUri = uri;
        return loadSource(uri, input, appCore);
      })
      .then(
        (source) => setResult({ input, state: { status: "ready", source } }),
        (error: unknown) =>
          setResult({
            input,
            state: { status: "rejected", reason: getRejectionReason(error) },
          }),
      );
    return () => {
      void loading.then(async () => {
        if ("photo" in input || sourceUri === null) return;
        await discardFiles(appCore.services.fileStore, [sourceUri]);
      });
    };
  }, [appCore, input]);

  return result?.input === input ? result.state : { status: "loading" };
}
