import { screen } from "@testing-library/react-native";

import { getButton, launchApp, pressControl } from "../../test/appDriver";
import { phone } from "../../test/testPhone";

it("recovers from a screen that throws while rendering", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation();
  const usePermission = jest
    .spyOn(phone.camera, "usePermission")
    .mockImplementation(() => {
      throw new Error("Injected fault");
    });
  await launchApp();
  [logError, usePermission].forEach((spy) => spy.mockRestore());
  await pressControl("Try again");
  expect(getButton("Shutter")).toBeOnTheScreen();
});

it("does not repeat a running export when Android remounts the root", async () => {
  const services = phone.createServices();
  const runExport = jest
    .spyOn(services.exportRunner, "runExport")
    .mockReturnValue(new Promise(() => {}));
  await launchApp(services);
  await pressControl("Shutter");
  screen.unmount();
  await launchApp(services);
  expect(runExport).toHaveBeenCalledTimes(1);
});
