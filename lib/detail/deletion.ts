import type { NoticeStore } from "../notices";
import type { PhotoGroup } from "../photos/bursts";
import type { Photo } from "../photos/photo";
import type { PhotoStore } from "../photos/photoStore";

interface DeletionDependencies {
  noticeStore: NoticeStore;
  photoStore: PhotoStore;
}

/** Reports a failure as a notice. */
export async function deletePhoto(
  photo: Photo,
  { noticeStore, photoStore }: DeletionDependencies,
): Promise<void> {
  const failedPhotos = await photoStore.deletePhotos([photo]);
  if (failedPhotos.length > 0) noticeStore.showNotice("deleteFailed");
}

/** Dismisses the notice of `deletePhoto`, which does not name its photo. */
export function dismissDeleteFailure(noticeStore: NoticeStore): void {
  for (const notice of noticeStore.state.getState())
    if (notice.kind === "deleteFailed") noticeStore.dismissNotice(notice);
}

/** Reports the number of failures as a notice. */
export async function deleteOtherFrames(
  keptPhoto: Photo,
  { frames }: PhotoGroup,
  { noticeStore, photoStore }: DeletionDependencies,
): Promise<void> {
  const otherFrames = frames.filter(({ id }) => id !== keptPhoto.id);
  const { length: failedCount } = await photoStore.deletePhotos(otherFrames);
  if (failedCount > 0)
    noticeStore.showNotice("someNotDeleted", {
      failedCount,
      totalCount: otherFrames.length,
    });
}
