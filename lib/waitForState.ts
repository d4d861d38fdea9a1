import type { StoreApi } from "zustand/vanilla";

/** Resolves once the state of `store` satisfies `predicate`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
