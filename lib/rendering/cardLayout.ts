import type { Rect } from "../imaging/aspectRatio";
import { fitSize, type Size } from "../imaging/size";

export const CARD_SIZE: Size = { width: 1080, height: 1350 };

const MARGIN = 40;
const PANEL_GAP = 28;
const FOOTER_HEIGHT = 162;
/** Fits a label on a panorama or a tall screenshot. */
const MINIMUM_PANEL_SIZE: Size = { width: 280, height: 120 };

/** Photos from 5:4 to 16:10 lose a quarter of their short edge, to fill the card. */
const CROPPED_RATIO_RANGE = { minimum: 1.25, maximum: 1.6 };
const RETAINED_FRACTION = 0.75;

const PANEL_AREA: Rect = {
  x: MARGIN,
  y: MARGIN,
  width: CARD_SIZE.width - 2 * MARGIN,
  height: CARD_SIZE.height - MARGIN - FOOTER_HEIGHT,
};

export const FOOTER_RECT: Rect = {
  ...PANEL_AREA,
  y: CARD_SIZE.height - FOOTER_HEIGHT,
  height: FOOTER_HEIGHT,
};

export interface CardLayout {
  /** The size of a centered crop of the photo, which is centered in each panel. */
  imageSize: Size;
  beforePanel: Rect;
  afterPanel: Rect;
}

export function centerSize({ width, height }: Size, bounds: Rect): Rect {
  return {
    x: bounds.x + Math.round((bounds.width - width) / 2),
    y: bounds.y + Math.round((bounds.height - height) / 2),
    width,
    height,
  };
}

function getCroppedSize({ width, height }: Size): Size {
  const ratio = Math.max(width / height, height / width);
  if (
    ratio < CROPPED_RATIO_RANGE.minimum ||
    ratio > CROPPED_RATIO_RANGE.maximum
  )
    return { width, height };
  return height > width
    ? { width: width * RETAINED_FRACTION, height }
    : { width, height: height * RETAINED_FRACTION };
}

/** Arranges the panels in a row if `photoSize` is taller than wide, and otherwise in a column. */
export function getCardLayout(photoSize: Size): CardLayout {
  const [axis, edge] =
    photoSize.height > photoSize.width
      ? (["x", "width"] as const)
      : (["y", "height"] as const);
  const { width, height } = fitSize(getCroppedSize(photoSize), {
    ...PANEL_AREA,
    [edge]: (PANEL_AREA[edge] - PANEL_GAP) / 2,
  });
  const imageSize = {
    width: Math.max(1, Math.round(width)),
    height: Math.max(1, Math.round(height)),
  };
  const panelSize = {
    width: Math.max(imageSize.width, MINIMUM_PANEL_SIZE.width),
    height: Math.max(imageSize.height, MINIMUM_PANEL_SIZE.height),
  };
  const stride = panelSize[edge] + PANEL_GAP;
  const pairSize = { ...panelSize, [edge]: stride + panelSize[edge] };
  const beforePanel = { ...centerSize(pairSize, PANEL_AREA), ...panelSize };
  return {
    imageSize,
    beforePanel,
    afterPanel: { ...beforePanel, [axis]: beforePanel[axis] + stride },
  };
}
