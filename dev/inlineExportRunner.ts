import { Skia } from "@shopify/react-native-skia";

import type { ExportRunner } from "../lib/rendering/exportRunner";
import {
  createExportContext,
  renderExport,
  type ExportContext,
} from "../lib/rendering/renderExport";

/** Exports on the calling thread, for a browser, Jest and scripts. */
export function createInlineExportRunner(): ExportRunner {
  let context: ExportContext | undefined;
  return {
    async runExport(request) {
      // Unlike native Skia, CanvasKit decodes immediately.
      context ??= createExportContext((data) =>
        Skia.Image.MakeImageFromEncoded(data),
      );
      return renderExport(context, request);
    },
  };
}
