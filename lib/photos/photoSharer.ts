import type { EventTracker } from "../analytics/eventTracker";
import { logger } from "../logger";
import type { NoticeStore } from "../notices";
import { discardFiles } from "../storage/discardFiles";
import type { FileStore, FileUri } from "../storage/fileStore";
import { isDiskSpaceLow } from "../storage/isDiskSpaceLow";
import { createNamedCopy, getDistinctBaseNames } from "./namedCopy";
import type { Photo } from "./photo";
import type { ShareSheet } from "./shareSheet";
import type { TaskControl } from "./taskControl";

/** Failures are reported as notices. A call during another does nothing. */
export interface PhotoSharer {
  /** Skips the photos whose file cannot be copied, and says how many. */
  sharePhotos(photos: Photo[], control?: TaskControl): Promise<void>;
  shareImage(jpegBytes: Uint8Array, fileName: string): Promise<void>;
}

interface PhotoSharerDependencies {
  eventTracker: EventTracker;
  fileStore: FileStore;
  noticeStore: NoticeStore;
  shareSheet: ShareSheet;
}

export function createPhotoSharer({
  eventTracker,
  fileStore,
  noticeStore,
  shareSheet,
}: PhotoSharerDependencies): PhotoSharer {
  /** Kept until the next share, since an Android app can read them after the sheet closes. */
  let sharedUris: FileUri[] = [];
  let isSharing = false;

  async function shareFiles(
    createFiles: () => Promise<FileUri[]>,
    signal?: AbortSignal,
  ): Promise<void> {
    if (isSharing) return;
    isSharing = true;
    try {
      await discardFiles(fileStore, sharedUris);
      sharedUris = await createFiles();
      if (!signal?.aborted) await shareSheet.sharePhotos(sharedUris);
    } catch (error) {
      logger.error("Failed to share", { error });
      noticeStore.showNotice(
        isDiskSpaceLow(fileStore) ? "shareDiskFull" : "shareFailed",
      );
    } finally {
      isSharing = false;
    }
  }

  async function copyPhotos(
    photos: Photo[],
    { signal, onProgress }: TaskControl,
  ): Promise<FileUri[]> {
    const baseNames = getDistinctBaseNames(photos);
    const uris: FileUri[] = [];
    const copiedPhotos: Photo[] = [];
    for (const [index, photo] of photos.entries()) {
      try {
        uris.push(
          await createNamedCopy(fileStore, photo, "styled", baseNames[index]),
        );
        copiedPhotos.push(photo);
      } catch (error) {
        logger.info("createNamedCopy failed", { photoId: photo.id, error });
      }
      onProgress?.(index + 1);
      if (signal?.aborted) return uris;
    }
    if (uris.length === 0)
      throw new Error(`Copied 0 of ${photos.length} photos`);
    if (uris.length < photos.length)
      noticeStore.showNotice("someNotShared", {
        failedCount: photos.length - uris.length,
        totalCount: photos.length,
      });
    for (const { styleId } of copiedPhotos)
      eventTracker.trackEvent("photo_shared", styleId);
    return uris;
  }

  return {
    sharePhotos: (photos, control = {}) =>
      shareFiles(() => copyPhotos(photos, control), control.signal),
    shareImage: (jpegBytes, fileName) =>
      shareFiles(async () => [
        await fileStore.writeTemporaryFile(jpegBytes, fileName),
      ]),
  };
}
