import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { PhotoState } from "../../lib/photos/photoStore";
import { isJobActive } from "../../lib/save/exportJob";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { LoadingPanel } from "../ui/LoadingPanel";
import { MessagePanel } from "../ui/MessagePanel";

/** Replaces the grid while there is no photo to show. */
export function GalleryPlaceholder({
  status,
}: Pick<PhotoState, "status">): ReactNode {
  const { t } = useTranslation();
  const { exportQueue, photoStore } = useAppCore();
  const navigation = useStackNavigation();
  const isSaving = useStore(exportQueue.jobs, (jobs) => jobs.some(isJobActive));

  if (status === "loading")
    return <LoadingPanel label={t("gallery.loading")} />;
  if (status === "failed") {
    return (
      <MessagePanel
        illustration={<IconTile icon="warning" tint="warning" size={96} />}
        title={t("gallery.errorTitle")}
        message={t("gallery.errorMessage")}
      >
        <Button
          label={t("common.tryAgain")}
          onPress={photoStore.loadAllPhotos}
        />
      </MessagePanel>
    );
  }
  if (isSaving) return <LoadingPanel label={t("detail.saving")} />;
  return (
    <MessagePanel
      illustration={<IconTile icon="images" size={96} />}
      title={t("gallery.emptyTitle")}
      message={t("gallery.emptyMessage")}
    >
      <Button
        label={t("gallery.openCamera")}
        onPress={() => navigation.navigate("Tabs", { screen: "Camera" })}
      />
    </MessagePanel>
  );
}
