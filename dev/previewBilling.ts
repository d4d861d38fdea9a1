import {
  BILLING_MODES,
  FakeBilling,
  PRODUCTS_BY_CURRENCY,
} from "./billing.fake";
import { getParameter } from "./previewParameters";
import { seedPlan } from "./seeding/seedPlan";

/** The A key approves a pending or suspended payment, and R refuses a pending one. */
function addPaymentKeyListener(billing: FakeBilling): void {
  function handleKey({ key }: KeyboardEvent): void {
    if (key.toLowerCase() === "a") billing.approvePayment();
    if (key.toLowerCase() === "r") billing.refusePayment();
  }
  window.addEventListener("keydown", handleKey, { capture: true });
}

/** Returns the fake store that the URL parameters specify. */
export async function createPreviewBilling(): Promise<FakeBilling> {
  const billing = new FakeBilling();
  await seedPlan(billing);
  billing.mode =
    BILLING_MODES.find((mode) => mode === getParameter("billing")) ?? "ok";
  if (billing.mode === "suspended") billing.ownedProductId = "yearly";
  if (getParameter("currency") === "IDR")
    billing.products = PRODUCTS_BY_CURRENCY.IDR;
  addPaymentKeyListener(billing);
  return billing;
}
