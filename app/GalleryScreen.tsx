import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GalleryContent } from "../components/gallery/GalleryContent";
import { useAllPhotos } from "../components/gallery/useAllPhotos";
import { LargeTitle } from "../components/ui/LargeTitle";
import { Screen } from "../components/ui/Screen";

export function GalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const count = useAllPhotos().length;
  return (
    <Screen>
      <LargeTitle
        title={t("tabs.gallery")}
        detail={count > 0 ? t("gallery.photoCount", { count }) : undefined}
      />
      <GalleryContent />
    </Screen>
  );
}
