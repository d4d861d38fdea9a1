import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useAppCore } from "../AppCoreContext";
import { usePlan } from "../usePlan";

interface PlanTexts {
  title: string;
  subtitle?: string;
  /** The label of the button that opens the Paywall. */
  actionLabel?: string;
  message?: string;
}

/** Describes the plan and the purchase's status for `PlanCard`. */
export function usePlanTexts(): PlanTexts {
  const { t } = useTranslation();
  const { entitlementStore, purchaseStore } = useAppCore();
  const { productId, expiresAt } = useStore(entitlementStore.state) ?? {};
  const purchase = useStore(purchaseStore.state);
  const plan = usePlan();
  const product = productId ? t(`products.${productId}`) : undefined;

  if (plan.status === "pro")
    return {
      title: t("plan.pro"),
      subtitle: expiresAt
        ? t("plan.paidUntil", { product, date: new Date(expiresAt) })
        : product,
    };
  if (plan.status === "unverified")
    return {
      title: t("plan.pro"),
      subtitle: product,
      actionLabel: t("plan.confirm"),
      message: t("paywall.unverifiedTitle"),
    };

  const freePlan = { title: t("plan.free"), subtitle: t("plan.freeStyles") };
  const upgradablePlan = { ...freePlan, actionLabel: t("plan.upgrade") };
  switch (purchase.status) {
    case "idle":
      return upgradablePlan;
    case "running":
      return { ...freePlan, subtitle: t("paywall.loading") };
    case "delayed":
      return { ...freePlan, subtitle: t("paywall.stillWaiting") };
    case "declined":
      return { ...upgradablePlan, message: t("paywall.declined") };
    case "failed":
      return { ...upgradablePlan, message: t("notices.storeUnavailable") };
    case "expired":
      return { ...upgradablePlan, message: t("notices.subscriptionExpired") };
    case "pending":
      return {
        title: t("plan.pending"),
        subtitle: product,
        message: t("notices.purchasePending"),
      };
    case "suspended":
      return {
        title: t("plan.suspended"),
        subtitle: product,
        message: t("notices.subscriptionSuspended"),
      };
  }
}
