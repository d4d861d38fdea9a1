import { createStore, type StoreApi } from "zustand/vanilla";

import { MINUTE_MS } from "./localTime";

/** The app's one timer for state that depends on the time. */
export interface Clock {
  /** Changes at the start of each minute, which includes local midnight. */
  state: StoreApi<Date>;
  /** Call it on foreground, since timers do not run in the background. */
  updateTime(): void;
}

export function startClock(): Clock {
  const state = createStore(() => new Date());
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    clearTimeout(timer);
    timer = setTimeout(updateTime, MINUTE_MS - (Date.now() % MINUTE_MS));
    state.setState(new Date(), true);
  }

  updateTime();
  return { state, updateTime };
}
