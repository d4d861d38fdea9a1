import type { FileUri } from "../storage/fileStore";
import type { Size } from "./size";

interface ImageFile extends Size {
  uri: FileUri;
}

/** Decodes with the system's codecs, which include HEIC on a phone. */
export interface ImageConverter {
  /**
   * Writes an upright JPEG copy of `uri`, at quality 100 and without EXIF data, to
   * a temporary file that the caller owns.
   */
  convertImage(uri: FileUri): Promise<ImageFile>;
}
