import { renderHook, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";
import { makeMutable } from "react-native-reanimated";
import type { CameraController } from "react-native-vision-camera";

import { logger } from "../../../lib/logger";
import { useZoomControl } from "../useZoomControl";
import { FakeController, FakeDevice } from "./nativeCamera.fake";

function createIosController(
  lensTypes: string[],
  zoomLensSwitchFactors: number[],
) {
  const physicalDevices = lensTypes.map((type) => ({ type }));
  return new FakeController(
    new FakeDevice("back", { physicalDevices, zoomLensSwitchFactors }),
  );
}

function renderZoomControl(
  controller: FakeController | undefined,
  initialZoom = 1,
) {
  const zoom = makeMutable(initialZoom);
  const startSession = jest.fn();
  const hook = renderHook(
    (isRunning: boolean) => {
      // As in `useCamera`, which is called before `useZoomControl`.
      useEffect(() => startSession(), []);
      return useZoomControl(
        controller as unknown as CameraController,
        zoom,
        isRunning,
      );
    },
    { initialProps: false },
  );
  return { ...hook, startSession, zoom };
}

it("has no zoom range without a controller", () => {
  const { result } = renderZoomControl(undefined);

  expect(result.current).toEqual({
    minimumZoom: 1,
    maximumZoom: 1,
    lensZoomFactors: [1],
  });
});

it("reports the range relative to the main lens", () => {
  const { result } = renderZoomControl(
    createIosController(["ultra-wide-angle", "wide-angle"], [2]),
  );

  expect(result.current).toMatchObject({ minimumZoom: 0.5, maximumZoom: 8 });
});

it.each([
  [[1], [], []],
  [[0.5, 1], ["ultra-wide-angle", "wide-angle"], [2]],
  [[1, 2], ["wide-angle", "telephoto"], [2]],
  [
    [0.5, 1, 5],
    ["ultra-wide-angle", "wide-angle", "telephoto"],
    [2, 10],
  ],
])(
  "lists the factors %j for the iOS lenses %j",
  (expected, lensTypes, switchFactors) => {
    const { result } = renderZoomControl(
      createIosController(lensTypes, switchFactors),
    );

    expect(result.current.lensZoomFactors).toEqual(expected);
  },
);

it("lists an Android minZoom below 1 as the ultra-wide lens", () => {
  const { result } = renderZoomControl(
    new FakeController(new FakeDevice("back", { minZoom: 0.6 })),
  );

  expect(result.current.lensZoomFactors).toEqual([0.6, 1]);
});

it.each([
  [["ultra-wide-angle", "wide-angle"], 2],
  [["wide-angle", "telephoto"], 1],
])("selects the main lens of %j with a zoom of %d", (lensTypes, expected) => {
  const controller = createIosController(lensTypes, [2]);

  renderZoomControl(controller);

  expect(controller.setZoom).toHaveBeenLastCalledWith(expected);
});

it("sets the zoom before the session starts", () => {
  const controller = new FakeController();

  const { startSession } = renderZoomControl(controller);

  expect(controller.setZoom.mock.invocationCallOrder[0]).toBeLessThan(
    startSession.mock.invocationCallOrder[0],
  );
});

it.each([
  [0.1, 1],
  [100, 16],
])("clamps a zoom of %d to %d", (zoom, expected) => {
  const controller = new FakeController();

  renderZoomControl(controller, zoom);

  expect(controller.setZoom).toHaveBeenLastCalledWith(expected);
});

it("applies a change of the shared value", async () => {
  const controller = new FakeController();

  renderZoomControl(controller).zoom.set(3);

  await waitFor(() => expect(controller.setZoom).toHaveBeenLastCalledWith(3));
});

it("applies the zoom again when the camera opens", () => {
  const controller = new FakeController();
  const { rerender } = renderZoomControl(controller, 3);
  controller.setZoom.mockClear();

  rerender(true);

  expect(controller.setZoom).toHaveBeenCalledWith(3);
});

it("logs a canceled request", async () => {
  const logInfo = jest.spyOn(logger, "info").mockImplementation();
  const controller = new FakeController();
  controller.setZoom.mockRejectedValueOnce(new Error("Camera is not active"));

  renderZoomControl(controller);

  await waitFor(() => expect(logInfo).toHaveBeenCalledTimes(1));
});
