import { renderHook } from "@testing-library/react-native";
import { makeMutable, SensorType } from "react-native-reanimated";

import { isolateWorklet } from "../../../test/isolateWorklet";
import { useGravity } from "../useGravity";

const gravitySensor = makeMutable({ x: 0, y: 0, z: 0 });
const mockSensors = new Map([[SensorType.GRAVITY, gravitySensor]]);
const mockIsolateWorklet = isolateWorklet;

jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  useAnimatedSensor: (type: SensorType) => ({ sensor: mockSensors.get(type) }),
  useDerivedValue: (worklet: () => unknown) => ({
    get: mockIsolateWorklet(worklet),
  }),
}));

it("is null before the first reading", () => {
  gravitySensor.set({ x: 0, y: 0, z: 0 });

  expect(renderHook(useGravity).result.current.get()).toBeNull();
});

it("scales a reading to a unit vector with the same direction", () => {
  const { result } = renderHook(useGravity);

  gravitySensor.set({ x: 3, y: -6, z: -6 });

  expect(result.current.get()).toEqual({
    x: expect.closeTo(1 / 3),
    y: expect.closeTo(-2 / 3),
    z: expect.closeTo(-2 / 3),
  });
});
