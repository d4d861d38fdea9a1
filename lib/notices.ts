import { createStore, type StoreApi } from "zustand/vanilla";

import type english from "../assets/locales/en.json";

export type NoticeKind = keyof typeof english.notices;

export interface NoticeStore {
  /** A new object for every notice, so that a repeated kind is shown again. */
  state: StoreApi<{ kind: NoticeKind } | null>;
  showNotice(kind: NoticeKind): void;
  dismissNotice(): void;
}

const SUCCESS_KINDS: NoticeKind[] = ["saved", "addedToLibrary", "proActivated"];

export function isSuccessNotice(kind: NoticeKind): boolean {
  return SUCCESS_KINDS.includes(kind);
}

export function createNoticeStore(): NoticeStore {
  const state = createStore<{ kind: NoticeKind } | null>(() => null);

  function showNotice(kind: NoticeKind): void {
    // The later frames of a burst must not hide an Auto-save failure before it is read.
    const currentKind = state.getState()?.kind;
    const isAutoSaveFailure =
      currentKind === "autoSaveDenied" || currentKind === "addToLibraryFailed";
    if (kind === "saved" && isAutoSaveFailure) return;
    state.setState({ kind }, true);
  }

  return { state, showNotice, dismissNotice: () => state.setState(null, true) };
}
