import { phone } from "../../../test/testPhone";
import type { ShutterController } from "../shutterController";
import { advanceClock, launchShutter } from "./shutterDriver";

it.each([3, 10] as const)(
  "takes one photo after %i s",
  async (timerSeconds) => {
    const { shutter } = await launchShutter({ timerSeconds });
    shutter.takePhoto();
    await advanceClock(timerSeconds * 1000 - 1);
    expect(phone.getStoredPhotos()).toHaveLength(0);
    await advanceClock(1);
    expect(phone.getStoredPhotos()).toHaveLength(1);
  },
);

it("counts the seconds down to 0 and stays there", async () => {
  const { shutter } = await launchShutter({ timerSeconds: 3 });
  const seconds = new Set<number>();
  shutter.state.subscribe((state) => seconds.add(state.remainingSeconds));
  shutter.takePhoto();
  await advanceClock(5000);
  expect([...seconds]).toEqual([3, 2, 1, 0]);
});

it("takes one photo for a long press", async () => {
  const { shutter } = await launchShutter({ timerSeconds: 3 });
  shutter.startBurst();
  await advanceClock(6000);
  expect(phone.getStoredPhotos()).toHaveLength(1);
});

it("takes the scene when it fires", async () => {
  const { core, shutter } = await launchShutter({ timerSeconds: 3 });
  shutter.takePhoto();
  await advanceClock(2000);
  core.sceneSelector.lockScene("pet");
  await advanceClock(1000);
  expect(phone.getStoredPhotos()).toMatchObject([{ sceneId: "pet" }]);
});

it("is canceled by a press that begins just before it fires", async () => {
  const { shutter } = await launchShutter({ timerSeconds: 3 });
  shutter.takePhoto();
  await advanceClock(2950);
  shutter.startPress();
  await advanceClock(100);
  shutter.takePhoto();
  shutter.endPress();
  await advanceClock(5000);
  expect(phone.getStoredPhotos()).toEqual([]);
});

it.each<[string, (shutter: ShutterController) => void]>([
  ["cancelCountdown", (shutter) => shutter.cancelCountdown()],
  ["a second press", (shutter) => shutter.takePhoto()],
  ["a camera that stops", (shutter) => shutter.setCamera(null)],
])("is canceled by %s, uncounted", async (_description, cancelTimer) => {
  const { shutter, getStatus } = await launchShutter({ timerSeconds: 3 });
  shutter.takePhoto();
  await advanceClock(2000);
  cancelTimer(shutter);
  expect(getStatus()).toBe("idle");
  await advanceClock(5000);
  expect(phone.getStoredUsage().captures).toBe(0);
});
