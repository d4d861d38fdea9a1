import { discardFiles } from "../storage/discardFiles";
import type { FileStore, FileUri } from "../storage/fileStore";

const CAPTURE_TIMEOUT_MS = 10_000;

/**
 * Rejects if `capture` does not settle in time, as can happen when its session
 * stops, so that the shutter stays usable. A file that arrives late is deleted.
 */
export function captureWithTimeout(
  capture: Promise<FileUri>,
  fileStore: FileStore,
): Promise<FileUri> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(
        new Error(
          `capturePhoto did not settle within ${CAPTURE_TIMEOUT_MS} ms`,
        ),
      );
      capture.then((uri) => discardFiles(fileStore, [uri]), reject);
    }, CAPTURE_TIMEOUT_MS);
    void capture.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
