import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import {
  isSuccessNotice,
  type Notice,
  type NoticeKind,
} from "../../lib/notices";
import { CROSS_FADE_MS, RADIUS, SHADOW } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { PopIn } from "../ui/PopIn";
import { GESTURE_BLOCKING_STYLE } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";
import { DOUBLE_TAP_TIMEOUT_MS } from "../ui/useSinglePress";
import { OpenSettingsButton } from "./OpenSettingsButton";

const SUCCESS_DURATION_MS = 2000;
const FAILURE_DURATION_MS = 8000;

const PERMISSION_KINDS: NoticeKind[] = [
  "libraryAccessDenied",
  "autoSaveDenied",
];

function SuccessMessage({ message }: { message: string }): ReactNode {
  const backgroundColor = useColors().text;
  return (
    <PopIn style={[styles.success, { backgroundColor }]}>
      <Icon name="checkmark-circle" color="invertedSuccess" />
      <AppText variant="control" color="invertedText">
        {message}
      </AppText>
    </PopIn>
  );
}

interface FailureMessageProps {
  message: string;
  needsPermission: boolean;
  onClose: () => void;
}

function FailureMessage({
  message,
  needsPermission,
  onClose,
}: FailureMessageProps): ReactNode {
  const { t } = useTranslation();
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
            onPress={onClose}
          />
        </View>
        {needsPermission && <OpenSettingsButton variant="text" />}
      </Card>
    </PopIn>
  );
}

/**
 * A closing toast fades out but stays mounted for `DOUBLE_TAP_TIMEOUT_MS`, so that
 * the second tap of a double tap on Close cannot press the control beneath it.
 */
export function NoticeToast({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const { noticeStore } = useAppCore();
  const [closingNotice, setClosingNotice] = useState<Notice | null>(null);
  const isClosing = closingNotice === notice;
  const isSuccess = isSuccessNotice(notice);
  const durationMs = isSuccess ? SUCCESS_DURATION_MS : FAILURE_DURATION_MS;
  const message = t(`notices.${notice.kind}`, notice.values);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isClosing ? 0 : 1, { duration: CROSS_FADE_MS }),
  }));
  useAnnouncement(message);

  useEffect(() => {
    const timer = isClosing
      ? setTimeout(
          () => noticeStore.dismissNotice(notice),
          DOUBLE_TAP_TIMEOUT_MS,
        )
      : setTimeout(() => setClosingNotice(notice), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isClosing, notice, noticeStore]);

  return (
    <View
      collapsable={false}
      style={isSuccess ? styles.inert : GESTURE_BLOCKING_STYLE}
    >
      <Animated.View style={[fadeStyle, isClosing && styles.inert]}>
        {isSuccess ? (
          <SuccessMessage message={message} />
        ) : (
          <FailureMessage
            message={message}
            needsPermission={PERMISSION_KINDS.includes(notice.kind)}
            onClose={() => setClosingNotice(notice)}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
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
    boxShadow: SHADOW,
  },
  failure: { padding: 4 },
  failureRow: { flexDirection: "row", alignItems: "center", paddingStart: 10 },
  failureText: { flex: 1, paddingStart: 10, paddingVertical: 8 },
});
