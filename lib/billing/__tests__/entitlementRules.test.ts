import type { ProductId } from "../billing";
import {
  createEntitlement,
  mergeEntitlement,
  type Purchase,
} from "../entitlementRules";

const NOW = new Date("2027-03-01T12:00:00.000Z");
const EMPTY_RESPONSE = createEntitlement([], NOW);

function createPurchase(
  state: Purchase["state"],
  productId: ProductId,
  expiresAt: string | null = null,
): Purchase {
  return { productId, state, expiresAt };
}

describe("createEntitlement", () => {
  it.each([
    ["active", "lifetime", "active", "yearly"],
    ["active", "yearly", "active", "monthly"],
    ["active", "lifetime", "expired", "yearly"],
    ["active", "monthly", "pending", "lifetime"],
    ["active", "monthly", "suspended", "yearly"],
    ["pending", "monthly", "expired", "yearly"],
  ] as const)(
    "prefers %s %s to %s %s",
    (expectedState, expectedId, otherState, otherId) => {
      const purchases = [
        createPurchase(expectedState, expectedId),
        createPurchase(otherState, otherId),
      ];
      expect(createEntitlement(purchases, NOW).productId).toBe(expectedId);
    },
  );

  it.each(["pending", "suspended", "expired"] as const)(
    "grants no Pro for a purchase that is %s",
    (state) => {
      expect(
        createEntitlement([createPurchase(state, "yearly")], NOW),
      ).toMatchObject({ isPro: false, inactiveReason: state });
    },
  );
});

describe("mergeEntitlement with an empty response", () => {
  function getInactiveReason(cachedPurchase: Purchase) {
    const cached = createEntitlement([cachedPurchase], NOW);
    return mergeEntitlement(cached, EMPTY_RESPONSE).inactiveReason;
  }

  it.each(["active", "suspended", "expired"] as const)(
    "marks a subscription that was %s as expired",
    (state) => {
      expect(getInactiveReason(createPurchase(state, "yearly"))).toBe(
        "expired",
      );
    },
  );

  it("does not mark a refunded lifetime purchase as expired", () => {
    expect(getInactiveReason(createPurchase("active", "lifetime"))).toBeNull();
  });

  it("drops a pending purchase that has no deadline", () => {
    expect(getInactiveReason(createPurchase("pending", "yearly"))).toBeNull();
  });

  it.each([
    ["keeps", "2027-03-01T12:00:00.001Z", "pending"],
    ["drops", "2027-03-01T12:00:00.000Z", null],
  ])(
    "%s a pending purchase with the deadline %s",
    (_verb, deadline, expected) => {
      expect(
        getInactiveReason(createPurchase("pending", "yearly", deadline)),
      ).toBe(expected);
    },
  );
});
