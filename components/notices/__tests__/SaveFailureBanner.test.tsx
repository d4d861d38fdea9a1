import { screen } from "@testing-library/react-native";

import type { AppCore } from "../../../lib/appCore";
import {
  advanceTime,
  getButton,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../../test/appDriver";
import { launchAndSaveCapture } from "../../../test/captureDriver";
import { renderComponent } from "../../../test/renderComponent";
import { phone } from "../../../test/testPhone";
import { AppCoreContext } from "../../AppCoreContext";
import { SaveFailureBanner } from "../SaveFailureBanner";

let core: AppCore;

beforeEach(async () => {
  phone.disk.isFullFor = (target) => target.startsWith("photos/");
  core = await launchAndSaveCapture();
  renderComponent(
    <AppCoreContext value={core}>
      <SaveFailureBanner />
    </AppCoreContext>,
  );
  await advanceTime(0);
});

it("stays visible and busy while a retry runs", async () => {
  core.services.exportRunner.runExport = () => new Promise(() => {});
  await pressControl("Retry");
  expect(getButton("Retry")).toBeBusy();
});

it("offers Retry again after a retry fails", async () => {
  await pressControl("Retry");
  expect(getButton("Retry")).toBeEnabled();
});

it("disappears after a retry succeeds", async () => {
  phone.disk.isFullFor = null;
  await pressControl("Retry");
  expect(screen.queryByText("1 photo is waiting.")).toBeNull();
});

it("keeps its closing sheet over the screen after the last job is discarded", async () => {
  await pressControl("Discard");
  await waitForDoubleTapTimeout();
  await pressControl("Discard 1 photo");
  expect(screen.queryByText("1 photo is waiting.")).toBeNull();
  expect(screen.getByText("Discard 1 photo?")).toBeOnTheScreen();
});
