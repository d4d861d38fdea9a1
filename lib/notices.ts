import { createStore, type StoreApi } from "zustand/vanilla";

import type english from "../assets/locales/en.json";

/** A key of `notices`, without its plural suffix. */
export type NoticeKind = WithoutPluralSuffix<keyof typeof english.notices>;

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${string}`
  ? Base
  : Key;

export interface Notice {
  kind: NoticeKind;
  /** The values of the text's placeholders. */
  values?: Record<string, number>;
}

export interface NoticeStore {
  /** The visible notices: at most one, which "saved" may follow. */
  state: StoreApi<Notice[]>;
  showNotice(kind: NoticeKind, values?: Notice["values"]): void;
  dismissNotice(notice: Notice): void;
}

const SUCCESS_KINDS: NoticeKind[] = ["saved", "addedToLibrary", "proActivated"];

export function isSuccessNotice({ kind }: Notice): boolean {
  return SUCCESS_KINDS.includes(kind);
}

/** "saved" comes from the queue, often right after a purchase or another photo's failure. */
function outlastsSavedNotice(notice: Notice): boolean {
  return notice.kind === "proActivated" || !isSuccessNotice(notice);
}

export function createNoticeStore(): NoticeStore {
  const state = createStore<Notice[]>(() => []);

  function showNotice(kind: NoticeKind, values?: Notice["values"]): void {
    const retainedNotices =
      kind === "saved" ? state.getState().filter(outlastsSavedNotice) : [];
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
