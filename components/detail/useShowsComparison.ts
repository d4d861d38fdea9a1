import { useStore } from "zustand";

import { useAppCore } from "../AppCoreContext";

export function useShowsComparison(): boolean {
  return useStore(
    useAppCore().settingsStore.state,
    (settings) => settings.showsComparison,
  );
}
