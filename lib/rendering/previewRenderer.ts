import { fromByteArray } from "base64-js";

import type { StyleId } from "../catalog/styles";
import type { FileStore, FileUri } from "../storage/fileStore";
import type { EncodedImage, ExportRunner } from "./exportRunner";
import { renderUnstyledCopy } from "./renderUnstyledCopy";
import type { StyleLoader } from "./styleLoader";

/** `uri` is a data URI, so a preview needs no disk space and leaves no file. */
export interface PreviewImage extends EncodedImage {
  uri: string;
}

/** Renders still previews with the export's own code, so the two cannot differ. */
export interface PreviewRenderer {
  renderUnstyledPreview(
    sourceUri: FileUri,
    longEdge: number,
  ): Promise<PreviewImage>;
  renderStyledPreview(
    unstyledPreview: PreviewImage,
    styleId: StyleId,
    hasWatermark: boolean,
  ): Promise<PreviewImage>;
}

function addDataUri(image: EncodedImage): PreviewImage {
  return {
    ...image,
    uri: `data:image/jpeg;base64,${fromByteArray(image.bytes)}`,
  };
}

export function createPreviewRenderer(
  {
    exportRunner,
    fileStore,
  }: { exportRunner: ExportRunner; fileStore: FileStore },
  styleLoader: StyleLoader,
): PreviewRenderer {
  return {
    async renderUnstyledPreview(sourceUri, longEdge) {
      const sourceBytes = await fileStore.readBytes(sourceUri);
      return addDataUri(
        await renderUnstyledCopy(exportRunner, sourceBytes, longEdge),
      );
    },
    async renderStyledPreview(unstyledPreview, styleId, hasWatermark) {
      const { styled: image } = await exportRunner.runExport({
        sourceBytes: unstyledPreview.bytes,
        settings: { aspectRatio: null },
        style: await styleLoader.loadStyle(styleId),
        maximumLongEdge: null,
        hasWatermark,
        grainSeed: 0,
        measuresSharpness: false,
      });
      return addDataUri(image);
    },
  };
}
