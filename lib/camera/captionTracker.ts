import { createStore, type StoreApi } from "zustand/vanilla";

import type { Style } from "../catalog/styles";
import {
  debounceCaption,
  getCorrectionCaption,
  INITIAL_CAPTION_STATE,
  type CorrectionCaption,
} from "../correction/caption";
import { getCorrection } from "../correction/getCorrection";
import type { ImageStatistics } from "../correction/imageStatistics";

export interface CaptionTracker {
  /** Notifies its subscribers only when a caption appears or disappears. */
  caption: StoreApi<CorrectionCaption | null>;
  addSample(statistics: ImageStatistics, style: Style): void;
  /** Call it when the frame stream stops, since only a later sample hides a caption. */
  resetCaption(): void;
}

export function createCaptionTracker(): CaptionTracker {
  const caption = createStore<CorrectionCaption | null>(() => null);
  let state = INITIAL_CAPTION_STATE;

  function addSample(statistics: ImageStatistics, style: Style): void {
    const candidate = getCorrectionCaption(getCorrection(statistics, style));
    state = debounceCaption(state, candidate, performance.now());
    caption.setState(state.visibleCaption);
  }

  function resetCaption(): void {
    state = INITIAL_CAPTION_STATE;
    caption.setState(null);
  }

  return { caption, addSample, resetCaption };
}
