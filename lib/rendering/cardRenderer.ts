import { ImageFormat, Skia, type SkImage } from "@shopify/react-native-skia";

import type { AspectRatio } from "../imaging/aspectRatio";
import { runWithDisposal, type DeferDisposal } from "../imaging/disposal";
import type { Size } from "../imaging/size";
import { createCpuSurface, requireResult } from "../imaging/skiaFactories";
import type { TextFormat, TextRenderer } from "../imaging/textRenderer";
import type { DocumentPath, FileStore } from "../storage/fileStore";
import { CARD_SIZE, getCardLayout } from "./cardLayout";
import { drawComparisonCard, type CardText } from "./comparisonCard";
import { convertToSrgbJpeg } from "./convertToSrgbJpeg";
import type { EncodedImage, ExportRunner } from "./exportRunner";
import { JPEG_QUALITY } from "./renderExport";

const APP_NAME = "Scenetone";
const LABEL_FONT_SIZE = 32;
const FOOTER_FONT_SIZE = 42;

export interface CardRequest extends Omit<TextFormat, "fontSize"> {
  beforePath: DocumentPath;
  /** The crop that makes `beforePath` line up with `afterPath`. */
  aspectRatio: AspectRatio | null;
  afterPath: DocumentPath;
  afterSize: Size;
  beforeLabel: string;
  afterLabel: string;
  caption: string;
}

export interface CardServices {
  exportRunner: ExportRunner;
  fileStore: FileStore;
  textRenderer: TextRenderer;
}

async function renderTexts(
  { beforeLabel, afterLabel, caption, language, direction }: CardRequest,
  textRenderer: TextRenderer,
): Promise<Record<CardText, SkImage>> {
  const labelFormat = { fontSize: LABEL_FONT_SIZE, language, direction };
  const footerFormat = { ...labelFormat, fontSize: FOOTER_FONT_SIZE };
  return {
    beforeLabel: await textRenderer.renderText(beforeLabel, labelFormat),
    afterLabel: await textRenderer.renderText(afterLabel, labelFormat),
    caption: await textRenderer.renderText(caption, footerFormat),
    appName: await textRenderer.renderText(APP_NAME, footerFormat),
  };
}

function decodeCopy(copy: EncodedImage, deferDisposal: DeferDisposal): SkImage {
  const data = deferDisposal(Skia.Data.fromBytes(copy.bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  return deferDisposal(requireResult(image, "MakeImageFromEncoded", copy));
}

/**
 * Resolves to an sRGB JPEG of `CARD_SIZE`. `exportRunner` decodes the full-size
 * files, so the calling thread handles no image that is larger than the card.
 */
export async function renderCard(
  request: CardRequest,
  { exportRunner, fileStore, textRenderer }: CardServices,
): Promise<Uint8Array> {
  const layout = getCardLayout(request.afterSize);

  async function renderCopy(
    path: DocumentPath,
    aspectRatio: AspectRatio | null,
  ): Promise<EncodedImage> {
    return convertToSrgbJpeg(
      exportRunner,
      await fileStore.readBytes(fileStore.resolveUri(path)),
      Math.max(layout.imageSize.width, layout.imageSize.height),
      { aspectRatio },
    );
  }

  const before = await renderCopy(request.beforePath, request.aspectRatio);
  const after = await renderCopy(request.afterPath, null);
  const texts = await renderTexts(request, textRenderer);
  return runWithDisposal((deferDisposal) => {
    Object.values(texts).forEach(deferDisposal);
    const surface = deferDisposal(createCpuSurface(CARD_SIZE));
    drawComparisonCard(surface.getCanvas(), {
      layout,
      before: decodeCopy(before, deferDisposal),
      after: decodeCopy(after, deferDisposal),
      texts,
      direction: request.direction,
    });
    const bytes = deferDisposal(surface.makeImageSnapshot()).encodeToBytes(
      ImageFormat.JPEG,
      JPEG_QUALITY,
    );
    return requireResult(bytes, "encodeToBytes", CARD_SIZE);
  });
}
