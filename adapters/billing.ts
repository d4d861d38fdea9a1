import {
  type Billing,
  type Entitlement,
  type Product,
  PRODUCT_IDS,
  type ProductId,
  type PurchaseResult,
} from "../lib/billing/billing";
import { createEntitlement } from "../lib/billing/entitlementRules";
import { logger } from "../lib/logger";
import { StoreBilling, type StorePurchase } from "../modules/store-billing";

/** The ids registered in App Store Connect and in the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  monthly: "scenetone_pro_monthly",
  yearly: "scenetone_pro_yearly",
  lifetime: "scenetone_pro_lifetime",
};

const ALL_STORE_PRODUCT_IDS = Object.values(STORE_PRODUCT_IDS);

/** Pairs `items` with the app's ids, in `PRODUCT_IDS` order. Omits unknown products. */
function matchProductIds<Item extends { productId: string }>(
  items: Item[],
): [ProductId, Item][] {
  return PRODUCT_IDS.flatMap((id) =>
    items
      .filter(({ productId }) => productId === STORE_PRODUCT_IDS[id])
      .map((item): [ProductId, Item] => [id, item]),
  );
}

function convertPurchases(storePurchases: StorePurchase[]): Entitlement {
  const purchases = matchProductIds(storePurchases).map(
    ([productId, { state, expiresAtMs }]) => ({
      productId,
      state,
      expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
    }),
  );
  return createEntitlement(purchases, new Date());
}

async function getProducts(): Promise<Product[]> {
  const storeProducts = await StoreBilling.getProducts(ALL_STORE_PRODUCT_IDS);
  if (storeProducts.length === 0) {
    throw new Error(
      `The store offers none of ${ALL_STORE_PRODUCT_IDS.join(", ")}`,
    );
  }
  return matchProductIds(storeProducts).map(
    ([id, { displayPrice, price }]) => ({ id, displayPrice, price }),
  );
}

async function getEntitlement(): Promise<Entitlement> {
  return convertPurchases(
    await StoreBilling.getPurchases(ALL_STORE_PRODUCT_IDS),
  );
}

async function restorePurchases(): Promise<Entitlement> {
  return convertPurchases(
    await StoreBilling.restorePurchases(ALL_STORE_PRODUCT_IDS),
  );
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
  const result = await StoreBilling.purchaseProduct(
    STORE_PRODUCT_IDS[productId],
  );
  const { status } = result;
  return status === "purchased" || status === "pending"
    ? { status, entitlement: convertPurchases([result.purchase]) }
    : { status };
}

function addEntitlementListener(
  listener: (entitlement: Entitlement) => void,
): () => void {
  const subscription = StoreBilling.addListener("onPurchasesChange", () => {
    getEntitlement().then(listener, (error: unknown) => {
      logger.info("getEntitlement failed after onPurchasesChange", { error });
    });
  });
  return () => subscription.remove();
}

export const billing: Billing = {
  getProducts,
  purchase: purchaseProduct,
  restore: restorePurchases,
  getEntitlement,
  addEntitlementListener,
};
