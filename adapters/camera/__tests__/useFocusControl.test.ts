import { FakeDevice, nativeCamera } from "./nativeCamera.fake";
import { startSession } from "./sessionDriver";

const POINT = { x: 0.25, y: 0.75 };

async function startCamera(overrides: Partial<FakeDevice> = {}) {
  nativeCamera.devices = [new FakeDevice("back", overrides)];
  const { focusAt } = (await startSession()).result.current;
  return { focusAt, controller: nativeCamera.session.controller };
}

it("meters focus and exposure at the point, in continuous modes", async () => {
  const { focusAt, controller } = await startCamera();

  await focusAt(POINT);

  expect(controller.focusTo.mock.calls).toEqual([
    [POINT, { modes: ["AE", "AF"], responsiveness: "steady" }],
  ]);
});

it("meters only exposure on a fixed-focus camera", async () => {
  const { focusAt, controller } = await startCamera({
    supportsFocusMetering: false,
  });

  await focusAt(POINT);

  expect(controller.focusTo.mock.lastCall?.[1].modes).toEqual(["AE"]);
});

it("does nothing on a camera that cannot meter", async () => {
  const { focusAt, controller } = await startCamera({
    supportsExposureMetering: false,
    supportsFocusMetering: false,
  });

  await focusAt(POINT);

  expect(controller.focusTo).not.toHaveBeenCalled();
});

it("resets the metering point after a request times out", async () => {
  const { focusAt, controller } = await startCamera();
  controller.focusTo.mockRejectedValueOnce(new Error("timeout"));

  await Promise.allSettled([focusAt(POINT)]);

  expect(controller.resetFocus).toHaveBeenCalledTimes(1);
});

it("keeps the point of a request that cancels an earlier one", async () => {
  const { focusAt, controller } = await startCamera();
  controller.focusTo.mockRejectedValueOnce(new Error("canceled"));

  await Promise.allSettled([focusAt(POINT), focusAt(POINT)]);

  expect(controller.resetFocus).not.toHaveBeenCalled();
});
