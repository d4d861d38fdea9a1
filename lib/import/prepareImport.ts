import type { ImageConverter } from "../imaging/imageConverter";
import type { Size } from "../imaging/size";
import type { FileStore, FileUri } from "../storage/fileStore";
import {
  findImportFormat,
  readHeaderSize,
  type ImportFormat,
} from "./importFormats";

export const MAXIMUM_IMPORT_MEGAPIXELS = 70;
export const MAXIMUM_IMPORT_MEGABYTES = 100;

export type ImportErrorReason =
  | "empty"
  | "notAnImage"
  | "truncated"
  | "tooManyPixels"
  | "fileTooLarge"
  | "unsupportedFormat";

export class ImportError extends Error {
  readonly reason: ImportErrorReason;

  constructor(
    reason: ImportErrorReason,
    message: string = reason,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = "ImportError";
    this.reason = reason;
  }
}

export interface ImportServices {
  fileStore: FileStore;
  imageConverter: ImageConverter;
}

/**
 * Takes ownership of the temporary file `pickedUri` and resolves to a temporary
 * file that Skia decodes: either that file or a converted copy that replaces it.
 * Rejects with an `ImportError` if the content is unusable. No file remains
 * after a rejection.
 */
export async function prepareImport(
  pickedUri: FileUri,
  services: ImportServices,
): Promise<FileUri> {
  let preparedUri: FileUri | undefined;
  try {
    const format = validateImage(
      await readPickedFile(pickedUri, services.fileStore),
    );
    preparedUri = format.needsConversion
      ? await convertToJpeg(pickedUri, format, services)
      : pickedUri;
    return preparedUri;
  } finally {
    if (preparedUri !== pickedUri)
      await services.fileStore.deleteFile(pickedUri);
  }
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

function validateImage(bytes: Uint8Array): ImportFormat {
  const format = findImportFormat(bytes);
  if (format !== undefined && !format.isComplete(bytes)) {
    throw new ImportError(
      "truncated",
      `${format.name} data ends prematurely after ${bytes.length} bytes`,
    );
  }
  const size = requireHeaderSize(bytes);
  if (format === undefined) {
    throw new ImportError(
      "unsupportedFormat",
      "The image's signature matches no import format",
    );
  }
  validatePixelCount(size);
  return format;
}

function requireHeaderSize(bytes: Uint8Array): Size {
  try {
    return readHeaderSize(bytes);
  } catch (cause) {
    throw new ImportError(
      "notAnImage",
      `No image header in ${bytes.length} bytes`,
      { cause },
    );
  }
}

function validatePixelCount({ width, height }: Size): void {
  if (width * height > MAXIMUM_IMPORT_MEGAPIXELS * 1e6) {
    throw new ImportError(
      "tooManyPixels",
      `Size ${width}×${height} exceeds ${MAXIMUM_IMPORT_MEGAPIXELS} MP`,
    );
  }
}

async function convertToJpeg(
  uri: FileUri,
  format: ImportFormat,
  services: ImportServices,
): Promise<FileUri> {
  const converted = await services.imageConverter
    .convertImage(uri, { size: null, quality: 1 })
    .catch((cause: unknown) => {
      throw new ImportError(
        "unsupportedFormat",
        `convertImage failed for a ${format.name} file`,
        { cause },
      );
    });
  try {
    // The header of a DNG can describe only its thumbnail.
    validatePixelCount(converted);
  } catch (error) {
    await services.fileStore.deleteFile(converted.uri);
    throw error;
  }
  return converted.uri;
}
