import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SaveFailure } from "../../lib/save/saveFailure";
import { useIsNarrow } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { PopIn } from "../ui/PopIn";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { useSinglePress } from "../ui/useSinglePress";

interface SaveFailureCardProps {
  failure: SaveFailure;
  photoCount: number;
  isRetrying: boolean;
  onRetry: () => void;
  onDiscard: () => void;
}

export function SaveFailureCard({
  failure,
  photoCount,
  isRetrying,
  onRetry,
  onDiscard,
}: SaveFailureCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const handleRetry = useSinglePress(onRetry);
  const title = t(`notices.${failure}`);
  useAnnouncement(isRetrying ? null : title);
  return (
    <Card style={styles.card}>
      {isRetrying ? (
        <Spinner />
      ) : (
        <PopIn>
          <Icon name="warning" color="warning" />
        </PopIn>
      )}
      <View style={styles.text}>
        <AppText variant="strongCaption">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {t("saveFailure.waitingPhotos", { count: photoCount })}
        </AppText>
      </View>
      <Touchable
        aria-label={t("saveFailure.retry")}
        aria-busy={isRetrying}
        disabled={isRetrying}
        style={styles.retryButton}
        onPress={handleRetry}
      >
        {isNarrow ? (
          <Icon name="refresh" size={21} color="link" />
        ) : (
          <AppText variant="strongCaption" color="link" isCentered>
            {t("saveFailure.retry")}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={t("saveFailure.discard")}
        color="destructive"
        fill="transparent"
        disabled={isRetrying}
        onPress={onDiscard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginBottom: 6,
    paddingStart: 12,
    paddingEnd: 2,
  },
  text: { flex: 1, paddingStart: 10, paddingVertical: 6 },
  retryButton: { maxWidth: "36%", paddingHorizontal: 8 },
});
