import {
  ASPECT_RATIO_VALUES,
  ASPECT_RATIOS,
  type Rect,
} from "../../imaging/aspectRatio";
import { ORIENTATIONS } from "../../imaging/orientation";
import {
  getCameraLayout,
  LATEST_PHOTO_SIZE,
  type CameraLayout,
  type CameraLayoutInputs,
} from "../cameraLayout";
import { getWatermarkCorner } from "../viewfinderWatermark";

function createInputs(width: number, height: number): CameraLayoutInputs {
  return {
    contentSize: { width, height },
    styleRowSize: { width: width - 32, height: Math.round((width - 48) / 5.2) },
    aspectRatio: "3:4",
    deviceOrientation: "up",
    hasWatermark: true,
  };
}

function hasIntersection(first: Rect, second: Rect) {
  return (
    first.x + first.width > second.x + 0.01 &&
    second.x + second.width > first.x + 0.01 &&
    first.y + first.height > second.y &&
    second.y + second.height > first.y
  );
}

/** Narrows the rows to the parts that can reach a corner of the frame. */
function listControlRects(layout: CameraLayout): Rect[] {
  const { counterPosition, shutterRow, statusRow, styleRow, topBar } = layout;
  const buttonTop = shutterRow.y + (shutterRow.height - LATEST_PHOTO_SIZE) / 2;
  const width = statusRow.width / 2;
  const counterRects = {
    left: [{ ...statusRow, width }],
    right: [{ ...statusRow, x: statusRow.x + width, width }],
    top: [],
  };
  return [
    topBar,
    layout.captionColumn,
    styleRow,
    { ...shutterRow, y: buttonTop, height: LATEST_PHOTO_SIZE },
    ...counterRects[counterPosition],
  ];
}

describe.each([
  [320, 494],
  [360, 562],
  [375, 593],
  [390, 702],
  [412, 813],
  [430, 733],
  [430, 790],
])("in %i×%i", (width, height) => {
  const allInputs = ASPECT_RATIOS.flatMap((aspectRatio) =>
    ORIENTATIONS.map((deviceOrientation) => ({
      ...createInputs(width, height),
      aspectRatio,
      deviceOrientation,
    })),
  );

  it("the whole frame of each format is above the tab bar", () => {
    for (const inputs of allInputs) {
      const { frame } = getCameraLayout(inputs);
      expect(frame.width / frame.height).toBeCloseTo(
        ASPECT_RATIO_VALUES[inputs.aspectRatio],
      );
      expect(frame.y + frame.height).toBeLessThanOrEqual(height);
    }
  });

  it("no control covers the watermark in any format or orientation", () => {
    const failingInputs = allInputs.filter((inputs) => {
      const layout = getCameraLayout(inputs);
      const corner = getWatermarkCorner(layout.frame, inputs.deviceOrientation);
      const x = layout.frame.x + corner.x;
      const y = layout.frame.y + corner.y;
      return listControlRects(layout).some((rect) =>
        hasIntersection(rect, { ...corner, x, y }),
      );
    });
    expect(failingInputs).toEqual([]);
  });

  it.each([
    "topBar",
    "captionColumn",
    "statusRow",
    "styleRow",
    "shutterRow",
  ] as const)("%s crosses no edge of the frame", (rectName) => {
    const failingInputs = allInputs.filter((inputs) => {
      const { frame, [rectName]: rect } = getCameraLayout(inputs);
      return [frame.y, frame.y + frame.height].some(
        (edgeY) => rect.y < edgeY && edgeY < rect.y + rect.height,
      );
    });
    expect(failingInputs).toEqual([]);
  });

  it("the shutter row leaves 4 pt around each of its five buttons", () => {
    for (const inputs of allInputs) {
      const { shutterRow } = getCameraLayout(inputs);
      const buttonsWidth = shutterRow.height + 4 * LATEST_PHOTO_SIZE;
      expect((shutterRow.width - buttonsWidth) / 6).toBeGreaterThan(4);
    }
  });

  it("the style row is at least 44 pt high", () => {
    for (const inputs of allInputs)
      expect(getCameraLayout(inputs).styleRow.height).toBeGreaterThan(44);
  });
});

it("puts the style row below the 3:4 frame of a tall phone", () => {
  const { frame, styleRow } = getCameraLayout(createInputs(390, 702));
  expect(styleRow.y).toBeGreaterThan(frame.y + frame.height);
});

it("extends the shutter row past a 9:16 frame that is too narrow for its buttons", () => {
  const inputs = createInputs(320, 430);
  const { shutterRow } = getCameraLayout({ ...inputs, aspectRatio: "9:16" });
  expect(shutterRow).toMatchObject({ x: 0, width: 320 });
});

it("keeps the center of the frame when 3:4 changes to 1:1", () => {
  const inputs = createInputs(390, 702);
  const { frame } = getCameraLayout({ ...inputs, aspectRatio: "1:1" });
  expect(frame).toEqual({ x: 0, y: 65, width: 390, height: 390 });
});
