import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { systemLinks } from "../systemLinks";

jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: { android: { package: "com.example.app" } },
}));
jest.mock("../../modules/store-billing", () => ({}));

beforeEach(() => jest.clearAllMocks());

it("openSubscriptionManagement links to the active subscription", async () => {
  await systemLinks.openSubscriptionManagement("yearly");

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://apps.apple.com/account/subscriptions",
      android:
        "https://play.google.com/store/account/subscriptions?sku=scenetone_pro_yearly&package=com.example.app",
    }),
  );
});

it.each(["lifetime", null] as const)(
  "openSubscriptionManagement lists all subscriptions for productId %s",
  async (productId) => {
    await systemLinks.openSubscriptionManagement(productId);

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: "https://apps.apple.com/account/subscriptions",
        android: "https://play.google.com/store/account/subscriptions",
      }),
    );
  },
);

it("openStoreTerms opens the store's standard terms", async () => {
  await systemLinks.openStoreTerms();

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
      android: "https://play.google.com/about/play-terms/",
    }),
  );
});

describe("openPrivacyPolicy", () => {
  function loadSystemLinks(policyUrl: string) {
    process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = policyUrl;
    let links = systemLinks;
    jest.isolateModules(() => {
      links = jest.requireActual("../systemLinks").systemLinks;
    });
    return links;
  }

  it("opens the configured URL", async () => {
    await loadSystemLinks("https://example.com/privacy").openPrivacyPolicy?.();

    expect(openURL).toHaveBeenCalledWith("https://example.com/privacy");
  });

  it("is null without a configured URL", () => {
    expect(loadSystemLinks("").openPrivacyPolicy).toBeNull();
  });
});
