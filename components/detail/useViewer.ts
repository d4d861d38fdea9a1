import { useEffect, useMemo, useState } from "react";

import type { SceneId } from "../../lib/catalog/scenes";
import {
  getVisibleGroup,
  openViewer,
  replaceGroups,
  turnPage,
  type ViewerState,
} from "../../lib/detail/viewerState";
import { filterGroups, type PhotoGroup } from "../../lib/photos/bursts";
import type { Photo } from "../../lib/photos/photo";
import { useAppCore } from "../AppCoreContext";
import { useAllPhotos } from "../gallery/useAllPhotos";

export interface Viewer extends ViewerState {
  group: PhotoGroup;
  turnPage: (step: number) => void;
  selectFrame: (photo: Photo) => void;
}

/** Returns null until the photo with `photoId` exists, and once no photo is left. */
export function useViewer(
  photoId: string,
  sceneId: SceneId | null,
): Viewer | null {
  const { viewedGroupId } = useAppCore();
  const allGroups = useAllPhotos().groups;
  const groups = useMemo(
    () => filterGroups(allGroups, sceneId),
    [allGroups, sceneId],
  );
  const [state, setState] = useState(() => openViewer(groups, photoId));
  if (state?.groups !== groups) {
    const nextState =
      state === null
        ? openViewer(groups, photoId)
        : replaceGroups(state, groups);
    if (nextState !== state) setState(nextState);
  }

  const groupId = state && getVisibleGroup(state).id;
  useEffect(
    () => viewedGroupId.setState(groupId, true),
    [groupId, viewedGroupId],
  );

  return (
    state && {
      ...state,
      group: getVisibleGroup(state),
      turnPage: (step) =>
        setState((latest) => latest && turnPage(latest, step)),
      selectFrame: (photo) => setState({ ...state, photo }),
    }
  );
}
