import { fromByteArray } from "base64-js";
import type { i18n } from "i18next";

import { logger } from "../logger";
import { getPhotoBaseName } from "../photos/namedCopy";
import type { Photo } from "../photos/photo";
import { renderCard, type CardServices } from "../rendering/cardRenderer";
import type { DocumentPath } from "../storage/fileStore";
import { getPhotoTitle } from "./getPhotoTitle";

/** A before and after card. It exists only in memory. */
export interface Card {
  bytes: Uint8Array;
  dataUri: string;
  fileName: string;
}

/** Resolves to null if rendering fails. */
export async function createCard(
  photo: Photo,
  beforePath: DocumentPath,
  localization: i18n,
  services: CardServices,
): Promise<Card | null> {
  const { t, language } = localization;
  try {
    const bytes = await renderCard(
      {
        beforePath,
        aspectRatio: photo.aspectRatio,
        afterPath: photo.styledPath,
        afterSize: photo,
        beforeLabel: t("comparison.before"),
        afterLabel: t("comparison.after"),
        caption: getPhotoTitle(t, photo),
        language,
        direction: localization.dir(language),
      },
      services,
    );
    return {
      bytes,
      dataUri: `data:image/jpeg;base64,${fromByteArray(bytes)}`,
      fileName: `${getPhotoBaseName(photo)}-before-after.jpg`,
    };
  } catch (error) {
    logger.error("Failed to render a card", { photoId: photo.id, error });
    return null;
  }
}
