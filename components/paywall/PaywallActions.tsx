import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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
  const [height, setHeight] = useState(0);
  return (
    <View
      // Keeps Purchase in place when its press hides the free save.
      style={purchase.status === "running" && { minHeight: height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {status === "ready" && (isDeclined || purchase.status === "failed") && (
        <PurchaseFailureBanner isDeclined={isDeclined} />
      )}
      {status === "ready" && (
        <Button
          label={t("paywall.purchase")}
          isBusy={purchase.activeRequest !== null}
          onPress={() => purchaseStore.purchaseProduct(productId)}
        />
      )}
      {status === "unavailable" && (
        <Button label={t("common.tryAgain")} onPress={offerStore.loadOffer} />
      )}
      {status === "suspended" && (
        <Button label={t("paywall.fixPayment")} onPress={manageSubscription} />
      )}
      {summary?.freeSave && (
        <Button
          label={describeFreeSave(t, summary.freeSave, summary.photoCount)}
          variant="text"
          onPress={paywallSession.saveForFree}
        />
      )}
    </View>
  );
}
