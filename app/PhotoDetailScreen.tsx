import { useState, type ReactNode } from "react";

import { useAppCore } from "../components/AppCoreContext";
import { PhotoActions } from "../components/detail/PhotoActions";
import { PhotoInfoCard } from "../components/detail/PhotoInfoCard";
import { PhotoPager } from "../components/detail/PhotoPager";
import { PhotoTitleBar } from "../components/detail/PhotoTitleBar";
import { useAllPhotos } from "../components/gallery/useAllPhotos";
import type { ScreenProps } from "../components/routes";
import {
  Comparison,
  getComparisonSize,
} from "../components/styledPhoto/Comparison";
import { ComparisonImage } from "../components/styledPhoto/ComparisonImage";
import { MeasuredView } from "../components/ui/MeasuredView";
import { PhotoBackdrop } from "../components/ui/PhotoBackdrop";
import { Screen } from "../components/ui/Screen";
import type { Size } from "../lib/imaging/size";
import { getUnstyledPath, type Photo } from "../lib/photos/photo";

export function PhotoDetailScreen({
  navigation,
  route,
}: ScreenProps<"PhotoDetail">): ReactNode {
  const { noticeStore, photoStore, services } = useAppCore();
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
    void photoStore.deletePhotos([currentPhoto]).then((failedPhotos) => {
      if (failedPhotos.length > 0) noticeStore.showNotice("deleteFailed");
    });
  }

  function renderComparison(photo: Photo, pageSize: Size): ReactNode {
    const { fileStore } = services;
    return (
      <Comparison
        size={getComparisonSize(photo, pageSize)}
        before={
          <ComparisonImage uri={fileStore.resolveUri(getUnstyledPath(photo))} />
        }
        after={<ComparisonImage uri={fileStore.resolveUri(photo.styledPath)} />}
        isComparing={isComparing}
      />
    );
  }

  return (
    <Screen isAlwaysDark safeEdges={["top", "bottom"]}>
      <PhotoBackdrop
        uri={services.fileStore.resolveUri(currentPhoto.thumbPath)}
      />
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
