import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useStore } from "zustand";

import { isSuccessNotice } from "../../lib/notices";
import { TAB_BAR_HEIGHT } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AlwaysDarkContext } from "../ui/appearance";
import { NoticeToast } from "./NoticeToast";
import { SaveFailureBanner } from "./SaveFailureBanner";

const MARGIN = 8;
/** The height of `TitleBar`, so that no strip of a tall photo shows above a toast. */
const FAILURE_TOAST_OFFSET = 54;
/** Also below two rows of labels at the top of a photo: "Before" and "Sharpest". */
const SUCCESS_TOAST_OFFSET = 122;

interface NoticeLayoutProps {
  /** Over a photo, notices are dark and toasts are at the top instead of the bottom. */
  isOverPhoto: boolean;
  children: ReactNode;
}

/** Shows toasts over `children`, and adds the banner's height to their top inset. */
export function NoticeLayout({
  isOverPhoto,
  children,
}: NoticeLayoutProps): ReactNode {
  const notices = useStore(useAppCore().noticeStore.state);
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => ({ ...insets, top: insets.top + bannerHeight }),
    [bannerHeight, insets],
  );
  const topOffset = notices.every(isSuccessNotice)
    ? SUCCESS_TOAST_OFFSET
    : FAILURE_TOAST_OFFSET;
  const toastPosition = isOverPhoto
    ? { top: contentInsets.top + topOffset }
    : [
        styles.bottomToasts,
        { bottom: insets.bottom + TAB_BAR_HEIGHT + MARGIN },
      ];

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
      <AlwaysDarkContext value={isOverPhoto}>
        <View
          style={[styles.overlay, { top: insets.top }]}
          onLayout={({ nativeEvent }) =>
            setBannerHeight(nativeEvent.layout.height)
          }
        >
          <SaveFailureBanner />
        </View>
        <View
          testID="toasts"
          style={[styles.overlay, styles.toasts, toastPosition]}
        >
          {notices.map((notice) => (
            <NoticeToast key={notice.kind} notice={notice} />
          ))}
        </View>
      </AlwaysDarkContext>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: MARGIN, right: MARGIN },
  toasts: { gap: MARGIN, pointerEvents: "box-none" },
  bottomToasts: { flexDirection: "column-reverse" },
});
