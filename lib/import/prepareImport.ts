import type { ImageConverter } from "../imaging/imageConverter";
import { isJpeg } from "../imaging/jpegSegments";
import { readMetadata } from "../imaging/readMetadata";
import type { Size } from "../imaging/size";
import { writeMetadata } from "../imaging/writeMetadata";
import type { ExportRunner } from "../rendering/exportRunner";
import type { FileStore, FileUri } from "../storage/fileStore";
import { isDiskSpaceLow } from "../storage/isDiskSpaceLow";
import {
  isCompleteImage,
  isCompleteJpeg,
  isSkiaFormat,
  readImageHeader,
} from "./importFormats";
import { repairImage, repairUnterminatedJpeg } from "./repairImage";

export const MAXIMUM_IMPORT_MEGAPIXELS = 70;
export const MAXIMUM_IMPORT_MEGABYTES = 100;

export type ImportErrorReason =
  | "empty"
  | "notAnImage"
  | "truncated"
  | "unreadable"
  | "tooManyPixels"
  | "fileTooLarge"
  | "unsupportedFormat"
  | "diskFull";

export class ImportError extends Error {
  readonly reason: ImportErrorReason;

  constructor(
    reason: ImportErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "ImportError";
    this.reason = reason;
  }
}

export interface ImportServices {
  exportRunner: ExportRunner;
  fileStore: FileStore;
  imageConverter: ImageConverter;
}

/**
 * Takes ownership of the temporary file `pickedUri` and resolves to a temporary
 * file that Skia decodes correctly: either that file, or a JPEG that replaces it
 * and has its `PhotoMetadata`. Rejects with an `ImportError` if the content is
 * unusable or the disk is full. No file remains after a rejection.
 */
export async function prepareImport(
  pickedUri: FileUri,
  services: ImportServices,
): Promise<FileUri> {
  const { fileStore } = services;
  let preparedUri: FileUri | undefined;
  try {
    const replacement = await createReplacement(pickedUri, services);
    preparedUri =
      replacement === null
        ? pickedUri
        : await fileStore
            .writeTemporaryFile(replacement, "import.jpg")
            .catch((cause: unknown) => {
              throw createWriteError("unreadable", fileStore, cause);
            });
    return preparedUri;
  } finally {
    if (preparedUri !== pickedUri) await fileStore.deleteFile(pickedUri);
  }
}

/** Validates the file at `uri`, and returns null if it needs no replacement. */
async function createReplacement(
  uri: FileUri,
  services: ImportServices,
): Promise<Uint8Array | null> {
  const { exportRunner, fileStore } = services;
  const bytes = await readPickedFile(uri, fileStore);
  const header = readImageHeader(bytes);
  if (header === null) {
    if (!isJpeg(bytes))
      return convertToJpeg(uri, bytes, "notAnImage", services);
    const reason = isCompleteJpeg(bytes) ? "unreadable" : "truncated";
    throw new ImportError(reason, `No valid JPEG header in ${uri}`);
  }
  validatePixelCount(header);
  if (!(await isCompleteImage(bytes, header))) {
    const repaired = await repairUnterminatedJpeg(bytes, exportRunner);
    if (repaired !== null) return repaired;
    throw new ImportError(
      "truncated",
      `${header.type} data ends prematurely after ${bytes.length} bytes`,
    );
  }
  return isSkiaFormat(header)
    ? repairImage(bytes, exportRunner)
    : convertToJpeg(uri, bytes, "unsupportedFormat", services);
}

async function readPickedFile(
  uri: FileUri,
  fileStore: FileStore,
): Promise<Uint8Array> {
  const byteCount = fileStore.getByteCount(uri) ?? 0;
  if (byteCount === 0) {
    throw new ImportError("empty", `File ${uri} is missing or has 0 bytes`);
  }
  if (byteCount > MAXIMUM_IMPORT_MEGABYTES * 1e6) {
    throw new ImportError(
      "fileTooLarge",
      `byteCount ${byteCount} exceeds ${MAXIMUM_IMPORT_MEGABYTES} MB`,
    );
  }
  return fileStore.readBytes(uri);
}

function validatePixelCount({ width, height }: Size): void {
  if (width * height > MAXIMUM_IMPORT_MEGAPIXELS * 1e6) {
    throw new ImportError(
      "tooManyPixels",
      `Size ${width}×${height} exceeds ${MAXIMUM_IMPORT_MEGAPIXELS} MP`,
    );
  }
}

/** A failed write has no error code, so low free space overrides `reason`. */
function createWriteError(
  reason: ImportErrorReason,
  fileStore: FileStore,
  cause: unknown,
): ImportError {
  return new ImportError(
    isDiskSpaceLow(fileStore) ? "diskFull" : reason,
    "Failed to write a JPEG copy of the picked file",
    { cause },
  );
}

/** Decodes with the system's codecs and restores the metadata of `bytes`. */
async function convertToJpeg(
  uri: FileUri,
  bytes: Uint8Array,
  failureReason: ImportErrorReason,
  { fileStore, imageConverter }: ImportServices,
): Promise<Uint8Array> {
  const converted = await imageConverter
    .convertImage(uri)
    .catch((cause: unknown) => {
      throw createWriteError(failureReason, fileStore, cause);
    });
  try {
    // The header of a RAW file can describe only its thumbnail.
    validatePixelCount(converted);
    const { metadata } = await readMetadata(bytes);
    return writeMetadata(await fileStore.readBytes(converted.uri), metadata);
  } finally {
    await fileStore.deleteFile(converted.uri);
  }
}
