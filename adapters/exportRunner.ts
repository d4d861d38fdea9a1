import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import type {
  EncodedImage,
  ExportRequest,
  ExportResult,
  ExportRunner,
  SourceRequest,
} from "../lib/rendering/exportRunner";
import {
  createExportContext,
  renderConversion,
  renderExport,
  type ExportContext,
} from "../lib/rendering/renderExport";
import { decodeImage } from "./decodeImage";

declare global {
  /** A global of the export runtime, since a worklet cannot assign a captured variable. */
  var exportContext: ExportContext | undefined;
}

function getContext(): ExportContext {
  "worklet";
  // A GPU surface works only on the thread that created it, and the `initializer`
  // option of `createWorkletRuntime` runs on the JS thread.
  globalThis.exportContext ??= createExportContext(decodeImage);
  return globalThis.exportContext;
}

function renderExportOnThread(request: ExportRequest): ExportResult {
  "worklet";
  return renderExport(getContext(), request);
}

function renderConversionOnThread(request: SourceRequest): EncodedImage {
  "worklet";
  return renderConversion(getContext(), request);
}

/** Runs requests in order on one thread, which the first request starts. */
export function createExportRunner(): ExportRunner {
  let runtime: WorkletRuntime | undefined;
  const getRuntime = (): WorkletRuntime =>
    (runtime ??= createWorkletRuntime({ name: "export" }));
  return {
    runExport: async (request) =>
      runOnRuntimeAsync(getRuntime(), renderExportOnThread, request),
    runConversion: async (request) =>
      runOnRuntimeAsync(getRuntime(), renderConversionOnThread, request),
  };
}
