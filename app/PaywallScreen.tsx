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
import { checkSaveEligibility } from "../lib/save/checkSaveEligibility";
import { FIXED_COLORS, RADIUS } from "../lib/theme";

/** Returns the pending capture's first frame, or else the newest photo. */
function getHeroPhoto({
  captureSaver,
  photoStore,
  services,
}: AppCore): HeroPhoto | null {
  const capture = captureSaver.pendingCaptures.getState().at(0);
  if (capture)
    return {
      unstyledUri: capture.frameUris[0],
      style: getStyle(capture.renderSettings.styleId),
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
  const plan = usePlan();
  const { status } = plan;
  // These are read once, so that the content does not change while the screen closes.
  const [pendingCapture] = useState(() =>
    captureSaver.pendingCaptures.getState().at(0),
  );
  const [eligibility] = useState(() =>
    pendingCapture ? checkSaveEligibility(pendingCapture, plan) : "allowed",
  );
  const [heroPhoto] = useState(() => getHeroPhoto(appCore));
  const [initialStatus] = useState(status);
  const isUnverified = initialStatus === "unverified" && status !== "free";
  const StoreSection = isUnverified ? PurchaseVerification : PurchaseOffer;

  useEffect(
    () =>
      eventTracker.trackEvent(
        "paywall_opened",
        pendingCapture?.renderSettings.styleId ?? null,
      ),
    [eventTracker, pendingCapture],
  );
  // Close, Android's Back and the iOS swipe all remove the screen.
  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        captureSaver.discardPendingCaptures,
      ),
    [captureSaver, navigation],
  );
  useEffect(() => {
    if (status === "pro" && isFocused) navigation.goBack();
  }, [isFocused, navigation, status]);

  function handleSaveFree(): void {
    void captureSaver.savePendingCapturesInFreeStyle();
    navigation.goBack();
  }

  const freeStyle =
    pendingCapture &&
    eligibility === "lockedStyle" &&
    getFreeStyle(getStyle(pendingCapture.renderSettings.styleId).sceneId);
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
              capture={pendingCapture}
              reason={
                isUnverified
                  ? "unverified"
                  : eligibility === "allowed"
                    ? "upgrade"
                    : eligibility
              }
            />
            <BenefitList />
            <StoreSection hasPendingCapture={pendingCapture !== undefined} />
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
