import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AppCoreContext } from "../components/AppCoreContext";
import { loadAppCore, type AppCore } from "../lib/appCore";
import type { Services } from "../lib/services";
import { FIXED_COLORS } from "../lib/theme";
import { CrashScreen } from "./CrashScreen";
import { LocalizationProvider } from "./LocalizationProvider";
import { RootNavigator } from "./RootNavigator";

/**
 * Android remounts the root when it recreates the activity, in a process whose
 * export queue may still be running. A second queue would repeat its jobs.
 */
const appCoresByServices = new WeakMap<Services, Promise<AppCore>>();

/** The entry point supplies `services` and a safe area provider. */
export function App({ services }: { services: Services }): ReactNode {
  const [appCore, setAppCore] = useState<AppCore | null>(null);

  useEffect(() => {
    const loadingAppCore =
      appCoresByServices.get(services) ?? loadAppCore(services);
    appCoresByServices.set(services, loadingAppCore);
    void loadingAppCore.then(setAppCore);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {appCore && (
        <AppCoreContext value={appCore}>
          <LocalizationProvider>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator />
            </ErrorBoundary>
          </LocalizationProvider>
        </AppCoreContext>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: FIXED_COLORS.black },
});
