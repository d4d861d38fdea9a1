import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GalleryContent } from "../components/gallery/GalleryContent";
import { useAllPhotos } from "../components/gallery/useAllPhotos";
import { LargeTitle } from "../components/ui/LargeTitle";
import { Screen } from "../components/ui/Screen";

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const { photos, status } = useAllPhotos();
  const count = status === "loaded" ? photos.length : 0;
  return (
    <Screen>
      <LargeTitle
        title={t("tabs.gallery")}
        detail={count > 0 ? t("gallery.photoCount", { count }) : undefined}
      />
      <GalleryContent photos={photos} status={status} />
    </Screen>
  );
}
