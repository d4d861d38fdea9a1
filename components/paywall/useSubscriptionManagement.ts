import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";

/** Returns a function that opens the store's page for the user's subscription. */
export function useSubscriptionManagement(): () => void {
  const { entitlementStore, services } = useAppCore();
  const createFailureHandler = useFailureHandlerFactory();
  return () => {
    const productId = entitlementStore.state.getState()?.productId ?? null;
    services.systemLinks
      .openSubscriptionManagement(productId)
      .catch(createFailureHandler("linkFailed"));
  };
}
