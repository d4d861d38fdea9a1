import type { ReactNode } from "react";

import { PhotoViewer } from "../components/detail/PhotoViewer";
import { UnsavedPhoto } from "../components/detail/UnsavedPhoto";
import { useViewer } from "../components/detail/useViewer";
import type { ScreenProps, StackRoutes } from "../components/routes";

function PhotoDetail({
  photoId,
  sceneId = null,
  isNewImport = false,
}: StackRoutes["PhotoDetail"]): ReactNode {
  const viewer = useViewer(photoId, sceneId);
  return viewer === null ? (
    <UnsavedPhoto captureId={photoId} />
  ) : (
    <PhotoViewer viewer={viewer} offersImport={isNewImport} />
  );
}

export function PhotoDetailScreen({
  route: { params },
}: ScreenProps<"PhotoDetail">): ReactNode {
  // Restyle returns to this screen with the id of the new photo.
  return <PhotoDetail key={params.photoId} {...params} />;
}
