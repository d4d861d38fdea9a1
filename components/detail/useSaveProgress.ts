import { useStore } from "zustand";

import {
  getSaveProgress,
  type SaveProgress,
} from "../../lib/detail/saveProgress";
import { useAppCore } from "../AppCoreContext";

export function useSaveProgress(captureId: string): SaveProgress {
  const { exportQueue, shotStore } = useAppCore();
  return getSaveProgress(
    captureId,
    useStore(exportQueue.jobs),
    useStore(shotStore.state),
  );
}
