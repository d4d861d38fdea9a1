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
      if (captureSaver.pendingCapture.getState() !== null)
        navigation.navigate("Paywall");
    }
    // A capture can already be pending when the error boundary remounts the screens.
    openPaywallIfPending();
    return captureSaver.pendingCapture.subscribe(openPaywallIfPending);
  }, [captureSaver, navigation]);

  useEffect(() => {
    services.imagePicker.recoverPickedImage().then((pickedUri) => {
      if (pickedUri !== null) navigation.navigate("Restyle", { pickedUri });
    }, createFailureHandler("pickFailed"));
  }, [navigation, createFailureHandler, services]);
}
