import { renderHook, waitFor } from "@testing-library/react-native";
import { useEffect } from "react";
import { makeMutable } from "react-native-reanimated";
import type { CameraController } from "react-native-vision-camera";

import { logger } from "../../../lib/logger";
import { useZoomControl } from "../useZoomControl";
import { createController, createDevice } from "./visionCamera.fake";

/** An iOS virtual device, which switches to its second lens at a zoom of 2. */
function createDualLensController(...lensTypes: string[]) {
  return createController({
    ...createDevice("back"),
    physicalDevices: lensTypes.map((type) => ({ type })),
    zoomLensSwitchFactors: [2],
  });
}

function renderZoomControl(
  controller: ReturnType<typeof createController> | undefined,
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

  expect(result.current).toEqual({ minimumZoom: 1, maximumZoom: 1 });
});

it("reports the range relative to the main lens", () => {
  const { result } = renderZoomControl(
    createDualLensController("ultra-wide-angle", "wide-angle"),
  );

  expect(result.current).toEqual({ minimumZoom: 0.5, maximumZoom: 8 });
});

it.each([
  [["ultra-wide-angle", "wide-angle"], 2],
  [["wide-angle", "telephoto"], 1],
])("selects the main lens of %j with a zoom of %d", (lensTypes, expected) => {
  const controller = createDualLensController(...lensTypes);

  renderZoomControl(controller);

  expect(controller.setZoom).toHaveBeenLastCalledWith(expected);
});

it("sets the zoom before the session starts", () => {
  const controller = createController();

  const { startSession } = renderZoomControl(controller);

  expect(controller.setZoom.mock.invocationCallOrder[0]).toBeLessThan(
    startSession.mock.invocationCallOrder[0],
  );
});

it.each([
  [0.1, 1],
  [100, 16],
])("clamps a zoom of %d to %d", (zoom, expected) => {
  const controller = createController();

  renderZoomControl(controller, zoom);

  expect(controller.setZoom).toHaveBeenLastCalledWith(expected);
});

it("applies a change of the shared value", async () => {
  const controller = createController();

  renderZoomControl(controller).zoom.set(3);

  await waitFor(() => expect(controller.setZoom).toHaveBeenLastCalledWith(3));
});

it("applies the zoom again when the camera opens", () => {
  const controller = createController();
  const { rerender } = renderZoomControl(controller, 3);
  controller.setZoom.mockClear();

  rerender(true);

  expect(controller.setZoom).toHaveBeenCalledWith(3);
});

it("logs a cancelled request", async () => {
  const logInfo = jest.spyOn(logger, "info").mockImplementation();
  const controller = createController();
  controller.setZoom.mockRejectedValueOnce(new Error("Camera is not active"));

  renderZoomControl(controller);

  await waitFor(() => expect(logInfo).toHaveBeenCalledTimes(1));
});
