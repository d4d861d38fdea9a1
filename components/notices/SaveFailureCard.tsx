import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { PopIn } from "../ui/PopIn";
import { RowTitle } from "../ui/RowTitle";
import { useAnnouncement } from "../ui/useAnnouncement";

/** Not modal, so that the user can delete photos to make room before retrying. */
export function SaveFailureCard(): ReactNode {
  const { t } = useTranslation();
  const { exportQueue } = useAppCore();
  const failedJobs = useStore(exportQueue.failedJobs);
  const failure = failedJobs.at(-1)?.failure;
  const title = failure ? t(`notices.${failure}`) : null;
  useAnnouncement(title);

  if (title === null) return null;
  const count = failedJobs.reduce((sum, job) => sum + job.unsavedFrameCount, 0);
  return (
    <PopIn>
      <Card isFloating style={styles.card}>
        <View style={styles.row}>
          <IconTile icon="warning" tint="warning" size={44} />
          <RowTitle
            title={title}
            subtitle={t("saveFailure.waitingPhotos", { count })}
          />
        </View>
        {failure === "diskFull" && (
          <AppText variant="label" color="secondaryText">
            {t("saveFailure.diskFullHint")}
          </AppText>
        )}
        <View style={styles.row}>
          <View style={styles.action}>
            <Button
              label={t("saveFailure.discard")}
              variant="destructive"
              onPress={() => exportQueue.resolveFailedJobs("discard")}
            />
          </View>
          <View style={styles.action}>
            <Button
              label={t("saveFailure.retry")}
              onPress={() => exportQueue.resolveFailedJobs("retry")}
            />
          </View>
        </View>
      </Card>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 16 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 12,
  },
  action: { flexGrow: 1 },
});
