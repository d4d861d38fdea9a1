import { FakeCamera } from "../../../test/fakes/camera.fake";
import { FakeDisk } from "../../../test/fakes/disk.fake";
import type { CaptureKeyPhase } from "../camera";
import { subscribeToShutterKeys } from "../shutterKeys";

function subscribeAndEmit(...phases: CaptureKeyPhase[]) {
  const camera = new FakeCamera(new FakeDisk());
  const events: string[] = [];
  const unsubscribe = subscribeToShutterKeys(camera, {
    onPress: () => events.push("press"),
    onRelease: () => events.push("release"),
    onCancel: () => events.push("cancel"),
  });
  phases.forEach((phase) => camera.emitCaptureKey(phase));
  return { camera, events, unsubscribe };
}

it("reports each press and release of a key", () => {
  const { events } = subscribeAndEmit("down", "up", "down", "up");

  expect(events).toEqual(["press", "release", "press", "release"]);
});

it("reports two keys held together as one press", () => {
  const { events } = subscribeAndEmit("down", "down", "up", "up");

  expect(events).toEqual(["press", "release"]);
});

it("ignores the release of a key that was pressed before the subscription", () => {
  expect(subscribeAndEmit("up").events).toEqual([]);
});

it("cancels a press that the system ends", () => {
  const { events } = subscribeAndEmit("down", "cancel");

  expect(events).toEqual(["press", "cancel"]);
});

it("cancels a press that is held when the subscription ends", () => {
  const { events, unsubscribe } = subscribeAndEmit("down");

  unsubscribe();

  expect(events).toEqual(["press", "cancel"]);
});

it("reports nothing after the subscription ends", () => {
  const { camera, events, unsubscribe } = subscribeAndEmit();

  unsubscribe();
  camera.emitCaptureKey("down");

  expect(events).toEqual([]);
});
