import { screen } from "@testing-library/react-native";

import { pressControl, waitForDoubleTapTimeout } from "../../../test/appDriver";
import { launchAndSaveCapture } from "../../../test/captureDriver";
import { renderComponent } from "../../../test/renderComponent";
import { phone } from "../../../test/testPhone";
import { AppCoreContext } from "../../AppCoreContext";
import { SaveFailureBanner } from "../SaveFailureBanner";

it("keeps its closing sheet over the screen after the last job is discarded", async () => {
  phone.disk.isFullFor = (target) => target.startsWith("photos/");
  renderComponent(
    <AppCoreContext value={await launchAndSaveCapture()}>
      <SaveFailureBanner />
    </AppCoreContext>,
  );
  await pressControl("Discard");
  await waitForDoubleTapTimeout();
  await pressControl("Discard 1 photo");
  expect(screen.queryByText("1 photo is waiting.")).toBeNull();
  expect(screen.getByText("Discard 1 photo?")).toBeOnTheScreen();
});
