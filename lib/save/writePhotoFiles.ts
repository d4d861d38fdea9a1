import { getStyle } from "../catalog/styles";
import type { ImageConverter } from "../imaging/imageConverter";
import { isJpeg } from "../imaging/jpegSegments";
import { removeJpegMetadata } from "../imaging/removeMetadata";
import { limitLongEdge, type Size } from "../imaging/size";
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

async function writeResizedCopy(
  sourcePath: DocumentPath,
  destinationPath: DocumentPath,
  size: Size,
  { fileStore, imageConverter }: PhotoFileServices,
): Promise<void> {
  const copy = await imageConverter.convertImage(
    fileStore.resolveUri(sourcePath),
    { size, quality: RESIZED_COPY_QUALITY },
  );
  try {
    await fileStore.moveFile(copy.uri, destinationPath);
  } catch (error) {
    await discardFiles(fileStore, [copy.uri]);
    throw error;
  }
}

/** Writes the unstyled preview of `photo`, and its original if it has one. */
async function writeUnstyledFiles(
  photo: Photo,
  sourcePath: DocumentPath,
  sourceBytes: Uint8Array,
  services: PhotoFileServices,
): Promise<void> {
  const { exportRunner, fileStore } = services;
  const { originalPath, unstyledPreviewPath } = photo;

  async function renderCopy(
    path: DocumentPath,
    longEdge: number | null,
  ): Promise<void> {
    const { bytes } = await renderUnstyledCopy(
      exportRunner,
      sourceBytes,
      longEdge,
    );
    await fileStore.writeBytes(path, bytes);
  }

  if (isJpeg(sourceBytes)) {
    const previewSize = limitLongEdge(photo, UNSTYLED_COPY_LONG_EDGE);
    await writeResizedCopy(
      sourcePath,
      unstyledPreviewPath,
      previewSize,
      services,
    );
  } else {
    // The system's converter would not put transparency on white as the export does.
    await renderCopy(unstyledPreviewPath, UNSTYLED_COPY_LONG_EDGE);
  }

  if (originalPath === null) return;
  const originalBytes = removeJpegMetadata(sourceBytes);
  if (originalBytes === null) await renderCopy(originalPath, null);
  else await fileStore.writeBytes(originalPath, originalBytes);
}

/** Renders `job` to its files and returns the record that names them. */
export async function writePhotoFiles(
  job: ExportJob,
  style: LoadedStyle,
  services: PhotoFileServices,
): Promise<Photo> {
  const { exportRunner, fileStore } = services;
  const paths = getPhotoPaths(job.id);
  const sourceBytes = await fileStore.readBytes(
    fileStore.resolveUri(job.sourcePath),
  );

  const styled = await exportRunner.runExport({
    sourceBytes,
    settings: job.renderSettings,
    style,
    maximumLongEdge: job.policy.maximumLongEdge,
    hasWatermark: job.policy.hasWatermark,
    grainSeed: Math.random(),
  });
  await fileStore.writeBytes(paths.styledPath, styled.bytes);

  const photo: Photo = {
    id: job.id,
    createdAt: job.createdAt,
    capturedAt: formatLocalDateTime(new Date(job.createdAt)),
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
  await writeUnstyledFiles(photo, job.sourcePath, sourceBytes, services);
  await writeResizedCopy(
    photo.styledPath,
    photo.thumbPath,
    limitLongEdge(photo, THUMBNAIL_LONG_EDGE),
    services,
  );
  return photo;
}
