import { useEffect } from "react";
import { useStore } from "zustand";

import type { PhotoState } from "../../lib/photos/photoStore";
import { useAppCore } from "../AppCoreContext";

/** Starts loading every photo record and returns those loaded so far. */
export function useAllPhotos(): PhotoState {
  const { photoStore } = useAppCore();
  useEffect(() => void photoStore.loadAllPhotos(), [photoStore]);
  return useStore(photoStore.state);
}
