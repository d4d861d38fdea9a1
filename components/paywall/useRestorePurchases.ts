import { useEffect } from "react";

import { useAppCore } from "../AppCoreContext";
import { useStoreRequest } from "./useStoreRequest";

interface PurchaseRestoration {
  isRestoring: boolean;
  restorePurchases: () => Promise<void>;
}

/** Reports every outcome as a notice. */
export function useRestorePurchases(): PurchaseRestoration {
  const { entitlementStore, noticeStore } = useAppCore();
  const { status, runRequest } = useStoreRequest();

  useEffect(() => {
    if (status === "unavailable") noticeStore.showNotice("storeUnavailable");
  }, [noticeStore, status]);

  async function restoreAndReport(): Promise<void> {
    const { isPro } = await entitlementStore.restorePurchases();
    noticeStore.showNotice(isPro ? "proActivated" : "nothingToRestore");
  }

  return {
    isRestoring: status === "running",
    restorePurchases: () => runRequest(restoreAndReport),
  };
}
