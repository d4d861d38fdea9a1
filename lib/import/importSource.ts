import type { SceneId } from "../catalog/scenes";
import type { SceneClassifier } from "../detection/sceneClassifier";
import {
  getUnstyledPath,
  isUnstyledFileDownscaled,
  type Photo,
} from "../photos/photo";
import type {
  PreviewImage,
  PreviewRenderer,
} from "../rendering/previewRenderer";
import { discardFiles } from "../storage/discardFiles";
import type { FileUri } from "../storage/fileStore";
import { prepareImport, type ImportServices } from "./prepareImport";

const PREVIEW_LONG_EDGE = 1280;

/** `openImport` takes ownership of the temporary file at `pickedUri`. */
export type ImportInput = { pickedUri: FileUri } | { photo: Photo };

export interface ImportSource {
  /** A file of `photo`, or a temporary file if `photo` is null. */
  uri: FileUri;
  /** The saved photo that is restyled. */
  photo: Photo | null;
  preview: PreviewImage;
  isDownscaled: boolean;
  suggestedSceneId: SceneId;
}

export interface SourceDependencies extends ImportServices {
  previewRenderer: PreviewRenderer;
  sceneClassifier: SceneClassifier;
}

/** No temporary file remains after a rejection. */
export async function loadImportSource(
  input: ImportInput,
  dependencies: SourceDependencies,
): Promise<ImportSource> {
  const { fileStore, previewRenderer, sceneClassifier } = dependencies;
  const [photo, uri] =
    "photo" in input
      ? [input.photo, fileStore.resolveUri(getUnstyledPath(input.photo))]
      : [null, await prepareImport(input.pickedUri, dependencies)];
  try {
    const preview = await previewRenderer.renderUnstyledPreview(
      uri,
      PREVIEW_LONG_EDGE,
    );
    return {
      uri,
      photo,
      preview,
      isDownscaled: photo !== null && isUnstyledFileDownscaled(photo),
      suggestedSceneId:
        photo?.sceneId ??
        (await sceneClassifier.classifyEncodedImage(preview.bytes)),
    };
  } catch (error) {
    if (photo === null) await discardFiles(fileStore, [uri]);
    throw error;
  }
}
