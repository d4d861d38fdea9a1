import { useState, type ReactNode } from "react";

import { useAppCore } from "../components/AppCoreContext";
import { PhotoActions } from "../components/gallery/PhotoActions";
import { PhotoInfoCard } from "../components/gallery/PhotoInfoCard";
import { PhotoPager } from "../components/gallery/PhotoPager";
import { PhotoTitleBar } from "../components/gallery/PhotoTitleBar";
import { useAllPhotos } from "../components/gallery/useAllPhotos";
import { useFailureHandlerFactory } from "../components/notices/useFailureHandlerFactory";
import type { ScreenProps } from "../components/routes";
import { Comparison } from "../components/styledPhoto/Comparison";
import { MeasuredView } from "../components/ui/MeasuredView";
import { Screen } from "../components/ui/Screen";
import type { Size } from "../lib/imaging/size";
import { getUnstyledPath, type Photo } from "../lib/photos/photo";

const PHOTO_MARGIN = 12;

export function PhotoDetailScreen({
  navigation,
  route,
}: ScreenProps<"PhotoDetail">): ReactNode {
  const { photoStore, services } = useAppCore();
  const createFailureHandler = useFailureHandlerFactory();
  const [isComparing, setIsComparing] = useState(true);
  const { photos } = useAllPhotos();
  const index = photos.findIndex(({ id }) => id === route.params.photoId);

  // The last photo is gone while the screen animates out.
  if (index === -1) return <Screen isAlwaysDark>{null}</Screen>;
  const currentPhoto = photos[index];

  function showPhotoAt(nextIndex: number): void {
    if (nextIndex in photos)
      navigation.setParams({ photoId: photos[nextIndex].id });
  }

  function handleDelete(): void {
    if (photos.length === 1) navigation.goBack();
    else showPhotoAt(index === photos.length - 1 ? index - 1 : index + 1);
    photoStore
      .deletePhoto(currentPhoto)
      .catch(createFailureHandler("deleteFailed"));
  }

  function renderComparison(photo: Photo, pageSize: Size): ReactNode {
    const { fileStore } = services;
    return (
      <Comparison
        beforeUri={
          isComparing ? fileStore.resolveUri(getUnstyledPath(photo)) : null
        }
        afterUri={fileStore.resolveUri(photo.styledPath)}
        imageSize={photo}
        bounds={{ ...pageSize, width: pageSize.width - 2 * PHOTO_MARGIN }}
      />
    );
  }

  return (
    <Screen isAlwaysDark safeEdges={["top", "bottom"]}>
      <PhotoTitleBar photo={currentPhoto} />
      <MeasuredView>
        {(size) => (
          <PhotoPager
            photos={photos}
            index={index}
            size={size}
            renderPhoto={(photo) => renderComparison(photo, size)}
            onIndexChange={showPhotoAt}
          />
        )}
      </MeasuredView>
      <PhotoInfoCard
        photo={currentPhoto}
        isComparing={isComparing}
        onComparingChange={setIsComparing}
        onStep={(indexDelta) => showPhotoAt(index + indexDelta)}
      />
      <PhotoActions photo={currentPhoto} onDelete={handleDelete} />
    </Screen>
  );
}
