import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  isSuccessNotice,
  type Notice,
  type NoticeKind,
} from "../../lib/notices";
import { FIXED_COLORS, RADIUS, SHADOW } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { PopIn } from "../ui/PopIn";
import { useAnnouncement } from "../ui/useAnnouncement";
import { OpenSettingsButton } from "./OpenSettingsButton";

const SUCCESS_DURATION_MS = 2000;
const FAILURE_DURATION_MS = 8000;

const PERMISSION_KINDS: NoticeKind[] = [
  "libraryAccessDenied",
  "autoSaveDenied",
];

export function NoticeToast({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { noticeStore } = useAppCore();
  const message = t(`notices.${notice.kind}`, notice.values);
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(
      () => noticeStore.dismissNotice(notice),
      isSuccessNotice(notice) ? SUCCESS_DURATION_MS : FAILURE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notice, noticeStore]);

  if (isSuccessNotice(notice)) {
    return (
      <PopIn style={styles.success}>
        <Icon name="checkmark-circle" color="successOnWhite" />
        <AppText variant="control" color="textOnWhite">
          {message}
        </AppText>
      </PopIn>
    );
  }
  return (
    <PopIn>
      <Card isFloating style={styles.failure}>
        <View style={styles.failureRow}>
          <Icon name="alert-circle" size={24} color="warning" />
          <AppText variant="label" style={styles.failureText}>
            {message}
          </AppText>
          <IconButton
            icon="close"
            label={t("common.close")}
            color="secondaryText"
            fill="transparent"
            onPress={() => noticeStore.dismissNotice(notice)}
          />
        </View>
        {PERMISSION_KINDS.includes(notice.kind) && (
          <OpenSettingsButton variant="text" />
        )}
      </Card>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  success: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: 6,
    maxWidth: "100%",
    paddingStart: 12,
    paddingEnd: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.sheet,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOW,
    pointerEvents: "none",
  },
  failure: { padding: 4 },
  failureRow: { flexDirection: "row", alignItems: "center", paddingStart: 10 },
  failureText: { flex: 1, paddingStart: 10, paddingVertical: 8 },
});
