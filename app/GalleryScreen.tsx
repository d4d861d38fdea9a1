import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState, type ReactNode } from "react";
import { useStore } from "zustand";

import { useAppCore } from "../components/AppCoreContext";
import { DeleteSelectionSheet } from "../components/gallery/DeleteSelectionSheet";
import { GalleryGrid } from "../components/gallery/GalleryGrid";
import { GalleryHeader } from "../components/gallery/GalleryHeader";
import { GalleryPlaceholder } from "../components/gallery/GalleryPlaceholder";
import { SceneFilter } from "../components/gallery/SceneFilter";
import { SelectionBar } from "../components/gallery/SelectionBar";
import { useAllPhotos } from "../components/gallery/useAllPhotos";
import { Screen } from "../components/ui/Screen";
import type { SceneId } from "../lib/catalog/scenes";

export function GalleryScreen(): ReactNode {
  const { gallerySelection, services } = useAppCore();
  const { photos, groups, status } = useAllPhotos();
  const selectedIds = useStore(
    gallerySelection.state,
    (state) => state.selectedIds,
  );
  const isSelecting = selectedIds !== null;
  const presentSceneIds = useMemo(
    () => new Set(photos.map((photo) => photo.sceneId)),
    [photos],
  );
  const [sceneId, setSceneId] = useState<SceneId | null>(null);
  // Resets the filter once its scene's last photo is deleted.
  if (sceneId !== null && !presentSceneIds.has(sceneId)) setSceneId(null);
  const selectedGroups = isSelecting
    ? groups.filter(({ id }) => selectedIds.has(id))
    : [];
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const hasPhotos = status !== "failed" && photos.length > 0;

  useFocusEffect(
    useCallback(
      () =>
        isSelecting
          ? services.backButton.interceptPress(
              gallerySelection.cancelTaskOrSelection,
            )
          : undefined,
      [gallerySelection, isSelecting, services],
    ),
  );

  return (
    <Screen>
      <GalleryHeader
        hasPhotos={hasPhotos}
        selectedCount={selectedIds?.size ?? null}
        onSelect={gallerySelection.startSelection}
        onCancel={gallerySelection.cancelTaskOrSelection}
      />
      {hasPhotos ? (
        <>
          <SceneFilter
            photoCount={photos.length}
            presentSceneIds={presentSceneIds}
            sceneId={sceneId}
            onChange={setSceneId}
          />
          <GalleryGrid key={sceneId} groups={groups} sceneId={sceneId} />
        </>
      ) : (
        <GalleryPlaceholder status={status} />
      )}
      {isSelecting && (
        <SelectionBar
          selectedGroups={selectedGroups}
          onDelete={() => setIsConfirmingDeletion(true)}
        />
      )}
      <DeleteSelectionSheet
        selectedGroups={selectedGroups}
        visible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
