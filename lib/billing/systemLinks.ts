import type { ProductId } from "./billing";

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openSubscriptionManagement(productId: ProductId | null): Promise<void>;
  openStoreTerms(): Promise<void>;
}
