import { Skia, type SkData, type SkImage } from "@shopify/react-native-skia";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import type {
  EncodedImage,
  ExportRequest,
  ExportRunner,
} from "../lib/rendering/exportRunner";
import {
  createExportContext,
  renderExport,
  type ExportContext,
} from "../lib/rendering/renderExport";

declare global {
  /** A global of the export runtime, since a worklet cannot assign a captured variable. */
  var exportContext: ExportContext | undefined;
}

/** Native Skia defers decoding until the pixels are copied or drawn. */
function decodeImage(data: SkData): SkImage | null {
  "worklet";
  const lazyImage = Skia.Image.MakeImageFromEncoded(data);
  if (lazyImage === null) return null;
  try {
    return lazyImage.makeNonTextureImage();
  } finally {
    lazyImage.dispose();
  }
}

function renderOnExportThread(request: ExportRequest): EncodedImage {
  "worklet";
  // A GPU surface works only on the thread that created it, and the `initializer`
  // option of `createWorkletRuntime` runs on the JS thread.
  globalThis.exportContext ??= createExportContext(decodeImage);
  return renderExport(globalThis.exportContext, request);
}

/** Runs requests in order on one thread, which the first request starts. */
export function createExportRunner(): ExportRunner {
  let runtime: WorkletRuntime | undefined;
  return {
    async runExport(request) {
      runtime ??= createWorkletRuntime({ name: "export" });
      return runOnRuntimeAsync(runtime, renderOnExportThread, request);
    },
  };
}
