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
    const current = state.getState();
    // The later frames of a burst must not hide a failure before it is read.
    const isShowingFailure = current !== null && !isSuccessNotice(current.kind);
    if (kind === "saved" && isShowingFailure) return;
    state.setState({ kind }, true);
  }

  return { state, showNotice, dismissNotice: () => state.setState(null, true) };
}
