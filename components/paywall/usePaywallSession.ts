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
    function closeScreenIfComplete(): void {
      if (state.getState().isComplete && navigation.isFocused())
        navigation.goBack();
    }
    const unsubscribers = [
      // Close, Android's Back and the iOS swipe all remove the screen.
      navigation.addListener("beforeRemove", closePaywall),
      navigation.addListener("focus", closeScreenIfComplete),
      // Unlike an effect, a listener runs before `isComplete` is rendered.
      state.subscribe(closeScreenIfComplete),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [closePaywall, navigation, state]);

  return useStore(state);
}
