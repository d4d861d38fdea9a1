import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppCore } from "../components/AppCoreContext";
import { BenefitList } from "../components/paywall/BenefitList";
import { PaywallFooter } from "../components/paywall/PaywallFooter";
import { PaywallHeadline } from "../components/paywall/PaywallHeadline";
import { PaywallHero, type HeroPhoto } from "../components/paywall/PaywallHero";
import { PurchaseOffer } from "../components/paywall/PurchaseOffer";
import { PurchaseVerification } from "../components/paywall/PurchaseVerification";
import type { ScreenProps } from "../components/routes";
import { useColors } from "../components/ui/appearance";
import { Button } from "../components/ui/Button";
import { IconButton } from "../components/ui/IconButton";
import { usePlan } from "../components/usePlan";
import type { AppCore } from "../lib/appCore";
import { getFreeStyle, getStyle } from "../lib/catalog/styles";
import { FIXED_COLORS, RADIUS } from "../lib/theme";

/** Returns the pending capture's first frame, or else the newest photo. */
function getHeroPhoto({
  captureSaver,
  photoStore,
  services,
}: AppCore): HeroPhoto | null {
  const capture = captureSaver.pendingCapture.getState()?.capture;
  if (capture)
    return {
      unstyledUri: capture.frameUris[0],
      style: getStyle(capture.styleId),
    };
  const photo = photoStore.state.getState().photos.at(0);
  if (!photo) return null;
  return {
    unstyledUri: services.fileStore.resolveUri(photo.unstyledPreviewPath),
    style: getStyle(photo.styleId),
  };
}

export function PaywallScreen({
  navigation,
}: ScreenProps<"Paywall">): ReactNode {
  const { t } = useTranslation();
  const appCore = useAppCore();
  const { captureSaver, eventTracker } = appCore;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { isPro, status } = usePlan();
  // These are read once, so that the content does not change while the screen closes.
  const [pendingCapture] = useState(captureSaver.pendingCapture.getState);
  const [heroPhoto] = useState(() => getHeroPhoto(appCore));
  const [initialStatus] = useState(status);
  const isUnverified = initialStatus === "unverified" && status !== "free";
  const StoreSection = isUnverified ? PurchaseVerification : PurchaseOffer;

  useEffect(
    () =>
      eventTracker.trackEvent(
        "paywall_opened",
        pendingCapture?.capture.styleId ?? null,
      ),
    [eventTracker, pendingCapture],
  );
  // Close, Android's Back and the iOS swipe all remove the screen.
  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        captureSaver.discardPendingCapture,
      ),
    [captureSaver, navigation],
  );
  useEffect(() => {
    if (!isPro || !isFocused) return;
    // A corrected clock can make the plan valid without a new entitlement.
    captureSaver.savePendingCaptureIfPro();
    navigation.goBack();
  }, [captureSaver, isFocused, isPro, navigation]);

  function handleSaveFree(): void {
    captureSaver.savePendingCaptureInFreeStyle();
    navigation.goBack();
  }

  const freeStyle =
    pendingCapture?.restriction === "lockedStyle" &&
    getFreeStyle(getStyle(pendingCapture.capture.styleId).sceneId);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.sheet, { backgroundColor: colors.card }]}>
        <IconButton
          icon="close"
          label={t("common.close")}
          style={styles.closeButton}
          onPress={() => navigation.goBack()}
        />
        <ScrollView
          bounces={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom },
          ]}
        >
          <PaywallHero photo={heroPhoto} />
          <View style={styles.body}>
            <PaywallHeadline
              pendingCapture={pendingCapture}
              isUnverified={isUnverified}
            />
            <BenefitList />
            <StoreSection hasPendingCapture={pendingCapture !== null} />
          </View>
          {freeStyle && (
            <Button
              label={t("paywall.saveFree", { style: t(freeStyle.labelKey) })}
              variant="text"
              onPress={handleSaveFree}
            />
          )}
          <PaywallFooter />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.black },
  sheet: {
    flex: 1,
    overflow: "hidden",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  closeButton: { position: "absolute", top: 8, end: 8, zIndex: 1 },
  content: { flexGrow: 1 },
  body: { gap: 12, paddingHorizontal: 24, paddingTop: 16, paddingBottom: 4 },
});
