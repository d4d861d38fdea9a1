import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { LoadingPanel } from "../ui/LoadingPanel";
import { MessagePanel } from "../ui/MessagePanel";
import { PhotoBackdrop } from "../ui/PhotoBackdrop";
import { Screen } from "../ui/Screen";
import { TitleBar } from "../ui/TitleBar";
import { useSaveProgress } from "./useSaveProgress";

/** Waits for the photo of `captureId`, and goes back if none will come. */
export function UnsavedPhoto({ captureId }: { captureId: string }): ReactNode {
  const { t } = useTranslation();
  const { exportQueue, shotStore } = useAppCore();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const progress = useSaveProgress(captureId);
  const thumbnailUri = useStore(
    shotStore.state,
    (shots) => shots.find((shot) => shot.captureId === captureId)?.thumbnailUri,
  );

  useEffect(() => {
    if (progress === "none" && isFocused) navigation.goBack();
  }, [isFocused, navigation, progress]);

  function retryCapture(): void {
    for (const job of exportQueue.jobs.getState())
      if (job.captureId === captureId) void exportQueue.retryJob(job.id);
  }

  return (
    <Screen isAlwaysDark safeEdges={["top", "bottom"]}>
      {thumbnailUri && <PhotoBackdrop uri={thumbnailUri} />}
      {progress !== "none" && <TitleBar title={t("camera.latestPhoto")} />}
      {progress === "saving" && <LoadingPanel label={t("detail.saving")} />}
      {progress === "failed" && (
        <MessagePanel
          illustration={<IconTile icon="warning" tint="warning" size={72} />}
          title={t("detail.unsavedTitle")}
          message={t("detail.unsavedMessage")}
        >
          <Button label={t("common.tryAgain")} onPress={retryCapture} />
        </MessagePanel>
      )}
    </Screen>
  );
}
