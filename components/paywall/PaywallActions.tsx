import type { TFunction } from "i18next";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { ProductId } from "../../lib/billing/billing";
import type { PaywallStatus } from "../../lib/paywall/getPaywallStatus";
import type {
  CaptureSummary,
  FreeSave,
} from "../../lib/paywall/summarizeCaptures";
import { useAppCore } from "../AppCoreContext";
import { Button } from "../ui/Button";
import { PurchaseFailureBanner } from "./PurchaseFailureBanner";
import { useSubscriptionManagement } from "./useSubscriptionManagement";

interface PaywallActionsProps {
  status: PaywallStatus;
  summary: CaptureSummary | null;
  productId: ProductId;
}

function describeFreeSave(
  t: TFunction,
  { photoCount, styles }: FreeSave,
  totalCount: number,
): string {
  return photoCount === totalCount && styles.length === 1
    ? t("paywall.saveFree", { style: t(styles[0].labelKey) })
    : t("paywall.saveSeveralFree", { saved: photoCount, total: totalCount });
}

export function PaywallActions({
  status,
  summary,
  productId,
}: PaywallActionsProps): ReactNode {
  const { t } = useTranslation();
  const { offerStore, paywallSession, purchaseStore } = useAppCore();
  const purchase = useStore(purchaseStore.state);
  const manageSubscription = useSubscriptionManagement();
  const isDeclined = purchase.status === "declined";

  // One `Button` serves every status, so a double tap on Try again cannot purchase.
  function getMainButtonProps(): ComponentProps<typeof Button> {
    const purchaseProps = {
      label: t("paywall.purchase"),
      onPress: () => purchaseStore.purchaseProduct(productId),
    };
    switch (status) {
      case "ready":
        return {
          ...purchaseProps,
          isBusy: purchase.activeRequest === "purchase",
          isDisabled: purchase.activeRequest === "restore",
        };
      case "loading":
      case "delayed":
        return { ...purchaseProps, isDisabled: true };
      case "pending":
        return { ...purchaseProps, label: t("plan.pending"), isDisabled: true };
      case "unavailable":
        return { label: t("common.tryAgain"), onPress: offerStore.loadOffer };
      case "suspended":
        return { label: t("paywall.fixPayment"), onPress: manageSubscription };
    }
  }

  return (
    <>
      {status === "ready" && (isDeclined || purchase.status === "failed") && (
        <PurchaseFailureBanner isDeclined={isDeclined} />
      )}
      <Button {...getMainButtonProps()} />
      {summary?.freeSave && (
        <Button
          label={describeFreeSave(t, summary.freeSave, summary.photoCount)}
          variant="text"
          isDisabled={!summary.freeSave.isEnabled}
          onPress={paywallSession.saveForFree}
        />
      )}
    </>
  );
}
