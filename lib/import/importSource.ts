import { ImageFormat } from "@shopify/react-native-skia";

import { DEFAULT_SCENE_ID, type SceneId } from "../catalog/scenes";
import { getStyle, type Style } from "../catalog/styles";
import type { SceneClassifier } from "../detection/sceneClassifier";
import { readMetadata } from "../imaging/readMetadata";
import { writeMetadata } from "../imaging/writeMetadata";
import {
  getUnstyledPath,
  isUnstyledFileDownscaled,
  type Photo,
} from "../photos/photo";
import { loadStill, type StillServices } from "../rendering/loadStill";
import type { Still } from "../rendering/renderStill";
import { discardFiles } from "../storage/discardFiles";
import type { FileStore, FileUri } from "../storage/fileStore";
import { prepareImport, type ImportServices } from "./prepareImport";

const BACKDROP_JPEG_QUALITY = 40;
const COPY_FILE_NAME = "source.jpg";

/** `openImport` takes ownership of the temporary file at `pickedUri`. */
export type ImportInput = { pickedUri: FileUri } | { photo: Photo };

export interface ImportSource {
  /** A file of `photo`, or a temporary file if `photo` is null. */
  uri: FileUri;
  /** The saved photo that is restyled. */
  photo: Photo | null;
  /** Cropped to `photo.aspectRatio`. */
  still: Still;
  /** A small data URI, so that the blurred backdrop need not decode `uri`. */
  backdropUri: string;
  isDownscaled: boolean;
  /** The result of `classifyImage`, which is null on failure. */
  suggestedSceneId: SceneId | null;
  initialStyle: Style;
}

export interface SourceDependencies extends ImportServices, StillServices {
  sceneClassifier: SceneClassifier;
  /** Returns the style last chosen for `sceneId`, or else its free style. */
  getSceneStyle: (sceneId: SceneId) => Style;
}

/** The caller disposes `still`. No temporary file remains after a rejection. */
export async function loadImportSource(
  input: ImportInput,
  dependencies: SourceDependencies,
): Promise<ImportSource> {
  const { fileStore, getSceneStyle, sceneClassifier } = dependencies;
  const [photo, uri] =
    "photo" in input
      ? [input.photo, fileStore.resolveUri(getUnstyledPath(input.photo))]
      : [null, await prepareImport(input.pickedUri, dependencies)];
  try {
    const still = await loadStill(
      uri,
      photo?.aspectRatio ?? null,
      dependencies,
    );
    const suggestedSceneId = await sceneClassifier.classifyImage(still.image);
    const backdropBase64 = still.smallImage.encodeToBase64(
      ImageFormat.JPEG,
      BACKDROP_JPEG_QUALITY,
    );
    return {
      uri,
      photo,
      still,
      backdropUri: `data:image/jpeg;base64,${backdropBase64}`,
      isDownscaled: photo !== null && isUnstyledFileDownscaled(photo),
      suggestedSceneId,
      initialStyle:
        photo === null
          ? getSceneStyle(suggestedSceneId ?? DEFAULT_SCENE_ID)
          : getStyle(photo.styleId),
    };
  } catch (error) {
    if (photo === null) await discardFiles(fileStore, [uri]);
    throw error;
  }
}

/**
 * Resolves to a temporary copy of the source's file. That of a saved photo gets
 * the record's `capturedAt`, since the files of version 1.0.0 hold no date.
 */
export async function copySourceFile(
  { uri, photo }: ImportSource,
  fileStore: FileStore,
): Promise<FileUri> {
  if (photo === null) return fileStore.copyToTemporaryFile(uri, COPY_FILE_NAME);
  const bytes = await fileStore.readBytes(uri);
  const { metadata, encoding } = await readMetadata(bytes);
  const { capturedAt } = photo;
  return fileStore.writeTemporaryFile(
    writeMetadata(bytes, { ...metadata, capturedAt }, encoding),
    COPY_FILE_NAME,
  );
}
