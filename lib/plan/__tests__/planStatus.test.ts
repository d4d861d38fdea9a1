import type { Entitlement } from "../../billing/billing";
import { getPlanStatus } from "../planStatus";

const PAID: Entitlement = {
  isPro: true,
  productId: "monthly",
  inactiveReason: null,
  expiresAt: null,
  lastVerifiedAt: "2027-03-01T00:00:00.000Z",
};

it.each([
  ["pro", "exactly 7 days after verification", "2027-03-08T00:00:00.000Z"],
  ["unverified", "1 ms later", "2027-03-08T00:00:00.001Z"],
  [
    "pro",
    "with the clock a day before verification",
    "2027-02-28T00:00:00.000Z",
  ],
  ["unverified", "with the clock set further back", "2027-02-27T23:59:59.999Z"],
])("is %s %s", (expectedStatus, _description, now) => {
  expect(getPlanStatus(PAID, new Date(now))).toBe(expectedStatus);
});

it("is unverified once expiresAt passes without the store's answer", () => {
  const expiresAt = "2027-03-02T00:00:00.000Z";
  expect(getPlanStatus({ ...PAID, expiresAt }, new Date(expiresAt))).toBe(
    "unverified",
  );
});

it("is free once the store has reported no plan", () => {
  expect(
    getPlanStatus({ ...PAID, isPro: false }, new Date(PAID.lastVerifiedAt)),
  ).toBe("free");
});

it("is free with nothing cached", () => {
  expect(getPlanStatus(null, new Date())).toBe("free");
});
