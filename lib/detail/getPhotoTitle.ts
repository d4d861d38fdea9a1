import type { TFunction } from "i18next";

import type { Photo } from "../photos/photo";

export function getPhotoTitle(
  t: TFunction,
  { sceneId, styleId }: Photo,
): string {
  return `${t(`scenes.${sceneId}`)} · ${t(`styles.${styleId}`)}`;
}
