import { fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import {
  advanceTime,
  getViewfinderImage,
  launchApp,
  runAction,
} from "../../test/appDriver";
import { phone } from "../../test/testPhone";

beforeEach(() => launchApp());

function fireGesture(name: string, events: object[]) {
  return runAction(() =>
    fireGestureHandler(getByGestureTestId(`viewfinder-${name}`), events),
  );
}

function fireViewfinderAction(actionName: string) {
  return runAction(() =>
    fireEvent(screen.getByLabelText("Viewfinder"), "accessibilityAction", {
      nativeEvent: { actionName },
    }),
  );
}

describe("the viewfinder", () => {
  it("focuses on the sensor point under a tap", async () => {
    await fireGesture("tap", [{ state: State.ACTIVE, x: 97.5, y: 65 }]);
    expect(phone.camera.focusAt).toHaveBeenCalledWith({ x: 0.125, y: 0.75 });
  });

  it("limits a pinch to the camera's zoom range", async () => {
    await fireGesture("pinch", [{ scale: 1 }, { scale: 1 }, { scale: 50 }]);
    expect(phone.camera.options.zoom.get()).toBe(8);
  });

  it.each([
    [-80, /^Cinema/],
    [80, /^Paper/],
    [10, /^Clear/],
  ])("ends a swipe of %i pt on %s", async (translationX, expectedName) => {
    await fireGesture("swipe", [{ state: State.END, translationX }]);
    expect(screen.getByRole("radio", { name: expectedName })).toBeChecked();
  });

  it("stops showing the unstyled frame when a long press ends", async () => {
    await fireViewfinderAction("toggleUnstyled");
    await fireGesture("long-press", [{ state: State.END }]);
    expect(screen.queryByText("Before")).toBeNull();
  });

  it("changes the style for a screen reader", async () => {
    await fireViewfinderAction("nextStyle");
    expect(screen.getByRole("radio", { name: /^Cinema/ })).toBeChecked();
  });

  it("shows the unstyled frame for a screen reader", async () => {
    await fireViewfinderAction("toggleUnstyled");
    await advanceTime(phone.camera.frameIntervalMs);
    expect(screen.getByText("Before")).toBeOnTheScreen();
    expect(new Set(getViewfinderImage().readPixels())).toEqual(
      new Set(phone.camera.frame!.image.readPixels()),
    );
  });
});
