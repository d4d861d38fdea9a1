import { screen } from "@testing-library/react-native";

import { advanceTime, getButton, pressControl } from "../../test/appDriver";
import { saveCapture, type CaptureOptions } from "../../test/captureDriver";
import { renderScreen } from "../../test/renderScreen";
import { phone } from "../../test/testPhone";
import { PaywallScreen } from "../PaywallScreen";

const STORE_UNAVAILABLE = "Store unavailable, try again";
const LOCKED_SHOT: CaptureOptions = { styleId: "sand" };

async function openPaywall(captures = [LOCKED_SHOT]) {
  const core = await phone.launchCore();
  for (const capture of captures) await saveCapture(core, capture);
  await renderScreen(PaywallScreen, core);
}

it("labels the photo with the three styles of its scene", async () => {
  await openPaywall();
  expect(
    screen.getAllByText(/^(Horizon · Free|Sand|Postcard)$/, {
      includeHiddenElements: true,
    }),
  ).toHaveLength(3);
});

it("preselects Yearly with its discount, price and period", async () => {
  await openPaywall();
  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
    /Yearly.*Save 46%.*\$12\.99.*a year/,
  );
});

it.each<[string, CaptureOptions]>([
  ["Closing discards the photo.", {}],
  ["Closing discards 6 photos.", { frameCount: 6 }],
  ["Keep these photos in Sand", { frameCount: 6 }],
  ["Closing saves nothing. Your photo stays as it is.", { source: "import" }],
  [
    "No original was kept, so this photo is limited to 2048 px, even with Pro.",
    { isDownscaled: true },
  ],
  ["Full size for new photos", { isDownscaled: true }],
])("says “%s” for the capture %j", async (expectedText, options) => {
  await openPaywall([{ ...LOCKED_SHOT, ...options }]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("says how many photos a partial free save covers", async () => {
  phone.seedUsage({ captures: 8 });
  await openPaywall([LOCKED_SHOT, LOCKED_SHOT, LOCKED_SHOT]);
  expect(getButton("Save 2 of 3 for free")).toBeOnTheScreen();
});

it("replaces the limit's headline at midnight", async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59));
  phone.seedUsage({ captures: 10 });
  await openPaywall([{}]);
  await advanceTime(60_000);
  expect(screen.getByRole("heading")).toHaveTextContent(
    "You can save for free again",
  );
});

it("says that it is still waiting after 10 s of a purchase", async () => {
  await openPaywall();
  phone.billing.mode = "slow";
  await pressControl("Purchase");
  await advanceTime(10_000);
  expect(screen.getByText("Still waiting for the store")).toBeOnTheScreen();
});

it.each([
  ["The payment didn’t go through.", "declined"],
  [STORE_UNAVAILABLE, "declined"],
  [STORE_UNAVAILABLE, "offline"],
  [/waiting for approval/, "pending"],
  [/^Closing keeps 1 photo/, "pending"],
] as const)("says %s after a purchase in mode %s", async (expected, mode) => {
  await openPaywall();
  phone.billing.mode = mode;
  await pressControl("Purchase");
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("shows no error after a cancelled purchase", async () => {
  phone.billing.mode = "cancelled";
  await openPaywall();
  await pressControl("Purchase");
  expect(screen.queryByText(STORE_UNAVAILABLE)).toBeNull();
});

it("loads the products on Try again", async () => {
  phone.billing.mode = "offline";
  await openPaywall();
  phone.billing.mode = "ok";
  await pressControl("Try again");
  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

it("makes no purchase on a double tap on Try again", async () => {
  phone.billing.mode = "offline";
  await openPaywall();
  phone.billing.mode = "ok";
  await pressControl("Try again");
  await pressControl("Purchase");
  expect(phone.billing.ownedProductId).toBeNull();
});

it("contacts the store once on a double tap on Restore", async () => {
  const restore = jest.spyOn(phone.billing, "restore");
  await openPaywall();
  await pressControl("Restore");
  await pressControl("Restore");
  expect(restore).toHaveBeenCalledTimes(1);
});

describe("with a suspended subscription", () => {
  beforeEach(() => {
    phone.billing.ownedProductId = "monthly";
    phone.billing.mode = "suspended";
  });

  it("names the suspension in the title if no photo is held", async () => {
    await openPaywall([]);
    expect(screen.getByRole("heading")).toHaveTextContent(
      "Subscription on hold",
    );
  });

  it("offers no purchase", async () => {
    await openPaywall();
    expect(screen.queryByRole("button", { name: "Purchase" })).toBeNull();
  });

  it("links to that subscription's page in the store", async () => {
    await openPaywall();
    await pressControl("Fix payment");
    expect(phone.systemLinks.openSubscriptionManagement).toHaveBeenCalledWith(
      "monthly",
    );
  });
});

describe("with a lapsed cache", () => {
  beforeEach(async () => {
    phone.seedProPlan({ verifiedDaysAgo: 8 });
    phone.billing.mode = "offline";
    await openPaywall();
  });

  it("asks to connect", () => {
    expect(screen.getByRole("heading")).toHaveTextContent(
      "Connect to confirm your purchase",
    );
  });

  it("offers the products once the store reports that the plan expired", async () => {
    phone.billing.mode = "expired";
    await pressControl("Try again");
    expect(getButton("Purchase")).toBeEnabled();
  });
});
