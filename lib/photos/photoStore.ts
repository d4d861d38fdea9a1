import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import type { PersistentStorage } from "../storage/persistentStorage";
import { listKeys, readRecords, writeRecord } from "../storage/storedRecord";
import {
  getPhotoKey,
  getPhotoPaths,
  PHOTO_KEY_PREFIX,
  photoSchema,
  type Photo,
} from "./photo";

/** Small enough that parsing one batch does not stall the JS thread. */
const BATCH_SIZE = 500;

/** Holds one marker file, named by photo id, for each unfinished deletion. */
const DELETION_DIRECTORY = "deletions";

export interface PhotoState {
  /** Newest first. Complete only once `status` is "loaded". */
  photos: Photo[];
  status: "loading" | "loaded" | "failed";
}

export interface PhotoStore {
  state: StoreApi<PhotoState>;
  /** Reads one record, whatever the size of the gallery. */
  loadNewestPhoto(): Promise<void>;
  /** Reports a failure through `status`. */
  loadAllPhotos(): Promise<void>;
  /** The files that `photo` names must exist already. */
  addPhoto(photo: Photo): Promise<void>;
  deletePhoto(photo: Photo): Promise<void>;
}

function insertPhotos(photos: Photo[], additions: Photo[]): Photo[] {
  return [...photos, ...additions].sort((first, second) =>
    first.createdAt < second.createdAt ? 1 : -1,
  );
}

export function createPhotoStore({
  fileStore,
  keyValueStore,
}: PersistentStorage): PhotoStore {
  const state = createStore<PhotoState>(() => ({
    photos: [],
    status: "loading",
  }));
  const runExclusively = pLimit(1);

  /** Files go first, since removing a record needs free space. */
  async function finishDeletion(
    photoId: string,
    key: string | undefined,
  ): Promise<void> {
    try {
      await Promise.all(
        Object.values(getPhotoPaths(photoId)).map((path) =>
          fileStore.deleteFile(fileStore.resolveUri(path)),
        ),
      );
    } finally {
      if (key !== undefined) await keyValueStore.removeItem(key);
    }
    await fileStore.deleteFile(
      fileStore.resolveUri(`${DELETION_DIRECTORY}/${photoId}`),
    );
  }

  async function finishInterruptedDeletions(): Promise<void> {
    for (const markerPath of await fileStore.listPaths(DELETION_DIRECTORY)) {
      const photoId = markerPath.slice(DELETION_DIRECTORY.length + 1);
      const keys = await listKeys(keyValueStore, PHOTO_KEY_PREFIX);
      await finishDeletion(
        photoId,
        keys.find((key) => key.endsWith(`/${photoId}`)),
      ).catch((error: unknown) =>
        logger.error("Failed to finish a deletion", { photoId, error }),
      );
    }
  }

  async function loadPhotos(maximumCount: number): Promise<void> {
    await finishInterruptedDeletions();
    const allKeys = await listKeys(keyValueStore, PHOTO_KEY_PREFIX);
    const loadedKeys = new Set(state.getState().photos.map(getPhotoKey));
    const keys = allKeys
      .reverse()
      .slice(0, maximumCount)
      .filter((key) => !loadedKeys.has(key));
    for (let start = 0; start < keys.length; start += BATCH_SIZE) {
      const batch = await readRecords(
        keyValueStore,
        keys.slice(start, start + BATCH_SIZE),
        photoSchema,
      );
      state.setState(({ photos }) => ({ photos: insertPhotos(photos, batch) }));
    }
  }

  async function loadAllPhotos(): Promise<void> {
    if (state.getState().status === "loaded") return;
    state.setState({ status: "loading" });
    try {
      await loadPhotos(Infinity);
      state.setState({ status: "loaded" });
    } catch (error) {
      logger.error("Failed to load the photo records", { error });
      state.setState({ status: "failed" });
    }
  }

  async function addPhoto(photo: Photo): Promise<void> {
    await writeRecord(keyValueStore, getPhotoKey(photo), photo);
    state.setState(({ photos }) => ({ photos: insertPhotos(photos, [photo]) }));
  }

  async function deletePhoto(photo: Photo): Promise<void> {
    // A full disk can refuse even an empty marker, and deleting must work there.
    await fileStore
      .writeBytes(`${DELETION_DIRECTORY}/${photo.id}`, new Uint8Array())
      .catch((error: unknown) =>
        logger.info("Deleting without a marker", { photoId: photo.id, error }),
      );
    state.setState(({ photos }) => ({
      photos: photos.filter(({ id }) => id !== photo.id),
    }));
    await finishDeletion(photo.id, getPhotoKey(photo));
  }

  return {
    state,
    loadNewestPhoto: () => runExclusively(loadPhotos, 1),
    loadAllPhotos: () => runExclusively(loadAllPhotos),
    addPhoto: (photo) => runExclusively(addPhoto, photo),
    deletePhoto: (photo) => runExclusively(deletePhoto, photo),
  };
}
