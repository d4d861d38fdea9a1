import { screen, within } from "@testing-library/react-native";
import { StyleSheet, type ViewProps } from "react-native";

import {
  getButton,
  launchApp,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { CameraScreen } from "../CameraScreen";

/** On Android, Gesture Handler passes a touch through a view without one. */
function hasBackgroundDrawable({ style }: ViewProps) {
  const { backgroundColor = "transparent", borderRadius } =
    StyleSheet.flatten(style);
  return backgroundColor !== "transparent" || borderRadius !== undefined;
}

beforeEach(() => launchApp());

it("lets no touch on a control reach the viewfinder on Android", () => {
  expect(
    within(screen.UNSAFE_getByType(CameraScreen))
      .getAllByRole(/^(button|radio|switch)$/)
      .filter(({ props }) => !hasBackgroundDrawable(props))
      .map(({ props }) => props.accessibilityLabel),
  ).toStrictEqual([]);
});

it("lets no touch on the countdown reach the viewfinder on Android", async () => {
  await pressControl("Camera options");
  await waitForDoubleTapTimeout();
  await pressControl("3 s", "radio");
  await pressControl("Close");
  await waitForDoubleTapTimeout();
  await pressControl("Shutter");
  expect(hasBackgroundDrawable(getButton(/Tap to cancel/).props)).toBe(true);
});
