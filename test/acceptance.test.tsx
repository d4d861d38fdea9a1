import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { useLocales } from "expo-localization";
import { readFileSync } from "node:fs";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import sharp from "sharp";

import { nodeModelRuntime } from "../dev/nodeModelRuntime";
import type { SceneModel } from "../lib/detection/modelRuntime";
import { LANGUAGES } from "../lib/localization/languages";
import { TRANSLATIONS } from "../lib/localization/translations";
import {
  advanceTime,
  getButton,
  getViewfinderImage,
  importImage,
  launchApp,
  openTab,
  pressControl,
  runAction,
  startBurst,
  waitForDoubleTapTimeout,
} from "./appDriver";
import {
  createGrayJpeg,
  decodeImage,
  getImageSize,
  hasWatermark,
} from "./skiaFixtures";
import { phone } from "./testPhone";

jest.mock("expo-localization", () => ({
  useCalendars: () => [{}],
  useLocales: jest.fn(),
}));

function setSystemLanguage(languageTag: string) {
  (useLocales as jest.Mock).mockReturnValue([{ languageTag }]);
}

let bundledModel: SceneModel;
let sidewaysFoodBytes: Uint8Array;

beforeAll(async () => {
  bundledModel = await nodeModelRuntime.loadModel();
  sidewaysFoodBytes = await sharp(readFileSync("dev/sample-photos/food-2.jpg"))
    .rotate(-90)
    .resize(512)
    .toBuffer();
});

beforeEach(() => setSystemLanguage("en-US"));

async function launchAppFacingFood() {
  phone.modelRuntime = { loadModel: async () => bundledModel };
  phone.camera.frame = {
    image: decodeImage(sidewaysFoodBytes),
    orientation: "left",
    isMirrored: false,
  };
  phone.camera.frameIntervalMs = 200;
  await launchApp();
  await advanceTime(800);
}

describe("1. Fresh install", () => {
  it("shows the live preview within 1 s", async () => {
    phone.camera.frameIntervalMs = 900;
    await launchApp();
    await advanceTime(1000);
    expect(getViewfinderImage()).not.toBeNull();
  });

  it("starts on the General scene", async () => {
    await launchApp();
    expect(getButton(/^Scene: General/)).toBeOnTheScreen();
  });

  it("has an empty Gallery", async () => {
    await launchApp();
    await openTab("Gallery");
    expect(screen.getByText("No photos yet")).toBeOnTheScreen();
  });
});

describe("2. Scene detection", () => {
  it("switches to Food and its first style on a plate of food", async () => {
    await launchAppFacingFood();
    expect(getButton(/^Scene: Food/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Fresh" })).toBeChecked();
  });

  it("restyles the viewfinder for the detected scene", async () => {
    await launchAppFacingFood();
    const generalPixels = getViewfinderImage().readPixels();
    await advanceTime(600);
    expect(getViewfinderImage().readPixels()).not.toEqual(generalPixels);
  });
});

describe("3. Locked style", () => {
  it("previews Food style 3 for a free user", async () => {
    await launchAppFacingFood();
    await advanceTime(600);
    const freeStylePixels = getViewfinderImage().readPixels();
    await pressControl(/^Linen/, "radio");
    await advanceTime(600);
    expect(getViewfinderImage().readPixels()).not.toEqual(freeStylePixels);
  });

  it("opens the Paywall at the shutter and adds no photo", async () => {
    await launchAppFacingFood();
    await pressControl(/^Linen/, "radio");
    await pressControl("Shutter");
    expect(screen.getByText("Keep this photo in Linen")).toBeOnTheScreen();
    expect(phone.getStoredPhotos()).toEqual([]);
  });
});

describe("4. Capture limit", () => {
  beforeEach(async () => {
    phone.seedUsage({ captures: 9 });
    await launchApp();
    await pressControl("Shutter");
  });

  it("saves the tenth capture and shows 0 left", () => {
    expect(phone.getStoredPhotos()).toHaveLength(1);
    expect(screen.getByText("0 left today")).toBeOnTheScreen();
  });

  it("opens the Paywall at the eleventh", async () => {
    await pressControl("Shutter");
    expect(screen.getByText("That’s 10 for today")).toBeOnTheScreen();
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });
});

describe("5. Burst counting", () => {
  it("saves 6 frames under one burstId and counts them once", async () => {
    phone.seedUsage({ captures: 5 });
    await launchApp();
    const releaseShutter = await startBurst();
    await advanceTime(1100);
    await releaseShutter();
    const burstIds = phone.getStoredPhotos().map((photo) => photo.burstId);
    expect(burstIds[0]).not.toBeNull();
    expect(burstIds).toEqual(Array(6).fill(burstIds[0]));
    expect(phone.getStoredUsage().captures).toBe(6);
  });
});

describe("6. Free output", () => {
  // Wider than the free limit, but few rows: a 12 MP export takes 20 s on the
  // CPU. The browser tests repeat this check with a 12 MP sensor.
  const SENSOR_SIZE = { width: 2560, height: 220 };

  async function capturePhoto() {
    phone.camera.photoBytes = createGrayJpeg(SENSOR_SIZE);
    await launchApp();
    await pressControl("Shutter");
    const [photo] = phone.getStoredPhotos();
    return { photo, styledBytes: phone.disk.getFile(photo.styledPath)! };
  }

  it("gives a free user 2048 px with a watermark and no original", async () => {
    const { photo, styledBytes } = await capturePhoto();
    expect(getImageSize(styledBytes)).toEqual({ width: 2048, height: 176 });
    expect(hasWatermark(decodeImage(styledBytes))).toBe(true);
    expect(photo).toMatchObject({ watermarked: true, originalPath: null });
  });

  it("gives a paid user the native size, no watermark and the original", async () => {
    phone.seedProPlan();
    const { photo, styledBytes } = await capturePhoto();
    expect(getImageSize(styledBytes)).toEqual(SENSOR_SIZE);
    expect(hasWatermark(decodeImage(styledBytes))).toBe(false);
    expect(getImageSize(phone.disk.getFile(photo.originalPath))).toEqual(
      SENSOR_SIZE,
    );
  });
});

describe("7. Import limit", () => {
  it("opens the Paywall at the sixth import's Save", async () => {
    phone.seedUsage({ imports: 5 });
    await launchApp();
    await importImage();
    await pressControl("Save");
    expect(screen.getByText("That’s 5 imports for today")).toBeOnTheScreen();
  });
});

describe("8. Small import", () => {
  it("saves 800×600 without upscaling", async () => {
    phone.seedProPlan();
    await launchApp();
    await importImage(createGrayJpeg({ width: 800, height: 600 }));
    await pressControl("Save");
    const [{ styledPath }] = phone.getStoredPhotos();
    expect(getImageSize(phone.disk.getFile(styledPath))).toEqual({
      width: 800,
      height: 600,
    });
  });
});

describe("9. Airplane mode", () => {
  it("saves style 3 for a paid user verified 2 days ago", async () => {
    phone.seedProPlan({ verifiedDaysAgo: 2 });
    phone.billing.mode = "offline";
    await launchApp();
    await pressControl("Paper", "radio");
    await pressControl("Shutter");
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "paper" }]);
    expect(getButton("Shutter")).toBeOnTheScreen();
  });
});

describe("10. Photo detail and delete", () => {
  beforeEach(async () => {
    await launchApp();
    await pressControl("Shutter");
    await openTab("Gallery");
    await pressControl(/^Photo/);
  });

  it("shows the before and after sides", () => {
    const [{ styledPath, unstyledPreviewPath }] = phone.getStoredPhotos();
    const sources = screen
      .UNSAFE_getAllByType(Image)
      .map(({ props }) => props.source);
    expect(sources).toContain(phone.disk.documentsUri + styledPath);
    expect(sources).toContain(phone.disk.documentsUri + unstyledPreviewPath);
  });

  it("moves the divider with a drag", async () => {
    await runAction(() =>
      fireGestureHandler(getByGestureTestId("comparison-divider"), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX: 1000 },
      ]),
    );
    expect(screen.getByRole("adjustable")).toHaveAccessibilityValue({
      now: 100,
    });
  });

  it("empties the Gallery and removes the files on Delete", async () => {
    await pressControl("Delete");
    await waitForDoubleTapTimeout();
    await pressControl("Delete photo");
    expect(screen.getByText("No photos yet")).toBeOnTheScreen();
    expect([...phone.disk.files.keys()]).toEqual([]);
  });
});

describe("11. Camera permission denied", () => {
  beforeEach(async () => {
    phone.camera.state.setState({ isGranted: false });
    await launchApp();
  });

  it("explains and links to the system settings", async () => {
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
    await pressControl("Open Settings");
    expect(phone.systemLinks.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it("still imports", async () => {
    await importImage();
    await pressControl("Save");
    expect(phone.getStoredPhotos()).toMatchObject([{ source: "import" }]);
  });
});

describe("12. Language", () => {
  it.each(LANGUAGES.filter((language) => language !== "en"))(
    "shows labels and scene names in %s",
    async (language) => {
      const { camera, scenePicker, scenes, styles, tabs } =
        TRANSLATIONS[language];
      setSystemLanguage(language);
      await launchApp();
      expect(screen.getByLabelText(camera.shutter)).toBeOnTheScreen();
      for (const text of [styles.clear, ...Object.values(tabs)])
        expect(screen.getAllByText(text)).not.toEqual([]);
      await pressControl(scenePicker.open);
      for (const text of Object.values(scenes))
        expect(screen.getAllByText(text)).not.toEqual([]);
    },
  );
});
