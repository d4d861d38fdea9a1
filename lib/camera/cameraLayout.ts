import { clampValue } from "../correction/interpolation";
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
/** The largest of the buttons beside the shutter. */
export const LATEST_PHOTO_SIZE = 48;

const BAR_MARGIN = { x: 12, y: 8 };
const SHUTTER_SIZE = { minimum: 60, maximum: 72 };
/** The five buttons of a narrower shutter row would overlap. */
const MINIMUM_SHUTTER_ROW_WIDTH = 270;
const ROW_GAP = { minimum: 14, maximum: 36 };
/** Each gap around the style row takes this share of the free height below the frame. */
const ROW_GAP_SHARE = 0.44;
/** The least distance from the bottom of the frame to the style or shutter row. */
const ROW_MARGIN = { belowFrame: 8, insideFrame: 12 };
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
  captionColumn: Rect;
  statusRow: Rect;
  /** An end of `statusRow`, or the top of `captionColumn`. */
  counterPosition: "left" | "right" | "top";
  /** Smaller than `styleRowSize` where that would cover the watermark or an edge. */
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

/** Moves `row` into `frame`, and its buttons above `watermark`, if the two overlap. */
function getShutterRow(row: Rect, frame: Rect, watermark: Rect | null): Rect {
  if (!overlapsVertically(row, frame)) return row;
  const buttonInset = (row.height - LATEST_PHOTO_SIZE) / 2;
  const bottom = Math.min(
    getBottom(row),
    getBottom(frame) - ROW_MARGIN.insideFrame,
    watermark === null ? Infinity : watermark.y + buttonInset,
  );
  const { x, width } = frame.width < MINIMUM_SHUTTER_ROW_WIDTH ? row : frame;
  return { x, y: bottom - row.height, width, height: row.height };
}

/** Moves `row` up to at least `margin` inside `frame`, if the two overlap. */
function moveIntoFrame(row: Rect, frame: Rect, margin: number): Rect {
  if (!overlapsVertically(row, frame)) return row;
  return { ...row, y: Math.min(row.y, getBottom(frame) - margin - row.height) };
}

/** Fits `row` between `frame` and `shutterRow`, or else moves it into `frame`. */
function getStyleBounds(row: Rect, frame: Rect, shutterRow: Rect): Rect {
  const top = getBottom(frame) + ROW_MARGIN.belowFrame;
  const freeHeight = shutterRow.y - ROW_MARGIN.belowFrame - top;
  if (freeHeight < MINIMUM_TOUCH_SIZE)
    return moveIntoFrame(row, frame, ROW_MARGIN.insideFrame);
  const height = Math.min(row.height, freeHeight);
  return { ...row, y: Math.max(row.y, top), height };
}

/** Scales `rowSize` into the bottom of `bounds`, until it clears `watermark`. */
function getStyleRow(
  rowSize: Size,
  bounds: Rect,
  frame: Rect,
  watermark: Rect | null,
): Rect {
  const margin =
    watermark !== null && overlapsVertically(bounds, watermark)
      ? watermark.width
      : BAR_MARGIN.x;
  const size = fitSize(rowSize, { ...bounds, width: frame.width - 2 * margin });
  return {
    ...size,
    x: bounds.x + (bounds.width - size.width) / 2,
    y: getBottom(bounds) - size.height,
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

/**
 * The controls lie below a 3:4 frame where they fit. None covers the watermark or
 * an edge of the frame.
 */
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

  const heightBelowSensor = contentSize.height - sensorSize.height;
  const shutterSize = clampValue(
    heightBelowSensor - ROW_MARGIN.belowFrame,
    SHUTTER_SIZE.minimum,
    SHUTTER_SIZE.maximum,
  );
  const rowsHeight = styleRowSize.height + shutterSize;
  const gap = clampValue(
    Math.round((heightBelowSensor - rowsHeight) * ROW_GAP_SHARE),
    ROW_GAP.minimum,
    ROW_GAP.maximum,
  );
  const shutterBottom = Math.min(
    sensorSize.height + rowsHeight + 2 * gap,
    contentSize.height,
  );
  // These two rows are symmetric, so they need not move when the phone turns.
  const bottomWatermark = getWatermark("up");
  const shutterRow = getShutterRow(
    centerRow(
      { width: sensorSize.width, height: shutterSize },
      shutterBottom - shutterSize,
    ),
    frame,
    bottomWatermark,
  );
  const styleGap = getBottom(frame) > shutterRow.y ? ROW_GAP.minimum : gap;
  const styleBounds = getStyleBounds(
    centerRow(styleRowSize, shutterRow.y - styleGap - styleRowSize.height),
    frame,
    shutterRow,
  );
  const styleRow = getStyleRow(
    styleRowSize,
    styleBounds,
    frame,
    bottomWatermark,
  );
  const statusBottom = Math.min(sensorSize.height, styleRow.y) - BAR_MARGIN.y;
  const statusRow = moveIntoFrame(
    getBar(frame, statusBottom - MINIMUM_TOUCH_SIZE, null),
    frame,
    BAR_MARGIN.y,
  );

  const watermark = getWatermark(deviceOrientation);
  const topBar = getBar(frame, BAR_MARGIN.y, watermark);
  const captionBar = overlapsVertically(topBar, frame)
    ? { ...topBar, y: getBottom(topBar) }
    : getBar(frame, frame.y + BAR_MARGIN.y, watermark);
  return {
    frame,
    topBar,
    captionColumn: { ...captionBar, height: frame.height / 2 },
    statusRow,
    counterPosition: getCounterPosition(frame, deviceOrientation),
    styleRow,
    shutterRow,
  };
}
