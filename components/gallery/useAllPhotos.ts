import { useEffect } from "react";
import { useStore } from "zustand";

import type { Photo } from "../../lib/photos/photo";
import { useAppCore } from "../AppCoreContext";

/** Starts loading every photo record and returns those loaded so far. */
export function useAllPhotos(): Photo[] {
  const { photoStore } = useAppCore();
  useEffect(() => void photoStore.loadAllPhotos(), [photoStore]);
  return useStore(photoStore.state, (state) => state.photos);
}
