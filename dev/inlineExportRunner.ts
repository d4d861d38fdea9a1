import type { ExportRunner } from "../lib/styling/exportRunner";
import {
  createExportContext,
  renderExport,
  type ExportContext,
} from "../lib/styling/renderExport";

/** Exports on the calling thread, for a browser, Jest and scripts. */
export function createInlineExportRunner(): ExportRunner {
  let context: ExportContext | undefined;
  return {
    async runExport(request) {
      context ??= createExportContext();
      return renderExport(context, request);
    },
  };
}
