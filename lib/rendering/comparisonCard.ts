import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from "@shopify/react-native-skia";

import type { Rect } from "../imaging/aspectRatio";
import { runWithDisposal } from "../imaging/disposal";
import { fitSize, getBounds, type Size } from "../imaging/size";
import { createCpuSurface, getSkiaSize } from "../imaging/skiaFactories";
import { FIXED_COLORS } from "../theme";
import {
  CARD_SIZE,
  centerSize,
  FOOTER_RECT,
  type CardLayout,
} from "./cardLayout";
import { drawAppSymbol } from "./watermark";

/** The background is blurred at this size and then enlarged. */
const BACKGROUND_RECT: Rect = { x: 0, y: 0, width: 108, height: 135 };
const BACKGROUND_SIGMA = 10;
const PANEL_RADIUS = 32;
const LABEL_HEIGHT = 64;
const LABEL_INSET = 28;
const LABEL_PADDING = 26;
const SYMBOL_SIDE = 54;
const SYMBOL_GAP = 18;
const FOOTER_PADDING = 8;
const FOOTER_GAP = 40;

export type CardText = "beforeLabel" | "afterLabel" | "caption" | "appName";

interface CardContent {
  layout: CardLayout;
  /** Upright and in sRGB. The two share their center and their long edge. */
  before: SkImage;
  after: SkImage;
  texts: Record<CardText, SkImage>;
  /** Mirrors the footer only, since photos keep their order in every language. */
  direction: "ltr" | "rtl";
}

/** Fills `rect` with a centered crop of `image`. Native Skia rejects an undefined `paint`. */
function drawCover(
  canvas: SkCanvas,
  image: SkImage,
  rect: Rect,
  paint: SkPaint | null = null,
): void {
  const bounds = getBounds(getSkiaSize(image));
  canvas.drawImageRectOptions(
    image,
    centerSize(fitSize(rect, bounds), bounds),
    rect,
    FilterMode.Linear,
    MipmapMode.None,
    paint,
  );
}

function drawBackground(canvas: SkCanvas, image: SkImage): void {
  runWithDisposal((deferDisposal) => {
    const paint = deferDisposal(Skia.Paint());
    paint.setImageFilter(
      deferDisposal(
        Skia.ImageFilter.MakeBlur(
          BACKGROUND_SIGMA,
          BACKGROUND_SIGMA,
          TileMode.Clamp,
        ),
      ),
    );
    const surface = deferDisposal(createCpuSurface(BACKGROUND_RECT));
    drawCover(surface.getCanvas(), image, BACKGROUND_RECT, paint);
    drawCover(
      canvas,
      deferDisposal(surface.makeImageSnapshot()),
      getBounds(CARD_SIZE),
    );
    canvas.drawColor(Skia.Color(FIXED_COLORS.controlOverPhoto));
  });
}

/** Draws `image` at `imageSize` in the center of a dark, rounded `rect`. */
function drawPanel(
  canvas: SkCanvas,
  rect: Rect,
  radius: number,
  image: SkImage,
  imageSize: Size,
): void {
  canvas.save();
  canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Intersect, true);
  canvas.drawColor(Skia.Color(FIXED_COLORS.controlOverPhoto));
  drawCover(canvas, image, centerSize(imageSize, rect));
  canvas.restore();
}

/** Returns the size of `text`, scaled down if it exceeds `maximumWidth`. */
function getTextSize(text: SkImage, maximumWidth: number): Size {
  const size = getSkiaSize(text);
  return fitSize(size, { ...size, width: maximumWidth });
}

function drawLabel(canvas: SkCanvas, label: SkImage, panel: Rect): void {
  const textSize = getTextSize(
    label,
    panel.width - 2 * (LABEL_INSET + LABEL_PADDING),
  );
  const rect = {
    x: panel.x + LABEL_INSET,
    y: panel.y + LABEL_INSET,
    width: textSize.width + 2 * LABEL_PADDING,
    height: LABEL_HEIGHT,
  };
  drawPanel(canvas, rect, LABEL_HEIGHT / 2, label, textSize);
}

function drawFooter(canvas: SkCanvas, { texts, direction }: CardContent): void {
  /** `offset` is measured from the start of the line in `direction`. */
  function getItemRect(size: Size, offset: number): Rect {
    const left =
      direction === "ltr" ? offset : FOOTER_RECT.width - offset - size.width;
    return { ...centerSize(size, FOOTER_RECT), x: FOOTER_RECT.x + left };
  }

  const nameSize = getSkiaSize(texts.appName);
  const nameOffset = FOOTER_RECT.width - FOOTER_PADDING - nameSize.width;
  const symbolOffset = nameOffset - SYMBOL_GAP - SYMBOL_SIDE;
  const captionSize = getTextSize(texts.caption, symbolOffset - FOOTER_GAP);
  drawCover(canvas, texts.caption, getItemRect(captionSize, FOOTER_PADDING));
  drawCover(canvas, texts.appName, getItemRect(nameSize, nameOffset));
  drawAppSymbol(
    canvas,
    getItemRect({ width: SYMBOL_SIDE, height: SYMBOL_SIDE }, symbolOffset),
    1,
  );
}

/** Fills the rectangle from (0, 0) to `CARD_SIZE`. */
export function drawComparisonCard(
  canvas: SkCanvas,
  content: CardContent,
): void {
  const { before, after, texts } = content;
  const { beforePanel, afterPanel, imageSize } = content.layout;
  drawBackground(canvas, after);
  drawPanel(canvas, beforePanel, PANEL_RADIUS, before, imageSize);
  drawPanel(canvas, afterPanel, PANEL_RADIUS, after, imageSize);
  drawLabel(canvas, texts.beforeLabel, beforePanel);
  drawLabel(canvas, texts.afterLabel, afterPanel);
  drawFooter(canvas, content);
}
