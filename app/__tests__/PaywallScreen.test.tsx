import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { SLOW_RESPONSE_MS } from "../../dev/billing.fake";
import {
  advanceTime,
  getButton,
  importImage,
  launchApp,
  openTab,
  pressControl,
  runAction,
  setAppState,
} from "../../test/appDriver";
import { phone } from "../../test/testPhone";

const PAID_PHOTO = { styleId: "cinema", watermarked: false };

beforeEach(() => {
  phone.camera.frame = null;
});

async function captureLockedStyle() {
  await launchApp();
  await pressControl(/^Cinema/, "radio");
  await pressControl("Shutter");
}

it("buys the selected product", async () => {
  await captureLockedStyle();
  await pressControl(/^Lifetime/, "radio");
  await pressControl("Purchase");
  expect(phone.billing.ownedProductId).toBe("lifetime");
});

it.each(["Purchase", "Restore", "Save with Clear for free"])(
  "returns to the camera after %s",
  async (name) => {
    await captureLockedStyle();
    phone.billing.ownedProductId = "yearly";
    await pressControl(name);
    expect(getButton("Shutter")).toBeOnTheScreen();
  },
);

describe("during a slow purchase", () => {
  beforeEach(async () => {
    await captureLockedStyle();
    phone.billing.mode = "slow";
    await pressControl("Purchase");
  });

  it("keeps the capture while the payment sheet backgrounds the app", async () => {
    await setAppState("background");
    await setAppState("active");
    await advanceTime(SLOW_RESPONSE_MS);
    expect(phone.getStoredPhotos()).toMatchObject([PAID_PHOTO]);
  });

  it("closes only once the screen above it has closed", async () => {
    await pressControl("Privacy", "link");
    await advanceTime(SLOW_RESPONSE_MS);
    await pressControl("Back");
    expect(getButton("Shutter")).toBeOnTheScreen();
  });

  it("reopens on the kept capture from Settings", async () => {
    await pressControl("Close");
    await openTab("Settings");
    await pressControl("1 photo is waiting.");
    expect(screen.getByText("Keep this photo in Cinema")).toBeOnTheScreen();
  });
});

it("leaves Restyle usable after Close while approval is awaited", async () => {
  phone.billing.mode = "pending";
  await launchApp();
  await importImage();
  await pressControl(/^Cinema/, "radio");
  await pressControl("Save");
  await pressControl("Purchase");
  await pressControl("Close");
  expect(getButton("Save")).toBeEnabled();
});

it("discards the capture on Android's Back", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await captureLockedStyle();
  await runAction(addListener.mock.lastCall![1] as () => boolean);
  expect(phone.disk.files.size).toBe(0);
});

it("discards the capture on the iOS swipe", async () => {
  await captureLockedStyle();
  const { onDismissed } = screen.UNSAFE_root.findAll(
    ({ props }) => props.onDismissed,
  ).at(-1)!.props;
  await runAction(() => onDismissed({ nativeEvent: { dismissCount: 1 } }));
  expect(phone.disk.files.size).toBe(0);
});
