import { DeviceUtilities } from "../../modules/device-utilities";
import { thermalMonitor } from "../thermalMonitor";

jest.mock("../../modules/device-utilities", () => {
  const { EventEmitter } = jest.requireActual("expo");
  return {
    DeviceUtilities: Object.assign(new EventEmitter(), {
      getThermalState: jest.fn(),
    }),
  };
});

it.each([
  ["nominal", false],
  ["fair", false],
  ["serious", true],
  ["critical", true],
] as const)("isStateSerious in the %s state is %s", (state, expected) => {
  jest.mocked(DeviceUtilities.getThermalState).mockReturnValue(state);

  expect(thermalMonitor.isStateSerious()).toBe(expected);
});

it("calls the listener on onThermalStateChange", () => {
  const listener = jest.fn();
  thermalMonitor.addStateListener(listener);

  DeviceUtilities.emit("onThermalStateChange");

  expect(listener).toHaveBeenCalledTimes(1);
});

it("does not call an unsubscribed listener", () => {
  const listener = jest.fn();
  const unsubscribe = thermalMonitor.addStateListener(listener);

  unsubscribe();
  DeviceUtilities.emit("onThermalStateChange");

  expect(listener).not.toHaveBeenCalled();
});
