import { screen } from "@testing-library/react-native";
import { toByteArray } from "base64-js";
import { PixelRatio } from "react-native";

import { Comparison } from "../../components/styledPhoto/Comparison";
import {
  advanceTime,
  getViewfinderImage,
  importImage,
  launchApp,
  pressControl,
} from "../../test/appDriver";
import {
  createGrayJpeg,
  decodeImage,
  hasWatermark,
} from "../../test/skiaFixtures";
import { phone } from "../../test/testPhone";

function getRestylePreviewBytes() {
  return toByteArray(
    screen.UNSAFE_getByType(Comparison).props.after.props.uri.split(",")[1],
  );
}

describe.each([
  ["free", true],
  ["paid", false],
])("for a %s user, hasWatermark is %s", (plan, expected) => {
  beforeEach(() => {
    if (plan === "paid") phone.seedProPlan();
  });

  it("in the viewfinder", async () => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(0.5);
    await launchApp();
    await advanceTime(phone.camera.frameIntervalMs);
    expect(hasWatermark(getViewfinderImage())).toBe(expected);
  });

  it("in Import Restyle", async () => {
    await launchApp();
    await importImage(createGrayJpeg({ width: 300, height: 30 }));
    expect(hasWatermark(decodeImage(getRestylePreviewBytes()))).toBe(expected);
  });
});

it("saves the pixels that Import Restyle previews for the selected style", async () => {
  phone.seedProPlan();
  await launchApp();
  await importImage();
  await pressControl("Paper", "radio");
  const previewBytes = getRestylePreviewBytes();
  jest.spyOn(Math, "random").mockReturnValue(0);
  await pressControl("Save");
  jest.spyOn(Math, "random").mockRestore();
  expect([
    ...phone.disk.getFile(phone.getStoredPhotos()[0].styledPath)!,
  ]).toEqual([...previewBytes]);
});
