import type { FileUri } from "../storage/fileStore";
import type { Size } from "./size";

export interface ImageFile extends Size {
  uri: FileUri;
}

/** Decodes with the system's codecs, which include HEIC on a phone. */
export interface ImageConverter {
  /**
   * Writes an upright JPEG copy of `uri` without EXIF data to a temporary file that
   * the caller owns. A null `size` keeps the source's size.
   */
  convertImage(
    uri: FileUri,
    options: { size: Size | null; quality: number },
  ): Promise<ImageFile>;
}
