import { flushPromises, phone } from "../../../test/testPhone";
import type { CaptureKeyPhase } from "../camera";
import { subscribeToShutterKeys } from "../shutterKeys";
import { advanceClock, launchShutter } from "./shutterDriver";

let unsubscribe: () => void;

beforeEach(async () => {
  const { shutter } = await launchShutter();
  unsubscribe = subscribeToShutterKeys(phone.camera, shutter);
});

async function emitPhases(...phases: CaptureKeyPhase[]) {
  phases.forEach((phase) => phone.camera.emitCaptureKey(phase));
  await flushPromises();
}

it.each<[number, string, CaptureKeyPhase[]]>([
  [2, "two presses", ["down", "up", "down", "up"]],
  [1, "two keys held together", ["down", "down", "up", "up"]],
  [0, "a release without a press", ["up"]],
  [0, "a press that the system cancels", ["down", "cancel"]],
])("takes %i photos for %s", async (expectedCount, _description, phases) => {
  await emitPhases(...phases);
  await advanceClock(3000);
  expect(phone.getStoredPhotos()).toHaveLength(expectedCount);
});

it("takes a burst from 300 ms into a press until its release", async () => {
  await emitPhases("down");
  await advanceClock(800);
  await emitPhases("up");
  expect(phone.getStoredPhotos()).toMatchObject(
    Array(3).fill({ burstId: expect.any(String) }),
  );
});

it("cancels a press when the subscription ends", async () => {
  await emitPhases("down");
  unsubscribe();
  await advanceClock(3000);
  expect(phone.getStoredPhotos()).toEqual([]);
});
