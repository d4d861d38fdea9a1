import type { ThermalMonitor } from "../lib/camera/thermalMonitor";
import { DeviceUtilities } from "../modules/device-utilities";

export const thermalMonitor: ThermalMonitor = {
  isStateSerious() {
    const state = DeviceUtilities.getThermalState();
    return state === "serious" || state === "critical";
  },

  addStateListener(listener) {
    const subscription = DeviceUtilities.addListener(
      "onThermalStateChange",
      listener,
    );
    return () => subscription.remove();
  },
};
