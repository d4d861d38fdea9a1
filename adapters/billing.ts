import {
  type Billing,
  type Entitlement,
  type Product,
  PRODUCT_IDS,
  type ProductId,
  type PurchaseResult,
} from "../lib/billing/billing";
import { logger } from "../lib/logger";
import { StoreBilling, type StorePurchase } from "../modules/store-billing";

/** The ids registered in App Store Connect and in the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  yearly: "scenetone_pro_yearly",
  monthly: "scenetone_pro_monthly",
  lifetime: "scenetone_pro_lifetime",
};

const PRODUCT_IDS_BY_PRECEDENCE: ProductId[] = [
  "lifetime",
  "yearly",
  "monthly",
];

function createEntitlement(purchases: StorePurchase[]): Entitlement {
  const lastVerifiedAt = new Date().toISOString();
  for (const productId of PRODUCT_IDS_BY_PRECEDENCE) {
    const purchase = purchases.find(
      (candidate) => candidate.productId === STORE_PRODUCT_IDS[productId],
    );
    if (!purchase) continue;
    const { expiresAtMs } = purchase;
    const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : null;
    return { isPro: true, productId, expiresAt, lastVerifiedAt };
  }
  return { isPro: false, productId: null, expiresAt: null, lastVerifiedAt };
}

async function getProducts(): Promise<Product[]> {
  const storeProductIds = Object.values(STORE_PRODUCT_IDS);
  const storeProducts = await StoreBilling.getProducts(storeProductIds);
  if (storeProducts.length === 0) {
    throw new Error(`The store offers none of ${storeProductIds.join(", ")}`);
  }
  return PRODUCT_IDS.flatMap((id) =>
    storeProducts
      .filter(({ productId }) => productId === STORE_PRODUCT_IDS[id])
      .map(({ displayPrice, price }) => ({ id, displayPrice, price })),
  );
}

async function getEntitlement(): Promise<Entitlement> {
  return createEntitlement(await StoreBilling.getActivePurchases());
}

async function restorePurchases(): Promise<Entitlement> {
  return createEntitlement(await StoreBilling.restorePurchases());
}

async function purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
  const result = await StoreBilling.purchaseProduct(
    STORE_PRODUCT_IDS[productId],
  );
  if (result.status !== "purchased") return { status: result.status };
  return {
    status: "purchased",
    entitlement: createEntitlement([result.purchase]),
  };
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
