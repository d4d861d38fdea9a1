import { getStyle } from "../catalog/styles";
import {
  readMetadata,
  type PhotoMetadata,
  type PixelEncoding,
} from "../imaging/readMetadata";
import { sanitizeJpeg, writeMetadata } from "../imaging/writeMetadata";
import { formatLocalDateTime } from "../localTime";
import { getPhotoPaths, type Photo } from "../photos/photo";
import { convertToSrgbJpeg } from "../rendering/convertToSrgbJpeg";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import type { ExportRunner } from "../rendering/exportRunner";
import type { DocumentPath, FileStore } from "../storage/fileStore";
import type { ExportJob } from "./exportJob";

export interface PhotoFileServices {
  exportRunner: ExportRunner;
  fileStore: FileStore;
}

type PhotoFile = [path: DocumentPath, bytes: Uint8Array];

interface Source {
  bytes: Uint8Array;
  metadata: PhotoMetadata & { capturedAt: string };
  encoding: PixelEncoding;
}

async function readSource(
  job: ExportJob,
  fileStore: FileStore,
): Promise<Source> {
  const bytes = await fileStore.readBytes(fileStore.resolveUri(job.sourcePath));
  const { metadata, encoding } = await readMetadata(bytes);
  // The camera's own date can lack the milliseconds that order a burst.
  const importedDate = job.source === "import" ? metadata.capturedAt : null;
  const capturedAt =
    importedDate ?? formatLocalDateTime(new Date(job.createdAt));
  return { bytes, metadata: { ...metadata, capturedAt }, encoding };
}

/** Returns the whole frame. Only a source that is not a JPEG is decoded for it. */
async function createOriginal(
  { bytes, metadata, encoding }: Source,
  exportRunner: ExportRunner,
): Promise<Uint8Array> {
  const losslessCopy = sanitizeJpeg(bytes, metadata, encoding);
  if (losslessCopy !== null) return losslessCopy;
  const converted = await convertToSrgbJpeg(exportRunner, bytes, null);
  return writeMetadata(converted.bytes, metadata);
}

/** Rejects only after every write has ended, so that the caller can delete all files. */
async function writeFiles(
  files: PhotoFile[],
  fileStore: FileStore,
): Promise<void> {
  const writes = files.map(([path, bytes]) =>
    fileStore.writeBytes(path, bytes),
  );
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/** Renders `job` to its files and returns the record that names them. */
export async function writePhotoFiles(
  job: ExportJob,
  style: LoadedStyle,
  { exportRunner, fileStore }: PhotoFileServices,
): Promise<Photo> {
  const { maximumLongEdge, hasWatermark, keepsOriginal } = job.policy;
  const source = await readSource(job, fileStore);
  const { metadata } = source;
  const { styled, unstyledCopy, thumbnail, sharpness } =
    await exportRunner.runExport({
      sourceBytes: source.bytes,
      settings: job.renderSettings,
      maximumLongEdge,
      style,
      hasWatermark,
      grainSeed: Math.random(),
      measuresSharpness: job.burstId !== null,
    });

  const paths = getPhotoPaths(job.id);
  const files: PhotoFile[] = [
    [paths.styledPath, writeMetadata(styled.bytes, metadata)],
    [paths.unstyledPreviewPath, writeMetadata(unstyledCopy.bytes, metadata)],
    [paths.thumbPath, thumbnail.bytes],
  ];
  if (keepsOriginal)
    files.push([
      paths.originalPath,
      await createOriginal(source, exportRunner),
    ]);
  await writeFiles(files, fileStore);

  return {
    id: job.id,
    createdAt: job.createdAt,
    capturedAt: metadata.capturedAt,
    ...paths,
    originalPath: keepsOriginal ? paths.originalPath : null,
    source: job.source,
    sceneId: getStyle(job.renderSettings.styleId).sceneId,
    ...job.renderSettings,
    burstId: job.burstId,
    width: styled.width,
    height: styled.height,
    watermarked: hasWatermark,
    sharpness,
    isInLibrary: false,
  };
}
