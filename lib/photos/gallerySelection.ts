import { createStore, type StoreApi } from "zustand/vanilla";

import type { NoticeStore } from "../notices";
import { groupPhotos, type PhotoGroup } from "./bursts";
import type { LibrarySaver } from "./librarySaver";
import type { Photo } from "./photo";
import type { PhotoSharer } from "./photoSharer";
import type { PhotoStore } from "./photoStore";
import type { TaskControl } from "./taskControl";

export interface SelectionTask {
  kind: "share" | "save" | "delete";
  completedCount: number;
  totalCount: number;
}

interface SelectionState {
  /** The ids of `PhotoGroup`s. Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  task: SelectionTask | null;
}

/**
 * The selection cannot change while a task runs. After Save or Delete only the groups
 * that failed or were not reached stay selected. Selection mode ends if there are none.
 */
export interface GallerySelection {
  state: StoreApi<SelectionState>;
  startSelection(): void;
  /** Stops the running task, or else ends selection mode. */
  cancelTaskOrSelection(): void;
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
type TaskRunner = (photos: Photo[], control: TaskControl) => Promise<Photo[]>;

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
  let taskController = new AbortController();

  const taskRunners: Record<SelectionTask["kind"], TaskRunner> = {
    async share(photos, control) {
      await photoSharer.sharePhotos(photos, control);
      // The share sheet does not report a cancellation.
      return photos;
    },
    save: librarySaver.saveAllToLibrary,
    async delete(photos, control) {
      const remainingPhotos = await photoStore.deletePhotos(photos, control);
      if (remainingPhotos.length > 0 && !control.signal?.aborted)
        noticeStore.showNotice("someNotDeleted", {
          failedCount: remainingPhotos.length,
          totalCount: photos.length,
        });
      return remainingPhotos;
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
    taskController = new AbortController();
    setProgress(0);
    const remainingPhotos = await taskRunners[kind](photos, {
      signal: taskController.signal,
      onProgress: setProgress,
    });
    const remainingIds = groupPhotos(remainingPhotos).map(({ id }) => id);
    state.setState({
      selectedIds: remainingIds.length > 0 ? new Set(remainingIds) : null,
      task: null,
    });
  }

  function cancelTaskOrSelection(): void {
    if (state.getState().task === null) setSelectedIds(null);
    else taskController.abort();
  }

  return {
    state,
    cancelTaskOrSelection,
    toggleGroups,
    runTask,
    startSelection: () => setSelectedIds(new Set()),
  };
}
