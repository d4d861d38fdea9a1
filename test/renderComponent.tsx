import { render } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { LayoutDirectionContext } from "../components/ui/appearance";
import { createI18n } from "../lib/localization/createI18n";
import type { Language } from "../lib/localization/languages";
import { METRICS } from "./appDriver";

/** Returns a wrapper with the providers that `components/ui/` needs. */
export function createWrapper(language: Language = "en") {
  const i18n = createI18n(language);
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <SafeAreaProvider initialMetrics={METRICS}>
        <I18nextProvider i18n={i18n}>
          <LayoutDirectionContext value={i18n.dir()}>
            {children}
          </LayoutDirectionContext>
        </I18nextProvider>
      </SafeAreaProvider>
    );
  };
}

/** Renders `element` without the rest of the app. */
export function renderComponent(element: ReactElement) {
  render(element, { wrapper: createWrapper() });
}
