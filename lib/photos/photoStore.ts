import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { logger } from "../logger";
import { listKeys } from "../storage/keyValueStore";
import type { PersistentStorage } from "../storage/persistentStorage";
import { readRecords } from "../storage/readRecords";
import { groupPhotos, type PhotoGroup } from "./bursts";
import { mergePhotos } from "./mergePhotos";
import {
  getPhotoKey,
  PHOTO_KEY_PREFIX,
  photoRecord,
  type Photo,
  type PhotoIdentity,
} from "./photo";
import {
  deleteStoredPhotos,
  finishInterruptedDeletions,
} from "./photoDeletion";
import type { TaskControl } from "./taskControl";

/** Small enough that parsing one batch does not stall the JS thread. */
const BATCH_SIZE = 250;
/** Fills the Gallery's first screen, even if a few of its tiles are bursts. */
const NEWEST_PHOTO_COUNT = 50;

export interface PhotoState {
  /** Newest first. Complete only once `status` is "loaded". */
  photos: Photo[];
  /** `photos` by burst, which the Gallery and Photo Detail share. */
  groups: PhotoGroup[];
  status: "loading" | "loaded" | "failed";
}

type PhotoChanges = Partial<Omit<Photo, keyof PhotoIdentity>>;

export interface PhotoStore {
  state: StoreApi<PhotoState>;
  /** Reads `NEWEST_PHOTO_COUNT` records, whatever the size of the gallery. */
  loadNewestPhotos(): Promise<void>;
  /** Reports a failure through `status`. No other method waits for it. */
  loadAllPhotos(): Promise<void>;
  /** Reads the stored records, without the missing ones. `state` is unchanged. */
  readPhotos(identities: PhotoIdentity[]): Promise<Photo[]>;
  /** The files that `photo` names must exist already. */
  addPhoto(photo: Photo): Promise<void>;
  /** Does nothing if the photo has been deleted. */
  updatePhoto(identity: PhotoIdentity, changes: PhotoChanges): Promise<void>;
  /** Resolves to the photos that were not deleted, which stay in `state`. */
  deletePhotos(photos: Photo[], control?: TaskControl): Promise<Photo[]>;
}

export function createPhotoStore(storage: PersistentStorage): PhotoStore {
  const { keyValueStore } = storage;
  const state = createStore<PhotoState>(() => ({
    photos: [],
    groups: [],
    status: "loading",
  }));
  /** Includes deleted photos, so that a load in progress cannot restore one. */
  const publishedIds = new Set<string>();
  const loadExclusively = pLimit(1);
  const changeExclusively = pLimit(1);
  /** Newest first. Listed once, since every later record passes through `addPhoto`. */
  let storedKeys: string[] | undefined;

  function setPhotos(photos: Photo[]): void {
    state.setState({ photos, groups: groupPhotos(photos) });
  }

  function publishPhotos(sortedPhotos: Photo[]): void {
    const additions = sortedPhotos.filter(({ id }) => !publishedIds.has(id));
    if (additions.length === 0) return;
    additions.forEach(({ id }) => publishedIds.add(id));
    setPhotos(mergePhotos(state.getState().photos, additions));
  }

  async function listPhotoKeys(): Promise<string[]> {
    await finishInterruptedDeletions(storage).catch((error: unknown) =>
      logger.info("finishInterruptedDeletions failed", { error }),
    );
    return (await listKeys(keyValueStore, PHOTO_KEY_PREFIX)).reverse();
  }

  async function loadPhotos(maximumCount: number): Promise<void> {
    storedKeys ??= await listPhotoKeys();
    const keys = storedKeys.slice(0, maximumCount);
    let unpublishedPhotos: Photo[] = [];
    for (let start = 0; start < keys.length; start += BATCH_SIZE) {
      const batchKeys = keys.slice(start, start + BATCH_SIZE);
      const { values, unreadableCount } = await readRecords(
        keyValueStore,
        batchKeys,
        photoRecord,
      );
      if (unreadableCount === Math.min(keys.length, BATCH_SIZE))
        throw new Error(
          `All ${unreadableCount} records from index ${start} are unreadable`,
        );
      unpublishedPhotos.push(...values);
      // An update is O(n), so each one doubles `photos`, which keeps the total linear.
      if (unpublishedPhotos.length >= start / 2) {
        publishPhotos(unpublishedPhotos);
        unpublishedPhotos = [];
      }
    }
    publishPhotos(unpublishedPhotos);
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

  async function readPhotos(identities: PhotoIdentity[]): Promise<Photo[]> {
    const keys = identities.map(getPhotoKey);
    return (await readRecords(keyValueStore, keys, photoRecord)).values;
  }

  async function writePhoto(photo: Photo): Promise<void> {
    await keyValueStore.setItem(
      getPhotoKey(photo),
      photoRecord.serializeValue(photo),
    );
    publishedIds.add(photo.id);
    const otherPhotos = state
      .getState()
      .photos.filter(({ id }) => id !== photo.id);
    setPhotos(mergePhotos(otherPhotos, [photo]));
  }

  async function updatePhoto(
    identity: PhotoIdentity,
    changes: PhotoChanges,
  ): Promise<void> {
    const photo = (await readPhotos([identity])).at(0);
    if (photo) await writePhoto({ ...photo, ...changes });
  }

  async function deletePhotos(
    photos: Photo[],
    control: TaskControl = {},
  ): Promise<Photo[]> {
    const deletedPhotos = await deleteStoredPhotos(storage, photos, control);
    const deletedIds = new Set(deletedPhotos.map(({ id }) => id));
    const isRetained = ({ id }: Photo): boolean => !deletedIds.has(id);
    setPhotos(state.getState().photos.filter(isRetained));
    return photos.filter(isRetained);
  }

  return {
    state,
    readPhotos,
    addPhoto: writePhoto,
    loadNewestPhotos: () => loadExclusively(loadPhotos, NEWEST_PHOTO_COUNT),
    loadAllPhotos: () => loadExclusively(loadAllPhotos),
    updatePhoto: (identity, changes) =>
      changeExclusively(updatePhoto, identity, changes),
    deletePhotos: (photos, control) =>
      changeExclusively(deletePhotos, photos, control),
  };
}
