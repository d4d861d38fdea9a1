import type { ProductId } from "./billing";

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openSubscriptionManagement(productId: ProductId | null): Promise<void>;
  openStoreTerms(): Promise<void>;
  /** Null in a build without `EXPO_PUBLIC_PRIVACY_POLICY_URL`. */
  openPrivacyPolicy: (() => Promise<void>) | null;
}
