import {
  ENTITLEMENT_KEY,
  entitlementRecord,
} from "../lib/billing/entitlementStore";
import type { SceneId } from "../lib/catalog/scenes";
import { getFreeStyle } from "../lib/catalog/styles";
import { formatLocalDate, formatLocalDateTime } from "../lib/localTime";
import { getPhotoKey, photoRecord, type Photo } from "../lib/photos/photo";
import { USAGE_KEY, usageRecord } from "../lib/plan/usageStore";
import type { DocumentPath } from "../lib/storage/fileStore";
import type { FakeBilling } from "./billing.fake";
import { setItems } from "./browserKeyValueStore";
import { getParameter } from "./previewParameters";
import { getSampleUri } from "./samplePhotos";

const HOUR_MS = 60 * 60 * 1000;
const LAPSED_CACHE_AGE_MS = 8 * 24 * HOUR_MS;
const NEWEST_SEEDED_TIME = Date.UTC(2026, 11, 24, 18, 42);
/** Without the portraits, since the Gallery appears in the README. */
const SEEDED_SAMPLE_NAMES = [
  "travel-1",
  "food-3",
  "pet-3",
  "event-1",
  "night-1",
  "street-1",
  "food-1",
  "pet-1",
  "travel-2",
  "general-1",
  "night-2",
];

/** A seeded photo names a sample as it is, so its two sides look the same. */
function createSeededPhoto(index: number): Photo {
  const sampleName = SEEDED_SAMPLE_NAMES[index % SEEDED_SAMPLE_NAMES.length];
  const sceneId = sampleName.split("-")[0] as SceneId;
  const uri = getSampleUri(sampleName) as DocumentPath;
  const time = new Date(NEWEST_SEEDED_TIME - index * HOUR_MS);
  return {
    id: `seeded-${index}`,
    createdAt: time.toISOString(),
    capturedAt: formatLocalDateTime(time),
    source: "camera",
    sceneId,
    styleId: getFreeStyle(sceneId).id,
    burstId: sceneId === "pet" ? `seeded-burst-${index}` : null,
    styledPath: uri,
    originalPath: null,
    unstyledPreviewPath: uri,
    thumbPath: uri,
    width: 1200,
    height: 1600,
    watermarked: false,
    aspectRatio: null,
    sharpness: null,
    isInLibrary: false,
  };
}

/** Stores the plan, usage and photos that the URL parameters ask for. */
export async function seedPreviewData(billing: FakeBilling): Promise<void> {
  const records = new Map<string, string>();
  const plan = getParameter("plan") ?? "free";
  if (plan !== "free") billing.ownedProductId = "yearly";
  if (plan === "unverified")
    billing.lastVerifiedAt = new Date(Date.now() - LAPSED_CACHE_AGE_MS);
  records.set(
    ENTITLEMENT_KEY,
    entitlementRecord.serializeValue(await billing.getEntitlement()),
  );

  const [captures, imports] = [
    getParameter("captureCount"),
    getParameter("importCount"),
  ];
  if (captures !== null || imports !== null) {
    records.set(
      USAGE_KEY,
      usageRecord.serializeValue([
        {
          date: formatLocalDate(new Date()),
          captures: Number(captures),
          imports: Number(imports),
        },
      ]),
    );
  }

  for (let index = 0; index < Number(getParameter("photoCount")); index++) {
    const photo = createSeededPhoto(index);
    records.set(getPhotoKey(photo), photoRecord.serializeValue(photo));
  }
  await setItems([...records]);
}
