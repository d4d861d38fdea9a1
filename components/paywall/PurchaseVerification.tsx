import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppCore } from "../AppCoreContext";
import { Button } from "../ui/Button";
import { StoreBanner } from "./StoreStatus";
import { useStoreRequest } from "./useStoreRequest";

/** Replaces the offer for a paid user whose cached entitlement has lapsed. */
export function PurchaseVerification(): ReactNode {
  const { t } = useTranslation();
  const { entitlementStore } = useAppCore();
  const { status, runRequest } = useStoreRequest();
  return (
    <>
      {status === "unavailable" && (
        <StoreBanner
          icon="cloud-offline"
          tint="warning"
          message={t("notices.storeUnavailable")}
        />
      )}
      <Button
        label={t("plan.confirm")}
        isBusy={status === "running"}
        onPress={() => runRequest(entitlementStore.refreshEntitlement)}
      />
    </>
  );
}
