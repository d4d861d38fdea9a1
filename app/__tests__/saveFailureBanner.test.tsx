import { screen } from "@testing-library/react-native";

import {
  launchApp,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { launchAndSaveCapture } from "../../test/captureDriver";
import { phone } from "../../test/testPhone";

beforeEach(async () => {
  phone.camera.state.setState({ isGranted: false });
  phone.disk.isFullFor = (target) => target.startsWith("photos/");
  await launchAndSaveCapture({ frameCount: 2 });
  await launchApp();
});

it("names the cause and the number of photos", () => {
  expect(screen.getByText("Not enough space to save")).toBeOnTheScreen();
  expect(screen.getByText("2 photos are waiting.")).toBeOnTheScreen();
});

it("saves every waiting photo on Retry", async () => {
  phone.disk.isFullFor = null;
  await pressControl("Retry");
  expect(phone.getStoredPhotos()).toHaveLength(2);
});

it("deletes the sources only after Discard is confirmed", async () => {
  await pressControl("Discard");
  await waitForDoubleTapTimeout();
  expect(phone.disk.files.size).toBe(2);
  await pressControl("Discard 2 photos");
  expect(phone.disk.files.size).toBe(0);
});
