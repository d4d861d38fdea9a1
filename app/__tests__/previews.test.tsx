import {
  Skia,
  SkiaPictureView,
  type SkImage,
} from "@shopify/react-native-skia";
import { screen } from "@testing-library/react-native";
import { PixelRatio, View } from "react-native";

import { RestylePhoto } from "../../components/restyle/RestylePhoto";
import { StillCanvas } from "../../components/styledPhoto/StillCanvas";
import { LUT_ASSETS } from "../../lib/catalog/lutAssets";
import {
  createCpuSurface,
  getSkiaSize,
  readOpaquePixels,
} from "../../lib/imaging/skiaFactories";
import {
  advanceTime,
  getViewfinderImage,
  importImage,
  launchApp,
  pressControl,
  runAction,
} from "../../test/appDriver";
import { getColorError, getPixel } from "../../test/imageFixtures";
import { expectLoggedError } from "../../test/loggedErrors";
import {
  createGrayJpeg,
  decodeImage,
  hasWatermark,
} from "../../test/skiaFixtures";
import { phone } from "../../test/testPhone";

/** Lays out Restyle's comparison and returns what its "After" layer draws. */
async function renderRestylePhoto() {
  jest.spyOn(PixelRatio, "get").mockReturnValue(1);
  const photo = screen.UNSAFE_getByType(RestylePhoto);
  const layout = { width: 300, height: 160 };
  await runAction(() =>
    photo.findByType(View).props.onLayout({ nativeEvent: { layout } }),
  );
  const { picture, style: size } = photo
    .findAllByType(StillCanvas)[0]
    .findByType(SkiaPictureView).props;
  const surface = createCpuSurface(size);
  surface.getCanvas().clear(Skia.Color("black"));
  surface.getCanvas().drawPicture(picture);
  return surface.makeImageSnapshot();
}

function getCenterColor(image: SkImage) {
  const size = getSkiaSize(image);
  const pixels = readOpaquePixels(image, size);
  return getPixel({ ...size, pixels }, size.width / 2, size.height / 2);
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
    expect(hasWatermark(await renderRestylePhoto())).toBe(expected);
  });
});

it("saves the colors that Restyle shows for the selected style", async () => {
  phone.seedProPlan();
  await launchApp();
  await importImage();
  await pressControl("Paper", "radio");
  const expected = getCenterColor(await renderRestylePhoto());

  await pressControl("Save");

  const saved = decodeImage(
    phone.disk.getFile(phone.getStoredPhotos()[0].styledPath)!,
  );
  expect(getColorError(getCenterColor(saved), expected)).toBeLessThanOrEqual(3);
});

it("draws the other styles in Restyle if one LUT fails to load", async () => {
  expectLoggedError("A user action failed");
  phone.seedProPlan();
  const services = phone.createServices();
  const { readAssetBytes } = services.assetReader;
  services.assetReader.readAssetBytes = (assetId) =>
    assetId === LUT_ASSETS.fresh
      ? Promise.reject(new Error("EIO"))
      : readAssetBytes(assetId);
  await launchApp(services);
  await importImage();
  await pressControl("Food", "radio");
  const unstyledColor = getCenterColor(await renderRestylePhoto());

  await pressControl("Linen", "radio");

  expect(getColorError(unstyledColor, [80, 80, 80])).toBeLessThanOrEqual(1);
  expect(
    getColorError(getCenterColor(await renderRestylePhoto()), unstyledColor),
  ).toBeGreaterThan(5);
});
