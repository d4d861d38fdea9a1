import { getPaywallStatus } from "../getPaywallStatus";

it.each(["delayed", "pending", "suspended"] as const)(
  "replaces the products while the purchase is %s",
  (purchaseStatus) => {
    expect(getPaywallStatus("ready", purchaseStatus, "free")).toBe(
      purchaseStatus,
    );
  },
);

it.each(["idle", "declined", "expired"] as const)(
  "shows the products while the purchase is %s",
  (purchaseStatus) => {
    expect(getPaywallStatus("ready", purchaseStatus, "free")).toBe("ready");
  },
);

it("shows no product to a user whose plan is unverified", () => {
  expect(getPaywallStatus("ready", "idle", "unverified")).toBe("unavailable");
});
