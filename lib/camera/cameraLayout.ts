import {
  ASPECT_RATIO_VALUES,
  type AspectRatio,
  type Rect,
} from "../imaging/aspectRatio";
import type { Orientation } from "../imaging/orientation";
import { fitSize, type Size } from "../imaging/size";
import { MINIMUM_TOUCH_SIZE } from "../theme";
import { SENSOR_ASPECT_RATIO } from "./camera";
import { getWatermarkCorner } from "./viewfinderWatermark";

/** The visible height of a control in the top bar, inside its touch target. */
export const TOP_CONTROL_HEIGHT = 36;
export const SHUTTER_SIZE = 72;
/** The largest of the buttons beside the shutter. */
export const LATEST_PHOTO_SIZE = 48;

const BAR_MARGIN = { x: 12, y: 8 };
const ROW_GAP = { minimum: 14, maximum: 36 };
/** Each gap around the style row takes this share of the free height below the frame. */
const ROW_GAP_SHARE = 0.44;
const SHUTTER_MARGIN = { aboveTabBar: 4, insideFrame: 12 };
/** In a narrower frame, the counter does not fit beside the zoom buttons. */
const INLINE_COUNTER_FRAME_WIDTH = 360;

export interface CameraLayoutInputs {
  /** The area between the status bar and the tab bar. */
  contentSize: Size;
  styleRowSize: Size;
  aspectRatio: AspectRatio;
  deviceOrientation: Orientation;
  hasWatermark: boolean;
}

/** In points from the top left of `contentSize`, in every language. */
export interface CameraLayout {
  frame: Rect;
  topBar: Rect;
  statusRow: Rect;
  /** An end of `statusRow`, or under `topBar`. */
  counterPosition: "left" | "right" | "top";
  /** Smaller than `styleRowSize` where that would cover the watermark. */
  styleRow: Rect;
  shutterRow: Rect;
}

function getBottom({ y, height }: Rect): number {
  return y + height;
}

function fitFormat(aspectRatio: AspectRatio, bounds: Size): Size {
  const size = { width: ASPECT_RATIO_VALUES[aspectRatio], height: 1 };
  const { width, height } = fitSize(size, bounds);
  return { width: Math.round(width), height: Math.round(height) };
}

function overlapsVertically(first: Rect, second: Rect): boolean {
  return first.y < getBottom(second) && second.y < getBottom(first);
}

/** Returns a row across `frame` at `y`, shortened on the side of `watermark`. */
function getBar(frame: Rect, y: number, watermark: Rect | null): Rect {
  const bar = {
    x: frame.x + BAR_MARGIN.x,
    y,
    width: frame.width - 2 * BAR_MARGIN.x,
    height: MINIMUM_TOUCH_SIZE,
  };
  if (watermark === null || !overlapsVertically(bar, watermark)) return bar;
  const overlap = watermark.width - BAR_MARGIN.x;
  const x = watermark.x === frame.x ? bar.x + overlap : bar.x;
  return { ...bar, x, width: bar.width - overlap };
}

/** Moves `row` into `frame` if the frame reaches its buttons, and above `watermark`. */
function getShutterRow(row: Rect, frame: Rect, watermark: Rect | null): Rect {
  const buttonInset = (SHUTTER_SIZE - LATEST_PHOTO_SIZE) / 2;
  if (getBottom(frame) <= row.y + buttonInset) return row;
  const bottom = Math.min(
    getBottom(row),
    getBottom(frame) - SHUTTER_MARGIN.insideFrame,
    watermark === null ? Infinity : watermark.y + buttonInset,
  );
  return { ...frame, y: bottom - SHUTTER_SIZE, height: SHUTTER_SIZE };
}

/** Scales `row` about the middle of its bottom edge until it clears `watermark`. */
function getStyleRow(row: Rect, frame: Rect, watermark: Rect | null): Rect {
  const margin =
    watermark !== null && overlapsVertically(row, watermark)
      ? watermark.width
      : BAR_MARGIN.x;
  const size = fitSize(row, { ...row, width: frame.width - 2 * margin });
  return {
    ...size,
    x: row.x + (row.width - size.width) / 2,
    y: getBottom(row) - size.height,
  };
}

function getCounterPosition(
  frame: Rect,
  deviceOrientation: Orientation,
): CameraLayout["counterPosition"] {
  if (frame.width < INLINE_COUNTER_FRAME_WIDTH) return "top";
  // In the orientation "right", the watermark is at the bottom left.
  return deviceOrientation === "right" ? "right" : "left";
}

/** The controls lie below a 3:4 frame where they fit, and never cover the watermark. */
export function getCameraLayout(inputs: CameraLayoutInputs): CameraLayout {
  const { contentSize, deviceOrientation, styleRowSize } = inputs;
  const centerRow = (size: Size, y: number): Rect => ({
    ...size,
    x: (contentSize.width - size.width) / 2,
    y,
  });
  const sensorSize = fitFormat(SENSOR_ASPECT_RATIO, contentSize);
  const frameSize = fitFormat(inputs.aspectRatio, {
    ...contentSize,
    width: sensorSize.width,
  });
  const frameTop = Math.floor((sensorSize.height - frameSize.height) / 2);
  const frame = centerRow(frameSize, Math.max(0, frameTop));

  function getWatermark(orientation: Orientation): Rect | null {
    if (!inputs.hasWatermark) return null;
    const corner = getWatermarkCorner(frameSize, orientation);
    return { ...corner, x: frame.x + corner.x, y: frame.y + corner.y };
  }

  const rowsHeight = styleRowSize.height + SHUTTER_SIZE;
  const freeHeight = contentSize.height - sensorSize.height - rowsHeight;
  const gap = Math.min(
    ROW_GAP.maximum,
    Math.max(ROW_GAP.minimum, Math.round(freeHeight * ROW_GAP_SHARE)),
  );
  const shutterBottom = Math.min(
    sensorSize.height + rowsHeight + 2 * gap,
    contentSize.height - SHUTTER_MARGIN.aboveTabBar,
  );
  // These two rows are symmetric, so they need not move when the phone turns.
  const shutterRow = getShutterRow(
    centerRow(
      { width: sensorSize.width, height: SHUTTER_SIZE },
      shutterBottom - SHUTTER_SIZE,
    ),
    frame,
    getWatermark("up"),
  );
  const styleGap = getBottom(frame) > shutterRow.y ? ROW_GAP.minimum : gap;
  const styleRow = getStyleRow(
    centerRow(styleRowSize, shutterRow.y - styleGap - styleRowSize.height),
    frame,
    getWatermark("up"),
  );

  const statusBottom = Math.min(sensorSize.height, styleRow.y) - BAR_MARGIN.y;
  return {
    frame,
    topBar: getBar(frame, BAR_MARGIN.y, getWatermark(deviceOrientation)),
    statusRow: getBar(frame, statusBottom - MINIMUM_TOUCH_SIZE, null),
    counterPosition: getCounterPosition(frame, deviceOrientation),
    styleRow,
    shutterRow,
  };
}
