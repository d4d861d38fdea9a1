import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { ExportJob } from "../../lib/save/exportJob";
import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { useSinglePress } from "../ui/useSinglePress";

/** Not modal, so that the user can delete photos to make room before retrying. */
export function SaveFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { exportQueue } = useAppCore();
  const failedJobs = useStore(exportQueue.jobs).filter(
    ({ status }) => status === "failed",
  );
  // Excludes a job that fails while the confirmation is visible.
  const [jobsToDiscard, setJobsToDiscard] = useState<ExportJob[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const failure = failedJobs.at(-1)?.failure;
  const title = failure ? t(`notices.${failure}`) : null;
  useAnnouncement(title);
  const retryJobs = useSinglePress(() =>
    failedJobs.forEach(({ id }) => exportQueue.retryJob(id)),
  );

  function handleDiscardPress(): void {
    setJobsToDiscard(failedJobs);
    setIsConfirming(true);
  }

  return (
    <>
      {title !== null && (
        <Card style={styles.banner}>
          <Icon name="warning" color="warning" />
          <View style={styles.text}>
            <AppText variant="strongCaption">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {t("saveFailure.waitingPhotos", { count: failedJobs.length })}
            </AppText>
          </View>
          <Touchable style={styles.retryButton} onPress={retryJobs}>
            <AppText variant="strongCaption" color="link" isCentered>
              {t("saveFailure.retry")}
            </AppText>
          </Touchable>
          <IconButton
            icon="trash-outline"
            label={t("saveFailure.discard")}
            color="destructive"
            fill="transparent"
            onPress={handleDiscardPress}
          />
        </Card>
      )}
      <ConfirmationSheet
        title={t("saveFailure.discardTitle", { count: jobsToDiscard.length })}
        message={t("saveFailure.discardMessage")}
        confirmLabel={t("saveFailure.discardConfirm", {
          count: jobsToDiscard.length,
        })}
        visible={isConfirming}
        onConfirm={() =>
          jobsToDiscard.forEach(({ id }) => exportQueue.discardJob(id))
        }
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: 6,
    paddingStart: 12,
    paddingEnd: 2,
  },
  text: { flex: 1, paddingStart: 10, paddingVertical: 6 },
  retryButton: { maxWidth: "36%", paddingHorizontal: 8 },
});
