import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../lib/theme";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { LoadingPanel } from "../ui/LoadingPanel";
import { useAnnouncement } from "../ui/useAnnouncement";

interface StorePlaceholderProps {
  isUnavailable: boolean;
  hasPendingCapture: boolean;
  onRetry: () => void;
}

/** Shown until the store has answered. */
export function StorePlaceholder({
  isUnavailable,
  hasPendingCapture,
  onRetry,
}: StorePlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const panelStyle = [styles.panel, { backgroundColor: useColors().mutedFill }];
  useAnnouncement(isUnavailable ? t("notices.storeUnavailable") : null);

  if (!isUnavailable)
    return (
      <View style={panelStyle}>
        <LoadingPanel label={t("paywall.loading")} />
      </View>
    );
  return (
    <>
      <View style={panelStyle}>
        <Icon name="cloud-offline" size={42} color="secondaryText" />
        <AppText variant="control" isCentered>
          {t("notices.storeUnavailable")}
        </AppText>
        {hasPendingCapture && (
          <AppText variant="caption" color="secondaryText" isCentered>
            {t("paywall.photoKept")}
          </AppText>
        )}
      </View>
      <Button label={t("common.tryAgain")} onPress={onRetry} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 190,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: 16,
    borderRadius: RADIUS.choice,
  },
});
