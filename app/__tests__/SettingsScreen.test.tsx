import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  getButton,
  launchApp,
  openTab,
  pressControl,
  runAction,
  setAppState,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { renderScreen } from "../../test/renderScreen";
import { phone } from "../../test/testPhone";
import { LicensesScreen } from "../LicensesScreen";
import { PrivacyScreen } from "../PrivacyScreen";
import { SettingsScreen } from "../SettingsScreen";

async function renderSettings() {
  const core = await phone.launchCore();
  await core.entitlementStore.refreshEntitlement();
  await renderScreen(SettingsScreen, core);
  return core;
}

async function openSettingsTab() {
  phone.camera.frame = null;
  await launchApp();
  await openTab("Settings");
}

describe("the plan card", () => {
  it("shows a free user's remaining captures and imports", async () => {
    phone.seedUsage({ captures: 3, imports: 1 });
    await renderSettings();
    expect(screen.getByText("7 of 10 captures left")).toBeOnTheScreen();
    expect(screen.getByText("4 of 5 imports left")).toBeOnTheScreen();
  });

  it("tells a free user that the limits are daily", async () => {
    await renderSettings();
    expect(screen.getByText(/^Limits reset every day/)).toBeOnTheScreen();
  });

  it.each([
    ["monthly", "Monthly · paid until Apr 9, 2027"],
    ["yearly", "Yearly · paid until Mar 9, 2028"],
    ["lifetime", "Lifetime"],
  ] as const)("describes the %s plan", async (productId, expectedText) => {
    phone.billing.ownedProductId = productId;
    await renderSettings();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows a pending purchase instead of the free plan", async () => {
    phone.billing.pendingProductId = "yearly";
    await renderSettings();
    expect(screen.getByText("Awaiting approval")).toBeOnTheScreen();
  });

  it.each([
    ["expired", "Your subscription has ended. Your photos are unaffected."],
    ["suspended", "Fix payment"],
  ] as const)("says for a subscription that is %s: %s", async (mode, text) => {
    phone.seedProPlan();
    phone.billing.mode = mode;
    await renderSettings();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("reverts to free on foreground after the subscription expired", async () => {
    phone.seedProPlan();
    await openSettingsTab();
    await setAppState("background");
    phone.billing.mode = "expired";
    await setAppState("active");
    expect(screen.getByText("Free plan")).toBeOnTheScreen();
  });
});

describe("toggles", () => {
  it("are one switch each to a screen reader", async () => {
    await renderSettings();
    expect(screen.getAllByRole("switch")).toHaveLength(3);
  });

  it.each([
    ["Keep originals", { keepOriginals: false }],
    ["Auto-save to library", { autoSaveToLibrary: false }],
    ["Anonymous analytics", { analyticsEnabled: true }],
  ])("store %s", async (name, expectedSettings) => {
    phone.seedProPlan();
    await renderSettings();
    await pressControl(name, "switch");
    expect(phone.getStoredValue("scenetone/settings")).toMatchObject(
      expectedSettings,
    );
  });

  it("open the Paywall for a free user's Keep originals", async () => {
    await openSettingsTab();
    await pressControl("Keep originals", "switch");
    expect(screen.getByText("Get Scenetone Pro")).toBeOnTheScreen();
  });
});

describe("the language override", () => {
  it("applies at once", async () => {
    await openSettingsTab();
    await pressControl("Language");
    await waitForDoubleTapTimeout();
    await pressControl("Deutsch", "radio");
    expect(
      screen.getByRole("heading", { name: "Einstellungen" }),
    ).toBeOnTheScreen();
  });

  it("lays Arabic out from right to left", async () => {
    await openSettingsTab();
    await pressControl("Language");
    await waitForDoubleTapTimeout();
    await pressControl("العربية", "radio");
    expect(
      screen.UNSAFE_root.findAll(
        ({ props }) => props.style?.direction === "rtl",
      ),
    ).not.toEqual([]);
  });
});

describe("purchases", () => {
  it.each([
    ["monthly", 1],
    ["lifetime", 0],
    [null, 0],
  ] as const)(
    "of the product %s have %d note on changing plan",
    async (productId, expectedCount) => {
      phone.billing.ownedProductId = productId;
      await renderSettings();
      expect(screen.queryAllByText(/^To change plan/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it("are found by Restore purchases", async () => {
    await renderSettings();
    phone.billing.ownedProductId = "lifetime";
    await pressControl("Restore purchases");
    expect(screen.getByText("Scenetone Pro")).toBeOnTheScreen();
  });

  it("are managed on the store's page for the plan", async () => {
    phone.seedProPlan();
    await renderSettings();
    await pressControl("Manage subscription");
    expect(phone.systemLinks.openSubscriptionManagement).toHaveBeenCalledWith(
      "yearly",
    );
  });
});

describe("Restore purchases", () => {
  async function startSlowPurchase() {
    const { purchaseStore } = await renderSettings();
    phone.billing.mode = "slow";
    await runAction(() => purchaseStore.purchaseProduct("yearly"));
  }

  it("is busy while it runs", async () => {
    await renderSettings();
    phone.billing.mode = "slow";
    await pressControl("Restore purchases");
    expect(getButton("Restore purchases")).toBeBusy();
  });

  it("shows its toast above the tab bar", async () => {
    await openSettingsTab();
    await pressControl("Restore purchases");
    expect(screen.getByTestId("toasts")).toHaveStyle({ bottom: 96 });
  });

  it("is not busy during a purchase", async () => {
    await startSlowPurchase();
    expect(getButton("Restore purchases")).not.toBeBusy();
  });

  it("is disabled during a purchase", async () => {
    await startSlowPurchase();
    expect(getButton("Restore purchases")).toBeDisabled();
  });
});

describe("Privacy", () => {
  it.each([
    ["ios", /iCloud backups/],
    ["android", /Google backups/],
  ] as const)("describes the backups of %s", async (platform, expectedText) => {
    const replacedProperty = jest.replaceProperty(Platform, "OS", platform);
    await renderScreen(PrivacyScreen, await phone.launchCore());
    replacedProperty.restore();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("links to the publisher's policy", async () => {
    await renderScreen(PrivacyScreen, await phone.launchCore());
    await pressControl("Full privacy policy");
    expect(phone.systemLinks.openPrivacyPolicy).toHaveBeenCalledTimes(1);
  });

  it("has no link in a build without a policy URL", async () => {
    const core = await phone.launchCore();
    core.services.systemLinks.openPrivacyPolicy = null;
    await renderScreen(PrivacyScreen, core);
    expect(screen.queryByText("Full privacy policy")).toBeNull();
  });
});

it("isolates a scoped package name in Licenses as left-to-right", async () => {
  await renderScreen(LicensesScreen, await phone.launchCore());
  expect(screen.getByText("\u2066@expo/vector-icons\u2069")).toBeOnTheScreen();
});
