import { createStore, type StoreApi } from "zustand/vanilla";

import type { NoticeStore } from "../notices";
import { groupPhotos, type PhotoGroup } from "./bursts";
import type { LibrarySaver } from "./librarySaver";
import type { Photo } from "./photo";
import type { PhotoSharer } from "./photoSharer";
import type { PhotoStore } from "./photoStore";

export interface SelectionTask {
  kind: "share" | "save" | "delete";
  completedCount: number;
  totalCount: number;
}

export interface SelectionState {
  /** The ids of `PhotoGroup`s. Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  task: SelectionTask | null;
}

/**
 * No method has an effect while a task runs. After Save or Delete only the
 * groups that failed stay selected, and selection mode ends if there are none.
 */
export interface GallerySelection {
  state: StoreApi<SelectionState>;
  startSelection(): void;
  endSelection(): void;
  /** Deselects `groups` if all are selected, and otherwise selects them. */
  toggleGroups(groups: PhotoGroup[]): void;
  /** Shares or saves each group's cover, or deletes each of its frames. */
  runTask(kind: SelectionTask["kind"], groups: PhotoGroup[]): Promise<void>;
}

interface SelectionDependencies {
  librarySaver: LibrarySaver;
  noticeStore: NoticeStore;
  photoSharer: PhotoSharer;
  photoStore: PhotoStore;
}

/** Resolves to the photos that stay selected. */
type TaskRunner = (
  photos: Photo[],
  onProgress: (completedCount: number) => void,
) => Promise<Photo[]>;

export function createGallerySelection({
  librarySaver,
  noticeStore,
  photoSharer,
  photoStore,
}: SelectionDependencies): GallerySelection {
  const state = createStore<SelectionState>(() => ({
    selectedIds: null,
    task: null,
  }));

  const taskRunners: Record<SelectionTask["kind"], TaskRunner> = {
    async share(photos, onProgress) {
      await photoSharer.sharePhotos(photos, onProgress);
      // The share sheet does not report a cancellation.
      return photos;
    },
    save: librarySaver.saveAllToLibrary,
    async delete(photos, onProgress) {
      const failedPhotos = await photoStore.deletePhotos(photos, onProgress);
      if (failedPhotos.length > 0)
        noticeStore.showNotice("someNotDeleted", {
          failedCount: failedPhotos.length,
          totalCount: photos.length,
        });
      return failedPhotos;
    },
  };

  function setSelectedIds(selectedIds: SelectionState["selectedIds"]): void {
    if (state.getState().task === null) state.setState({ selectedIds });
  }

  function toggleGroups(groups: PhotoGroup[]): void {
    const selectedIds = new Set(state.getState().selectedIds);
    const areAllSelected = groups.every(({ id }) => selectedIds.has(id));
    for (const { id } of groups) {
      if (areAllSelected) selectedIds.delete(id);
      else selectedIds.add(id);
    }
    setSelectedIds(selectedIds);
  }

  async function runTask(
    kind: SelectionTask["kind"],
    groups: PhotoGroup[],
  ): Promise<void> {
    if (state.getState().task !== null) return;
    const photos = groups.flatMap(({ cover, frames }) =>
      kind === "delete" ? frames : [cover],
    );
    function setProgress(completedCount: number): void {
      state.setState({
        task: { kind, completedCount, totalCount: photos.length },
      });
    }
    setProgress(0);
    const remainingPhotos = await taskRunners[kind](photos, setProgress);
    const remainingIds = groupPhotos(remainingPhotos).map(({ id }) => id);
    state.setState({
      selectedIds: remainingIds.length > 0 ? new Set(remainingIds) : null,
      task: null,
    });
  }

  return {
    state,
    toggleGroups,
    runTask,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
