import Constants from "expo-constants";
import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";

import type { ProductId } from "../lib/billing/billing";
import type { SystemLinks } from "../lib/billing/systemLinks";
import { STORE_PRODUCT_IDS } from "./billing";

const APP_STORE_SUBSCRIPTIONS_URL =
  "https://apps.apple.com/account/subscriptions";
const APP_STORE_TERMS_URL =
  "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";
const PLAY_SUBSCRIPTIONS_URL =
  "https://play.google.com/store/account/subscriptions";
const PLAY_TERMS_URL = "https://play.google.com/about/play-terms/";
const PRIVACY_POLICY_URL = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;

function getSubscriptionUrl(productId: ProductId | null): string {
  if (Platform.OS === "ios") return APP_STORE_SUBSCRIPTIONS_URL;
  if (productId === null || productId === "lifetime") {
    return PLAY_SUBSCRIPTIONS_URL;
  }
  const packageName = Constants.expoConfig?.android?.package;
  return `${PLAY_SUBSCRIPTIONS_URL}?sku=${STORE_PRODUCT_IDS[productId]}&package=${packageName}`;
}

export const systemLinks: SystemLinks = {
  openAppSettings: openSettings,

  async openSubscriptionManagement(productId) {
    await openURL(getSubscriptionUrl(productId));
  },

  async openStoreTerms() {
    await openURL(Platform.OS === "ios" ? APP_STORE_TERMS_URL : PLAY_TERMS_URL);
  },

  openPrivacyPolicy: PRIVACY_POLICY_URL
    ? async () => {
        await openURL(PRIVACY_POLICY_URL);
      }
    : null,
};
