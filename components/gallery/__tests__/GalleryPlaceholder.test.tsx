import { NavigationContainer } from "@react-navigation/native";
import { screen } from "@testing-library/react-native";

import { advanceTime } from "../../../test/appDriver";
import { saveCapture } from "../../../test/captureDriver";
import { renderComponent } from "../../../test/renderComponent";
import { phone } from "../../../test/testPhone";
import { AppCoreContext } from "../../AppCoreContext";
import { GalleryPlaceholder } from "../GalleryPlaceholder";

it("shows progress while the first photo is being exported", async () => {
  const core = await phone.launchCore();
  core.services.exportRunner.runExport = () => new Promise(() => {});
  await saveCapture(core);
  renderComponent(
    <AppCoreContext value={core}>
      <NavigationContainer>
        <GalleryPlaceholder status="loaded" />
      </NavigationContainer>
    </AppCoreContext>,
  );
  await advanceTime(0);
  expect(screen.getByText("Saving your photo")).toBeOnTheScreen();
});
