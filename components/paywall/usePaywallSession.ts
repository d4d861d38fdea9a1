import { useEffect, useLayoutEffect } from "react";
import { useStore } from "zustand";

import type { PaywallState } from "../../lib/paywall/paywallSession";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";

/** Opens the session on mount, and removes the screen once the session is complete. */
export function usePaywallSession(): PaywallState {
  const { state, openPaywall, closePaywall } = useAppCore().paywallSession;
  const navigation = useStackNavigation();

  useLayoutEffect(() => openPaywall(), [openPaywall]);

  useEffect(() => {
    function leaveIfComplete(): void {
      if (state.getState().isComplete && navigation.isFocused())
        navigation.goBack();
    }
    const unsubscribers = [
      // Close, Android's Back and the iOS swipe all remove the screen.
      navigation.addListener("beforeRemove", closePaywall),
      navigation.addListener("focus", leaveIfComplete),
      // A listener leaves before the completed state is rendered; an effect would not.
      state.subscribe(leaveIfComplete),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [closePaywall, navigation, state]);

  return useStore(state);
}
