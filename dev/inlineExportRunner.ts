import { Skia } from "@shopify/react-native-skia";

import type { ExportRunner } from "../lib/rendering/exportRunner";
import type { DecodeImage } from "../lib/rendering/exportSource";
import {
  createExportContext,
  renderConversion,
  renderExport,
  type ExportContext,
} from "../lib/rendering/renderExport";
import { renderStill, type StillRunner } from "../lib/rendering/renderStill";
import {
  compileStyleEffects,
  type StyleEffects,
} from "../lib/rendering/styleEffects";

/** Unlike native Skia, CanvasKit decodes immediately. */
const decodeImage: DecodeImage = (data) =>
  Skia.Image.MakeImageFromEncoded(data);

/** Exports on the calling thread, for a browser, Jest and scripts. */
export function createInlineExportRunner(): ExportRunner {
  let context: ExportContext | undefined;
  const getContext = (): ExportContext =>
    (context ??= createExportContext(decodeImage));
  return {
    runExport: async (request) => renderExport(getContext(), request),
    runConversion: async (request) => renderConversion(getContext(), request),
  };
}

export function createInlineStillRunner(): StillRunner {
  let effects: StyleEffects | undefined;
  return {
    async runStill(request) {
      effects ??= compileStyleEffects();
      return renderStill(decodeImage, effects, request);
    },
  };
}
