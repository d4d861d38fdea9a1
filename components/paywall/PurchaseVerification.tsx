import { useCallback, useEffect, type ReactNode } from "react";

import { useAppCore } from "../AppCoreContext";
import { StorePlaceholder } from "./StorePlaceholder";
import { useStoreRequest } from "./useStoreRequest";

/** Replaces the offer for a paid user whose cached entitlement has lapsed. */
export function PurchaseVerification({
  hasPendingCapture,
}: {
  hasPendingCapture: boolean;
}): ReactNode {
  const { entitlementStore } = useAppCore();
  const { status, runRequest } = useStoreRequest();
  const verifyPurchase = useCallback(
    () => runRequest(entitlementStore.refreshEntitlement),
    [entitlementStore, runRequest],
  );
  useEffect(() => void verifyPurchase(), [verifyPurchase]);

  return (
    <StorePlaceholder
      isUnavailable={status !== "running"}
      hasPendingCapture={hasPendingCapture}
      onRetry={verifyPurchase}
    />
  );
}
