import { useEffect } from "react";

import { useAppCore } from "../components/AppCoreContext";
import { useFailureHandlerFactory } from "../components/notices/useFailureHandlerFactory";
import { useStackNavigation } from "../components/routes";

/** Opens the Paywall for a pending capture, and Restyle for a recovered pick. */
export function useAutomaticNavigation(): void {
  const { captureSaver, services } = useAppCore();
  const navigation = useStackNavigation();
  const createFailureHandler = useFailureHandlerFactory();

  useEffect(() => {
    function openPaywallIfPending(): void {
      if (captureSaver.pendingCaptures.getState().length > 0)
        navigation.navigate("Paywall");
    }
    // A capture can already be pending when the error boundary remounts the screens.
    openPaywallIfPending();
    return captureSaver.pendingCaptures.subscribe(
      (captures, previousCaptures) => {
        if (captures.length > previousCaptures.length) openPaywallIfPending();
      },
    );
  }, [captureSaver, navigation]);

  useEffect(() => {
    services.imagePicker.recoverPickedImage().then((pickedUri) => {
      if (pickedUri !== null) navigation.navigate("Restyle", { pickedUri });
    }, createFailureHandler("pickFailed"));
  }, [navigation, createFailureHandler, services]);
}
