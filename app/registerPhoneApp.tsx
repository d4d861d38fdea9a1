import { registerRootComponent } from "expo";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import type { Services } from "../lib/services";
import { App } from "./App";

export function registerPhoneApp(services: Services): void {
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}
