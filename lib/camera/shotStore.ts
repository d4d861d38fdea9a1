import { createStore, type StoreApi } from "zustand/vanilla";

/** What the Camera shows of a capture until its photo exists. */
export interface Shot {
  captureId: string;
  /** "ended" follows a save, a failure or a refusal by the plan. */
  status: "capturing" | "saving" | "ended";
  /** A data URI of the viewfinder's image. The plain preview has none. */
  thumbnailUri: string | null;
}

export interface ShotStore {
  /** Oldest first. An ended shot remains until the next `addShot`. */
  state: StoreApi<Shot[]>;
  addShot(captureId: string): void;
  updateShot(captureId: string, changes: Partial<Shot>): void;
}

export function createShotStore(): ShotStore {
  const state = createStore<Shot[]>(() => []);

  function addShot(captureId: string): void {
    state.setState(
      (shots) => [
        ...shots.filter(({ status }) => status !== "ended"),
        { captureId, status: "capturing", thumbnailUri: null },
      ],
      true,
    );
  }

  function updateShot(captureId: string, changes: Partial<Shot>): void {
    state.setState(
      (shots) =>
        shots.map((shot) =>
          shot.captureId === captureId ? { ...shot, ...changes } : shot,
        ),
      true,
    );
  }

  return { state, addShot, updateShot };
}
