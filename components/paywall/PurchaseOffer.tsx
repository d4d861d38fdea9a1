import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";

import type { Product, ProductId } from "../../lib/billing/billing";
import { useAppCore } from "../AppCoreContext";
import { Button } from "../ui/Button";
import { ProductList } from "./ProductList";
import { StoreBanner } from "./StoreBanner";
import { StorePlaceholder } from "./StorePlaceholder";
import { useStoreRequest } from "./useStoreRequest";

function PurchaseForm({ products }: { products: Product[] }): ReactNode {
  const { t } = useTranslation();
  const { entitlementStore, eventTracker, noticeStore } = useAppCore();
  const { status, runRequest } = useStoreRequest();
  const [productId, setProductId] = useState<ProductId>(products[0].id);
  const [isAwaitingApproval, setIsAwaitingApproval] = useState(false);
  const attemptControllerRef = useRef<AbortController>(null);

  // On a slow store, the payment sheet must not open after Close or a newer tap.
  function cancelAttempt(): void {
    attemptControllerRef.current?.abort();
  }
  useEffect(() => cancelAttempt, []);

  async function purchaseProduct(): Promise<void> {
    cancelAttempt();
    attemptControllerRef.current = new AbortController();
    setIsAwaitingApproval(false);
    const outcome = await entitlementStore.purchaseProduct(
      productId,
      attemptControllerRef.current.signal,
    );
    setIsAwaitingApproval(outcome === "pending");
    if (outcome === "purchased")
      eventTracker.trackEvent("purchase_completed", null);
    if (outcome === "purchased" || outcome === "alreadyOwned")
      noticeStore.showNotice("proActivated");
  }

  return (
    <>
      <ProductList
        products={products}
        selectedProductId={productId}
        onSelect={setProductId}
      />
      {status === "unavailable" && (
        <StoreBanner
          icon="cloud-offline"
          tint="warning"
          message={t("notices.storeUnavailable")}
        />
      )}
      {isAwaitingApproval && (
        <StoreBanner
          icon="time"
          tint="link"
          message={t("paywall.awaitingApproval")}
        />
      )}
      <Button
        label={t("paywall.purchase")}
        isBusy={status === "running"}
        onPress={() => runRequest(purchaseProduct)}
      />
    </>
  );
}

export function PurchaseOffer({
  hasPendingCapture,
}: {
  hasPendingCapture: boolean;
}): ReactNode {
  const { billing } = useAppCore().services;
  const { status, runRequest } = useStoreRequest();
  const [products, setProducts] = useState<Product[]>([]);

  const loadProducts = useCallback(
    () => runRequest(async () => setProducts(await billing.getProducts())),
    [billing, runRequest],
  );
  useEffect(() => void loadProducts(), [loadProducts]);

  if (products.length > 0) return <PurchaseForm products={products} />;
  return (
    <StorePlaceholder
      isUnavailable={status === "unavailable"}
      hasPendingCapture={hasPendingCapture}
      onRetry={loadProducts}
    />
  );
}
