import { getStyle } from "../catalog/styles";
import type { ImageConverter } from "../imaging/imageConverter";
import { isJpeg } from "../imaging/jpegSegments";
import {
  readMetadata,
  type PhotoMetadata,
  type PixelEncoding,
} from "../imaging/readMetadata";
import { limitLongEdge, type Size } from "../imaging/size";
import { sanitizeJpeg, writeMetadata } from "../imaging/writeMetadata";
import { formatLocalDateTime } from "../localTime";
import {
  getPhotoPaths,
  UNSTYLED_COPY_LONG_EDGE,
  type Photo,
} from "../photos/photo";
import type { LoadedStyle } from "../rendering/drawStyledImage";
import type { ExportRunner } from "../rendering/exportRunner";
import { renderUnstyledCopy } from "../rendering/renderUnstyledCopy";
import { discardFiles } from "../storage/discardFiles";
import type { DocumentPath, FileStore } from "../storage/fileStore";
import type { ExportJob } from "./exportJob";

const THUMBNAIL_LONG_EDGE = 512;
const RESIZED_COPY_QUALITY = 0.9;

export interface PhotoFileServices {
  exportRunner: ExportRunner;
  fileStore: FileStore;
  imageConverter: ImageConverter;
}

interface Source {
  path: DocumentPath;
  bytes: Uint8Array;
  metadata: PhotoMetadata & { capturedAt: string };
  encoding: PixelEncoding;
}

async function readSource(
  job: ExportJob,
  fileStore: FileStore,
): Promise<Source> {
  const path = job.sourcePath;
  const bytes = await fileStore.readBytes(fileStore.resolveUri(path));
  const { metadata, encoding } = await readMetadata(bytes);
  // The camera's own date can lack the milliseconds that order a burst.
  const importedDate = job.source === "import" ? metadata.capturedAt : null;
  const capturedAt =
    importedDate ?? formatLocalDateTime(new Date(job.createdAt));
  return { path, bytes, metadata: { ...metadata, capturedAt }, encoding };
}

async function resizeJpeg(
  path: DocumentPath,
  size: Size,
  { fileStore, imageConverter }: PhotoFileServices,
): Promise<Uint8Array> {
  const { uri } = await imageConverter.convertImage(
    fileStore.resolveUri(path),
    {
      size,
      quality: RESIZED_COPY_QUALITY,
    },
  );
  try {
    return await fileStore.readBytes(uri);
  } finally {
    await discardFiles(fileStore, [uri]);
  }
}

async function renderUnstyledFile(
  source: Source,
  longEdge: number | null,
  { exportRunner }: PhotoFileServices,
): Promise<Uint8Array> {
  const image = await renderUnstyledCopy(exportRunner, source.bytes, longEdge);
  return writeMetadata(image.bytes, source.metadata);
}

async function createUnstyledCopy(
  source: Source,
  photoSize: Size,
  services: PhotoFileServices,
): Promise<Uint8Array> {
  const size = limitLongEdge(photoSize, UNSTYLED_COPY_LONG_EDGE);
  // Other formats can have transparency, which only the export composites on white.
  const copy = isJpeg(source.bytes)
    ? sanitizeJpeg(
        await resizeJpeg(source.path, size, services),
        source.metadata,
      )
    : null;
  return copy ?? renderUnstyledFile(source, UNSTYLED_COPY_LONG_EDGE, services);
}

async function createOriginal(
  source: Source,
  services: PhotoFileServices,
): Promise<Uint8Array> {
  const losslessCopy = sanitizeJpeg(
    source.bytes,
    source.metadata,
    source.encoding,
  );
  return losslessCopy ?? renderUnstyledFile(source, null, services);
}

/** Renders `job` to its files and returns the record that names them. */
export async function writePhotoFiles(
  job: ExportJob,
  style: LoadedStyle,
  services: PhotoFileServices,
): Promise<Photo> {
  const { exportRunner, fileStore } = services;
  const paths = getPhotoPaths(job.id);
  const source = await readSource(job, fileStore);

  const styled = await exportRunner.runExport({
    sourceBytes: source.bytes,
    settings: job.renderSettings,
    style,
    maximumLongEdge: job.policy.maximumLongEdge,
    hasWatermark: job.policy.hasWatermark,
    grainSeed: Math.random(),
  });
  await fileStore.writeBytes(
    paths.styledPath,
    writeMetadata(styled.bytes, source.metadata),
  );

  const photo: Photo = {
    id: job.id,
    createdAt: job.createdAt,
    capturedAt: source.metadata.capturedAt,
    ...paths,
    originalPath: job.policy.keepsOriginal ? paths.originalPath : null,
    source: job.source,
    sceneId: getStyle(job.renderSettings.styleId).sceneId,
    ...job.renderSettings,
    burstId: job.burstId,
    width: styled.width,
    height: styled.height,
    watermarked: job.policy.hasWatermark,
    sharpness: null,
    isInLibrary: false,
  };
  await fileStore.writeBytes(
    photo.unstyledPreviewPath,
    await createUnstyledCopy(source, photo, services),
  );
  if (photo.originalPath !== null) {
    await fileStore.writeBytes(
      photo.originalPath,
      await createOriginal(source, services),
    );
  }
  const thumbnailSize = limitLongEdge(photo, THUMBNAIL_LONG_EDGE);
  await fileStore.writeBytes(
    photo.thumbPath,
    await resizeJpeg(photo.styledPath, thumbnailSize, services),
  );
  return photo;
}
