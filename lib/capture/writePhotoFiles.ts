import { removeJpegMetadata } from "../imaging/removeMetadata";
import { limitLongEdge } from "../imaging/size";
import {
  getPhotoPaths,
  UNSTYLED_PREVIEW_LONG_EDGE,
  type Photo,
  type PhotoIdentity,
} from "../photos/photo";
import type { Services } from "../services";
import { discardFiles } from "../storage/discardFiles";
import type { LoadedStyle } from "../styling/drawStyledImage";
import { renderUnstyledCopy } from "../styling/renderUnstyledCopy";
import { getStyle } from "../styling/styles";
import { getSourcePath, type ExportJob } from "./exportJob";

const FREE_LONG_EDGE = 2048;
const THUMBNAIL_LONG_EDGE = 512;

async function writeThumbnail(
  photo: Photo,
  { fileStore, imageConverter }: Services,
): Promise<void> {
  const thumbnail = await imageConverter.convertImage(
    fileStore.resolveUri(photo.styledPath),
    {
      size: limitLongEdge(photo, THUMBNAIL_LONG_EDGE),
      format: "jpeg",
      quality: 0.8,
    },
  );
  try {
    await fileStore.moveFile(thumbnail.uri, photo.thumbPath);
  } catch (error) {
    await discardFiles(fileStore, [thumbnail.uri]);
    throw error;
  }
}

/** Renders one frame of `job` to its files and returns the record that names them. */
export async function writePhotoFiles(
  job: ExportJob,
  frame: PhotoIdentity,
  style: LoadedStyle,
  services: Services,
): Promise<Photo> {
  const { exportRunner, fileStore } = services;
  const paths = getPhotoPaths(frame.id);
  const sourceBytes = await fileStore.readBytes(
    fileStore.resolveUri(getSourcePath(frame.id)),
  );

  const styled = await exportRunner.runExport({
    sourceBytes,
    style,
    maximumLongEdge: job.isPro ? null : FREE_LONG_EDGE,
    hasWatermark: !job.isPro,
    grainSeed: Math.random(),
  });
  await fileStore.writeBytes(paths.styledPath, styled.bytes);

  const preview = await renderUnstyledCopy(
    exportRunner,
    sourceBytes,
    UNSTYLED_PREVIEW_LONG_EDGE,
  );
  await fileStore.writeBytes(paths.unstyledPreviewPath, preview.bytes);

  if (job.keepsOriginal) {
    const originalBytes =
      removeJpegMetadata(sourceBytes) ??
      (await renderUnstyledCopy(exportRunner, sourceBytes, null)).bytes;
    await fileStore.writeBytes(paths.originalPath, originalBytes);
  }

  const photo: Photo = {
    ...frame,
    ...paths,
    originalPath: job.keepsOriginal ? paths.originalPath : null,
    source: job.source,
    sceneId: getStyle(job.styleId).sceneId,
    styleId: job.styleId,
    burstId: job.burstId,
    width: styled.width,
    height: styled.height,
    watermarked: !job.isPro,
  };
  await writeThumbnail(photo, services);
  return photo;
}
