import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useAppCore } from "../AppCoreContext";
import { NoticeToast } from "./NoticeToast";
import { SaveFailureBanner } from "./SaveFailureBanner";

/** Clears each screen's top bar and the row under it, such as the scene filter. */
const TOAST_OFFSET = 104;

/** Shows toasts over `children`, and adds the banner's height to their top inset. */
export function NoticeLayout({ children }: { children: ReactNode }): ReactNode {
  const notices = useStore(useAppCore().noticeStore.state);
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const contentInsets = useMemo(
    () => ({ ...insets, top: insets.top + bannerHeight }),
    [bannerHeight, insets],
  );

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
      <View
        style={[styles.banner, { top: insets.top }]}
        onLayout={({ nativeEvent }) =>
          setBannerHeight(nativeEvent.layout.height)
        }
      >
        <SaveFailureBanner />
      </View>
      <View style={[styles.toasts, { top: contentInsets.top + TOAST_OFFSET }]}>
        {notices.map((notice) => (
          <NoticeToast key={notice.kind} notice={notice} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", left: 8, right: 8 },
  toasts: {
    position: "absolute",
    left: 16,
    right: 16,
    gap: 8,
    pointerEvents: "box-none",
  },
});
