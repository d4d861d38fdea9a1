import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useAppCore } from "../components/AppCoreContext";
import { BenefitList } from "../components/paywall/BenefitList";
import { PaywallActions } from "../components/paywall/PaywallActions";
import { PaywallHeadline } from "../components/paywall/PaywallHeadline";
import { PaywallHero } from "../components/paywall/PaywallHero";
import { PaywallLinks } from "../components/paywall/PaywallLinks";
import { ProductList } from "../components/paywall/ProductList";
import { StoreStatusPanel } from "../components/paywall/StoreStatusPanel";
import { usePaywallSession } from "../components/paywall/usePaywallSession";
import { useStackNavigation } from "../components/routes";
import { useColors } from "../components/ui/appearance";
import { IconButton } from "../components/ui/IconButton";
import type { ProductId } from "../lib/billing/billing";
import { FIXED_COLORS, RADIUS } from "../lib/theme";

/** Below this height the prices precede the benefits, and the links scroll. */
const SHORT_SCREEN_HEIGHT = 800;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const isFocused = useIsFocused();
  const { status, summary } = usePaywallSession();
  const { products } = useStore(useAppCore().offerStore.state);
  const [chosenProductId, setChosenProductId] = useState<ProductId>("yearly");
  const product =
    products.find(({ id }) => id === chosenProductId) ?? products.at(0);
  const productId = product?.id ?? chosenProductId;
  // On `styles.sheet`, this color would show as a fringe around the hero's corners.
  const cardStyle = { backgroundColor: colors.card };
  const benefits = (
    <BenefitList isSizeLimited={Boolean(summary?.maximumLongEdge)} />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.sheet}>
        <IconButton
          icon="close"
          label={t("common.close")}
          style={styles.closeButton}
          onPress={() => navigation.goBack()}
        />
        <ScrollView
          tabIndex={0}
          bounces={false}
          contentContainerStyle={styles.content}
        >
          <PaywallHero capture={summary?.newestCapture} />
          <View style={cardStyle}>
            <View style={[styles.body, isShortScreen && styles.shortBody]}>
              <PaywallHeadline
                summary={summary}
                isSuspended={status === "suspended"}
                isSmall={isShortScreen}
              />
              {!isShortScreen && benefits}
              {status === "ready" ? (
                <ProductList
                  products={products}
                  selectedProductId={productId}
                  onSelect={setChosenProductId}
                />
              ) : (
                <StoreStatusPanel status={status} />
              )}
              {isShortScreen && benefits}
            </View>
            {isShortScreen && <PaywallLinks />}
          </View>
        </ScrollView>
        <View
          style={[cardStyle, { paddingBottom: Math.max(insets.bottom, 8) }]}
        >
          <View
            style={[
              styles.footer,
              {
                borderColor: isShortScreen ? colors.border : colors.transparent,
              },
            ]}
          >
            <PaywallActions
              status={status}
              summary={summary}
              productId={productId}
            />
          </View>
          {!isShortScreen && <PaywallLinks />}
        </View>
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
  body: { gap: 18, paddingHorizontal: 20, paddingVertical: 16 },
  shortBody: { gap: 12, paddingTop: 12, paddingBottom: 4 },
  footer: { paddingHorizontal: 20, paddingTop: 8, borderTopWidth: 1 },
});
