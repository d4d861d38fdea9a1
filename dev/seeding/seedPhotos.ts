import { formatLocalDate, formatLocalDateTime } from "../../lib/localTime";
import { getPhotoKey, photoRecord, type Photo } from "../../lib/photos/photo";
import { createBrowserKeyValueStore, setItems } from "../browserKeyValueStore";
import { getParameter } from "../previewParameters";
import {
  createPhotoTimeline,
  type PhotoTemplate,
  type TimelineEntry,
} from "./photoTimeline";
import {
  loadTemplateRenderer,
  type RenderingServices,
} from "./templateRenderer";

const ID_PREFIX = "seeded-";
/** Holds the URL parameters and the date of the stored photos. */
const SIGNATURE_KEY = `preview/${ID_PREFIX}signature`;

/**
 * The app deletes a photo's files by its `id`, so deleting a seeded photo leaves
 * its template's files to the others.
 */
async function createPhotoItems(
  timeline: TimelineEntry[],
  services: RenderingServices,
): Promise<[string, string][]> {
  const { renderTemplate } = await loadTemplateRenderer(services);
  const photosByTemplate = new Map<PhotoTemplate, Photo>();
  for (const template of new Set(timeline.map((entry) => entry.template)))
    photosByTemplate.set(template, await renderTemplate(template));

  return timeline.map(({ template, time, isBurstFrame }, index) => {
    const photo: Photo = {
      ...photosByTemplate.get(template)!,
      id: `${ID_PREFIX}${index}`,
      createdAt: time.toISOString(),
      capturedAt: formatLocalDateTime(time),
      burstId: isBurstFrame ? `${ID_PREFIX}burst` : null,
    };
    return [getPhotoKey(photo), photoRecord.serializeValue(photo)];
  });
}

/** Replaces the seeded photos, unless the same `photoCount` was seeded today. */
export async function seedPhotos(
  photoCount: number,
  services: RenderingServices,
): Promise<void> {
  const keyValueStore = createBrowserKeyValueStore(false);
  const now = new Date();
  const signature = JSON.stringify({
    photoCount,
    photoLongEdge: getParameter("photoLongEdge"),
    date: formatLocalDate(now),
  });
  const [[, storedSignature]] = await keyValueStore.multiGet([SIGNATURE_KEY]);
  if (signature === storedSignature) return;

  const keys = await keyValueStore.getAllKeys();
  await keyValueStore.multiRemove(
    keys.filter((key) => key.includes(`/${ID_PREFIX}`)),
  );
  const items = await createPhotoItems(
    createPhotoTimeline(photoCount, now),
    services,
  );
  await setItems([...items, [SIGNATURE_KEY, signature]]);
}
