import pLimit from "p-limit";

import { logger } from "../logger";
import type { NoticeStore } from "../notices";
import type { SettingsStore } from "../settings/settingsStore";
import { discardFiles } from "../storage/discardFiles";
import type { FileStore } from "../storage/fileStore";
import type { DeviceLibrary } from "./deviceLibrary";
import { createNamedCopy, type PhotoVariant } from "./namedCopy";
import type { Photo } from "./photo";
import type { PhotoStore } from "./photoStore";
import type { TaskControl } from "./taskControl";

/** Copies photos to the device library. Outcomes are reported as notices. */
export interface LibrarySaver {
  saveToLibrary(photo: Photo, variant: PhotoVariant): Promise<void>;
  /** Adds the styled files. Resolves to the photos that were not added. */
  saveAllToLibrary(photos: Photo[], control: TaskControl): Promise<Photo[]>;
  /** Does nothing if Auto-save is off or a copy exists. A refusal turns Auto-save off. */
  autoSaveToLibrary(photo: Photo): Promise<void>;
  /** Turns Auto-save on only if the user grants library access. */
  setAutoSave(isOn: boolean): Promise<void>;
}

interface LibrarySaverDependencies {
  deviceLibrary: DeviceLibrary;
  fileStore: FileStore;
  noticeStore: NoticeStore;
  photoStore: PhotoStore;
  settingsStore: SettingsStore;
}

type LibraryOutcome =
  "addedToLibrary" | "libraryAccessDenied" | "addToLibraryFailed";

export function createLibrarySaver({
  deviceLibrary,
  fileStore,
  noticeStore,
  photoStore,
  settingsStore,
}: LibrarySaverDependencies): LibrarySaver {
  // Later photos wait for the first one's permission prompt.
  const runExclusively = pLimit(1);

  async function addToLibrary(
    photo: Photo,
    variant: PhotoVariant,
  ): Promise<LibraryOutcome> {
    try {
      if (!(await deviceLibrary.requestAddPermission()))
        return "libraryAccessDenied";
      const copyUri = await createNamedCopy(fileStore, photo, variant);
      await deviceLibrary
        .addPhoto(copyUri)
        .finally(() => discardFiles(fileStore, [copyUri]));
    } catch (error) {
      logger.error("Failed to add a photo to the device library", {
        photoId: photo.id,
        error,
      });
      return "addToLibraryFailed";
    }
    if (variant === "styled") {
      await photoStore
        .updatePhoto(photo, { isInLibrary: true })
        .catch((error: unknown) =>
          logger.info("Failed to store isInLibrary", {
            photoId: photo.id,
            error,
          }),
        );
    }
    return "addedToLibrary";
  }

  async function saveToLibrary(
    photo: Photo,
    variant: PhotoVariant,
  ): Promise<void> {
    noticeStore.showNotice(await addToLibrary(photo, variant));
  }

  async function saveAllToLibrary(
    photos: Photo[],
    { signal, onProgress }: TaskControl,
  ): Promise<Photo[]> {
    const failedPhotos: Photo[] = [];
    for (const [index, photo] of photos.entries()) {
      if (signal?.aborted) return [...failedPhotos, ...photos.slice(index)];
      const outcome = await addToLibrary(photo, "styled");
      if (outcome === "libraryAccessDenied") {
        noticeStore.showNotice(outcome);
        return [...failedPhotos, ...photos.slice(index)];
      }
      if (outcome === "addToLibraryFailed") failedPhotos.push(photo);
      onProgress?.(index + 1);
    }
    noticeStore.showNotice(
      failedPhotos.length === 0 ? "addedToLibrary" : "someNotAdded",
      { failedCount: failedPhotos.length, totalCount: photos.length },
    );
    return failedPhotos;
  }

  async function autoSaveToLibrary(photo: Photo): Promise<void> {
    if (photo.isInLibrary || !settingsStore.state.getState().autoSaveToLibrary)
      return;
    const outcome = await addToLibrary(photo, "styled");
    if (outcome === "libraryAccessDenied") {
      await settingsStore.updateSettings({ autoSaveToLibrary: false });
      noticeStore.showNotice("autoSaveDenied");
    } else if (outcome === "addToLibraryFailed") {
      noticeStore.showNotice(outcome);
    }
  }

  async function setAutoSave(isOn: boolean): Promise<void> {
    if (isOn && !(await deviceLibrary.requestAddPermission())) {
      noticeStore.showNotice("libraryAccessDenied");
    } else {
      await settingsStore.updateSettings({ autoSaveToLibrary: isOn });
    }
  }

  return {
    setAutoSave,
    saveToLibrary: (photo, variant) =>
      runExclusively(saveToLibrary, photo, variant),
    saveAllToLibrary: (photos, control) =>
      runExclusively(saveAllToLibrary, photos, control),
    autoSaveToLibrary: (photo) => runExclusively(autoSaveToLibrary, photo),
  };
}
