import { isBurst, type PhotoGroup } from "../photos/bursts";
import type { Photo } from "../photos/photo";

/** What Photo Detail shows. */
export interface ViewerState {
  /** Newest first, and never empty. */
  groups: PhotoGroup[];
  groupIndex: number;
  /** The visible frame of the group at `groupIndex`. */
  photo: Photo;
  /**
   * The net number of swipes toward older groups. Unlike `groupIndex`, it does
   * not change when groups are added or deleted, so the pager keeps its position.
   */
  pageNumber: number;
}

/** Returns null if no group has the photo or the burst with `photoId`. */
export function openViewer(
  groups: PhotoGroup[],
  photoId: string,
): ViewerState | null {
  const isRequested = ({ id }: { id: string }): boolean => id === photoId;
  const groupIndex = groups.findIndex(
    (group) => isRequested(group) || group.frames.some(isRequested),
  );
  if (groupIndex === -1) return null;
  const { frames, cover } = groups[groupIndex];
  const photo = frames.find(isRequested) ?? cover;
  return { groups, groupIndex, photo, pageNumber: 0 };
}

export function getVisibleGroup(state: ViewerState): PhotoGroup {
  return state.groups[state.groupIndex];
}

export function getGroupOnPage(
  state: ViewerState,
  pageNumber: number,
): PhotoGroup | undefined {
  return state.groups[state.groupIndex + pageNumber - state.pageNumber];
}

/** Returns the page numbers of the newest and the oldest group. */
export function getPageRange(state: ViewerState): [number, number] {
  const firstPageNumber = state.pageNumber - state.groupIndex;
  return [firstPageNumber, firstPageNumber + state.groups.length - 1];
}

/** A positive `step` shows an older group's cover. Does nothing beyond either end. */
export function turnPage(state: ViewerState, step: number): ViewerState {
  const groupIndex = state.groupIndex + step;
  if (!(groupIndex in state.groups)) return state;
  const photo = state.groups[groupIndex].cover;
  return { ...state, groupIndex, photo, pageNumber: state.pageNumber + step };
}

/**
 * Keeps the visible photo. A deleted one is replaced by the next frame of its
 * burst, or by the next older group. Returns null if `groups` is empty.
 */
export function replaceGroups(
  state: ViewerState,
  groups: PhotoGroup[],
): ViewerState | null {
  if (groups.length === 0) return null;
  const { createdAt } = state.photo;
  const visibleGroupId = getVisibleGroup(state).id;
  const sameIndex = groups.findIndex(({ id }) => id === visibleGroupId);
  if (sameIndex !== -1) {
    const { frames } = groups[sameIndex];
    const photo =
      frames.find((frame) => frame.createdAt >= createdAt) ??
      frames[frames.length - 1];
    return { ...state, groups, groupIndex: sameIndex, photo };
  }
  const olderIndex = groups.findIndex(
    ({ cover }) => cover.createdAt <= createdAt,
  );
  const groupIndex = olderIndex === -1 ? groups.length - 1 : olderIndex;
  return { ...state, groups, groupIndex, photo: groups[groupIndex].cover };
}

/** False for every frame of a burst that was saved without a measurement. */
export function isSharpestFrame(photo: Photo, group: PhotoGroup): boolean {
  return (
    isBurst(group) && photo.id === group.cover.id && photo.sharpness !== null
  );
}
