import { createStore, type StoreApi } from "zustand/vanilla";

import type english from "../assets/locales/en.json";

export type NoticeKind = keyof typeof english.notices;

export interface Notice {
  kind: NoticeKind;
  /** The values of the text's placeholders. */
  values?: Record<string, number>;
}

export interface NoticeStore {
  /** The visible notices, oldest first. */
  state: StoreApi<Notice[]>;
  /** Replaces the visible notices, except that "saved" keeps a failure or "proActivated". */
  showNotice(kind: NoticeKind, values?: Notice["values"]): void;
  dismissNotice(notice: Notice): void;
}

const SUCCESS_KINDS: NoticeKind[] = ["saved", "addedToLibrary", "proActivated"];

export function isSuccessNotice({ kind }: Notice): boolean {
  return SUCCESS_KINDS.includes(kind);
}

/** A save can finish right after a purchase or a failure, before its notice is read. */
function isRetainedAfterSave(notice: Notice): boolean {
  return notice.kind === "proActivated" || !isSuccessNotice(notice);
}

export function createNoticeStore(): NoticeStore {
  const state = createStore<Notice[]>(() => []);

  function showNotice(kind: NoticeKind, values?: Notice["values"]): void {
    const retainedNotices =
      kind === "saved" ? state.getState().filter(isRetainedAfterSave) : [];
    state.setState([...retainedNotices, { kind, values }], true);
  }

  function dismissNotice(notice: Notice): void {
    state.setState(
      (notices) => notices.filter((other) => other !== notice),
      true,
    );
  }

  return { state, showNotice, dismissNotice };
}
