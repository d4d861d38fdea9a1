import { screen } from "@testing-library/react-native";

import {
  launchApp,
  openTab,
  pressControl,
  setAppState,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { phone } from "../../test/testPhone";

async function openSettings() {
  await launchApp();
  await openTab("Settings");
}

describe("the plan card", () => {
  it("shows a free user's remaining captures and imports", async () => {
    phone.seedUsage({ captures: 3, imports: 1 });
    await openSettings();
    expect(screen.getByText("7 of 10 captures left")).toBeOnTheScreen();
    expect(screen.getByText("4 of 5 imports left")).toBeOnTheScreen();
  });

  it.each([
    ["monthly", "Monthly · paid until Apr 9, 2027"],
    ["yearly", "Yearly · paid until Mar 9, 2028"],
    ["lifetime", "Lifetime"],
  ] as const)("describes the %s plan", async (productId, expectedText) => {
    phone.billing.ownedProductId = productId;
    await openSettings();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("reverts to free on foreground after the subscription expired", async () => {
    phone.seedProPlan();
    await openSettings();
    await setAppState("background");
    phone.billing.mode = "expired";
    await setAppState("active");
    expect(screen.getByText("Free plan")).toBeOnTheScreen();
  });
});

describe("toggles", () => {
  it.each([
    ["Keep originals", { keepOriginals: false }],
    ["Auto-save to library", { autoSaveToLibrary: false }],
    ["Anonymous analytics", { analyticsEnabled: true }],
  ])("store %s", async (name, expectedSettings) => {
    phone.seedProPlan();
    await openSettings();
    await pressControl(name, "switch");
    expect(phone.getStoredValue("scenetone/settings")).toMatchObject(
      expectedSettings,
    );
  });

  it("open the Paywall for a free user's Keep originals", async () => {
    await openSettings();
    await pressControl("Keep originals", "switch");
    expect(screen.getByText("Get Scenetone Pro")).toBeOnTheScreen();
  });
});

describe("the language override", () => {
  it("applies at once", async () => {
    await openSettings();
    await pressControl("Language");
    await waitForDoubleTapTimeout();
    await pressControl("Deutsch", "radio");
    expect(
      screen.getByRole("heading", { name: "Einstellungen" }),
    ).toBeOnTheScreen();
  });

  it("lays Arabic out from right to left", async () => {
    await openSettings();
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
    ["ok", /^No purchase was found/],
    ["offline", "Store unavailable, try again"],
  ] as const)(
    "Restore reports a store in mode %s that has no plan",
    async (mode, expectedText) => {
      phone.billing.mode = mode;
      await openSettings();
      await pressControl("Restore purchases");
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it("Manage subscription opens the store's page for the plan", async () => {
    phone.seedProPlan();
    await openSettings();
    await pressControl("Manage subscription");
    expect(phone.systemLinks.openSubscriptionManagement).toHaveBeenCalledWith(
      "yearly",
    );
  });
});
