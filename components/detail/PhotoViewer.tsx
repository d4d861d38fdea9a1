import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getReadablePaths } from "../../lib/detail/readablePaths";
import { isBurst } from "../../lib/photos/bursts";
import type { DocumentPath } from "../../lib/storage/fileStore";
import { useAppCore } from "../AppCoreContext";
import { PhotoBackdrop } from "../ui/PhotoBackdrop";
import { Screen } from "../ui/Screen";
import { ControlsOverlay } from "./ControlsOverlay";
import { Filmstrip } from "./Filmstrip";
import { PhotoActions } from "./PhotoActions";
import { PhotoOptions } from "./PhotoOptions";
import { PhotoPage } from "./PhotoPage";
import { PhotoPager } from "./PhotoPager";
import { PhotoTitleBar } from "./PhotoTitleBar";
import type { Viewer } from "./useViewer";
import { useViewport } from "./useViewport";

interface PhotoViewerProps {
  viewer: Viewer;
  offersImport: boolean;
}

export function PhotoViewer({
  viewer,
  offersImport,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useAppCore().services;
  const [unreadablePaths, setUnreadablePaths] = useState<DocumentPath[]>([]);
  const { group, photo } = viewer;
  const visiblePhoto = {
    group,
    photo,
    paths: getReadablePaths(photo, unreadablePaths),
  };
  const viewport = useViewport(visiblePhoto.paths.afterPath !== null);

  return (
    <Screen isAlwaysDark safeEdges={[]}>
      <PhotoBackdrop uri={fileStore.resolveUri(photo.thumbPath)} />
      {/* Screen readers page through this element, which keeps their focus. */}
      <View
        accessible
        role="img"
        aria-label={t("gallery.photo", {
          scene: t(`scenes.${photo.sceneId}`),
          date: new Date(photo.createdAt),
        })}
        accessibilityActions={[
          { name: "newer", label: t("detail.newerPhoto") },
          { name: "older", label: t("detail.olderPhoto") },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          viewer.turnPage(nativeEvent.actionName === "older" ? 1 : -1)
        }
        style={[
          styles.accessiblePhoto,
          { top: viewport.photoArea.y, height: viewport.photoArea.height },
        ]}
      />
      <PhotoPager
        viewer={viewer}
        viewport={viewport}
        renderPage={(page) => (
          <PhotoPage
            key={page.group.id}
            {...page}
            paths={getReadablePaths(page.photo, unreadablePaths)}
            viewport={viewport}
            onUnreadable={(path) =>
              setUnreadablePaths((paths) => [...paths, path])
            }
          />
        )}
      />
      <ControlsOverlay
        viewport={viewport}
        header={<PhotoTitleBar group={group} photo={photo} />}
        footer={
          <>
            <PhotoOptions {...visiblePhoto} offersImport={offersImport} />
            <PhotoActions {...visiblePhoto} />
          </>
        }
      >
        {isBurst(group) && (
          <Filmstrip
            key={group.id}
            group={group}
            selectedPhoto={photo}
            onSelect={viewer.selectFrame}
          />
        )}
      </ControlsOverlay>
    </Screen>
  );
}

const styles = StyleSheet.create({
  accessiblePhoto: { position: "absolute", left: 0, right: 0 },
});
