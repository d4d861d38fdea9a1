import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { BackHandler } from "react-native";

import { SLOW_RESPONSE_MS } from "../../dev/billing.fake";
import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  runAction,
  setAppState,
} from "../../test/appDriver";
import { phone } from "../../test/testPhone";

const STORE_UNAVAILABLE = "Store unavailable, try again";
const PAID_PHOTO = { styleId: "cinema", watermarked: false };

async function captureLockedStyle() {
  phone.camera.frame = null;
  await launchApp();
  await pressControl(/^Cinema/, "radio");
  await pressControl("Shutter");
}

/** Makes only the purchase slow, as a payment sheet that stays open does. */
function delayPurchase() {
  const { purchase } = phone.billing;
  phone.billing.purchase = async (productId) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return purchase(productId);
  };
}

describe("with a pending capture", () => {
  it("shows the photo in the scene's three styles", async () => {
    await captureLockedStyle();
    const cards = screen
      .UNSAFE_getAllByType(Image)
      .filter(({ props }) => !props.blurRadius);
    expect(new Set(cards.map(({ props }) => props.source)).size).toBe(3);
  });

  it("warns that closing discards it", async () => {
    await captureLockedStyle();
    expect(screen.getByText("Closing discards the photo.")).toBeOnTheScreen();
  });

  it("offers no free save at the limit", async () => {
    phone.seedUsage({ captures: 10 });
    await captureLockedStyle();
    expect(screen.queryByRole("button", { name: /for free$/ })).toBeNull();
  });
});

describe("success", () => {
  it("buys the selected product, saves the capture and returns to the camera", async () => {
    await captureLockedStyle();
    await pressControl(/^Lifetime/, "radio");
    await pressControl("Purchase");
    expect(phone.billing.ownedProductId).toBe("lifetime");
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
    expect(getButton("Shutter")).toBeOnTheScreen();
  });

  it("by a later approval saves the capture", async () => {
    phone.billing.mode = "pending";
    await captureLockedStyle();
    await pressControl("Purchase");
    await runAction(() => phone.billing.grantProduct("yearly"));
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("by Restore saves the capture", async () => {
    await captureLockedStyle();
    phone.billing.ownedProductId = "yearly";
    await pressControl("Restore");
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("saves a capture kept while the payment sheet backgrounded the app", async () => {
    await captureLockedStyle();
    delayPurchase();
    await pressControl("Purchase");
    await setAppState("background");
    await setAppState("active");
    await advanceTime(SLOW_RESPONSE_MS);
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("after the 10 s timeout clears the error and saves once", async () => {
    await captureLockedStyle();
    delayPurchase();
    await pressControl("Purchase");
    await advanceTime(10_000);
    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
    await advanceTime(SLOW_RESPONSE_MS - 10_000);
    expect(screen.queryByText(STORE_UNAVAILABLE)).toBeNull();
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("after Close makes the user paid and dismisses no other screen", async () => {
    await captureLockedStyle();
    delayPurchase();
    await pressControl("Purchase");
    await pressControl("Close");
    await openTab("Settings");
    await pressControl("Privacy");
    await advanceTime(SLOW_RESPONSE_MS);
    await pressControl("Back");
    expect(screen.getByText("Scenetone Pro")).toBeOnTheScreen();
  });

  it("that the store recorded while the app was not running is found at launch", async () => {
    phone.billing.ownedProductId = "monthly";
    await launchApp();
    expect(screen.getByRole("radio", { name: "Cinema" })).toHaveAccessibleName(
      "Cinema",
    );
  });
});

describe("leaving", () => {
  it("by Close discards the capture uncounted", async () => {
    await captureLockedStyle();
    await pressControl("Close");
    expect(phone.disk.files.size).toBe(0);
    expect(screen.getByText("10 left today")).toBeOnTheScreen();
  });

  it("before a slow store has answered opens no payment sheet", async () => {
    await captureLockedStyle();
    phone.billing.mode = "slow";
    const purchase = jest.spyOn(phone.billing, "purchase");
    await pressControl("Purchase");
    await pressControl("Close");
    await advanceTime(SLOW_RESPONSE_MS);
    expect(purchase).not.toHaveBeenCalled();
  });

  it("by Android's Back discards the capture", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await captureLockedStyle();
    await runAction(addListener.mock.lastCall![1] as () => boolean);
    expect(phone.disk.files.size).toBe(0);
  });

  it("by the iOS swipe discards the capture", async () => {
    await captureLockedStyle();
    const { onDismissed } = screen.UNSAFE_root.findAll(
      ({ props }) => props.onDismissed,
    ).at(-1)!.props;
    await runAction(() => onDismissed({ nativeEvent: { dismissCount: 1 } }));
    expect(phone.disk.files.size).toBe(0);
  });
});

describe("a purchase that does not complete", () => {
  function expectCaptureKept() {
    expect(phone.getUnreferencedUris()).toHaveLength(1);
    expect(getButton("Close")).toBeEnabled();
  }

  it("shows no error when cancelled", async () => {
    await captureLockedStyle();
    phone.billing.purchase = async () => ({ status: "cancelled" });
    await pressControl("Purchase");
    expect(screen.queryByText(STORE_UNAVAILABLE)).toBeNull();
    expectCaptureKept();
  });

  it.each([
    ["declined", STORE_UNAVAILABLE],
    ["pending", /waiting for approval/],
  ] as const)("says so when %s", async (mode, expectedText) => {
    phone.billing.mode = mode;
    await captureLockedStyle();
    await pressControl("Purchase");
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expectCaptureKept();
  });
});

describe("products", () => {
  it("show the store's prices and the yearly discount", async () => {
    await captureLockedStyle();
    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /Yearly.*Save 46%.*\$12\.99\/year/,
    );
  });

  it("time out after 10 s on a slow store", async () => {
    phone.billing.mode = "slow";
    await captureLockedStyle();
    await advanceTime(9_999);
    expect(screen.getByText("Contacting the store")).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
  });

  it("load on Try again once the store is reachable", async () => {
    phone.billing.mode = "offline";
    await captureLockedStyle();
    phone.billing.mode = "ok";
    await pressControl("Try again");
    expect(screen.getAllByRole("radio")).toHaveLength(3);
  });
});

describe("a lapsed cache", () => {
  beforeEach(async () => {
    phone.seedProPlan({ verifiedDaysAgo: 8 });
    phone.billing.mode = "offline";
    await captureLockedStyle();
  });

  it("asks to reconnect instead of selling again", () => {
    expect(
      screen.getByText("Connect to confirm your purchase"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Purchase" })).toBeNull();
  });

  it("saves the capture once the store confirms the plan", async () => {
    phone.billing.mode = "ok";
    await pressControl("Try again");
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("is confirmed without a tap once the store is reachable", async () => {
    phone.billing.mode = "ok";
    await advanceTime(15_000);
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("is also shown on the camera", async () => {
    await pressControl("Close");
    expect(
      screen.getByText("Connect to confirm your purchase"),
    ).toBeOnTheScreen();
  });

  it("offers the products once the store reports that the plan expired", async () => {
    phone.billing.mode = "expired";
    await pressControl("Try again");
    expect(getButton("Purchase")).toBeEnabled();
  });
});
