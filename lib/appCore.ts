import { createStore, type StoreApi } from "zustand/vanilla";

import {
  createEventTracker,
  type EventTracker,
} from "./analytics/eventTracker";
import {
  loadEntitlementStore,
  type EntitlementStore,
} from "./billing/entitlementStore";
import { createOfferStore, type OfferStore } from "./billing/offerStore";
import {
  createPurchaseStore,
  type PurchaseStore,
} from "./billing/purchaseStore";
import {
  createSceneSelector,
  type SceneSelector,
} from "./camera/sceneSelector";
import { createShotStore, type ShotStore } from "./camera/shotStore";
import {
  createShutterController,
  type ShutterController,
} from "./camera/shutterController";
import { DEFAULT_SCENE_ID } from "./catalog/scenes";
import { startClock, type Clock } from "./clock";
import {
  createSceneClassifier,
  type SceneClassifier,
} from "./detection/sceneClassifier";
import {
  createImportSession,
  type ImportSession,
} from "./import/importSession";
import { logger } from "./logger";
import { createNoticeStore, type NoticeStore } from "./notices";
import {
  createPaywallSession,
  type PaywallSession,
} from "./paywall/paywallSession";
import {
  createGallerySelection,
  type GallerySelection,
} from "./photos/gallerySelection";
import { createLibrarySaver, type LibrarySaver } from "./photos/librarySaver";
import type { Photo } from "./photos/photo";
import { createPhotoSharer, type PhotoSharer } from "./photos/photoSharer";
import { createPhotoStore, type PhotoStore } from "./photos/photoStore";
import { createPlanStore, type PlanStore } from "./plan/planStore";
import { loadUsageStore } from "./plan/usageStore";
import { createStyleLoader, type StyleLoader } from "./rendering/styleLoader";
import { createCaptureSaver, type CaptureSaver } from "./save/captureSaver";
import { startExportQueue, type ExportQueue } from "./save/exportQueue";
import { createPhotoSceneDetector } from "./save/photoSceneDetector";
import type { Services } from "./services";
import {
  loadSettingsStore,
  type SettingsStore,
} from "./settings/settingsStore";
import { coalesceKeyListings } from "./storage/keyValueStore";

/** The app's state and logic, without its screens. */
export interface AppCore {
  services: Services;
  captureSaver: CaptureSaver;
  clock: Clock;
  entitlementStore: EntitlementStore;
  eventTracker: EventTracker;
  exportQueue: ExportQueue;
  gallerySelection: GallerySelection;
  importSession: ImportSession;
  librarySaver: LibrarySaver;
  noticeStore: NoticeStore;
  offerStore: OfferStore;
  paywallSession: PaywallSession;
  photoSharer: PhotoSharer;
  photoStore: PhotoStore;
  planStore: PlanStore;
  purchaseStore: PurchaseStore;
  sceneClassifier: SceneClassifier;
  sceneSelector: SceneSelector;
  settingsStore: SettingsStore;
  shotStore: ShotStore;
  shutterController: ShutterController;
  styleLoader: StyleLoader;
  /** The `PhotoGroup` that Photo Detail showed last, which the Gallery scrolls to. */
  viewedGroupId: StoreApi<string | null>;
}

/** Waits for three small records only: not for the model, the store or the gallery. */
export async function loadAppCore(services: Services): Promise<AppCore> {
  const { fileStore } = services;
  const keyValueStore = coalesceKeyListings(services.keyValueStore);
  const styleLoader = createStyleLoader(services.assetReader);
  // The first frame needs these, so they load while the screens mount.
  styleLoader
    .loadSceneStyles(DEFAULT_SCENE_ID)
    .catch((error: unknown) =>
      logger.error("Failed to preload the default styles", { error }),
    );
  const noticeStore = createNoticeStore();
  // In sequence: AsyncStorage merges concurrent reads, which then fail together.
  const settingsStore = await loadSettingsStore(keyValueStore, noticeStore);
  const usageStore = await loadUsageStore(keyValueStore);
  const entitlementStore = await loadEntitlementStore(
    keyValueStore,
    services.billing,
  );
  const clock = startClock();
  const planStore = createPlanStore({
    clock,
    entitlementStore,
    settingsStore,
    usageStore,
  });
  const eventTracker = createEventTracker(services.analytics, settingsStore);
  const offerStore = createOfferStore(services.billing, entitlementStore);
  const purchaseStore = createPurchaseStore({
    entitlementStore,
    eventTracker,
    noticeStore,
    offerStore,
  });
  const photoStore = createPhotoStore({ fileStore, keyValueStore });
  const photoSharer = createPhotoSharer({
    ...services,
    eventTracker,
    noticeStore,
  });
  const librarySaver = createLibrarySaver({
    ...services,
    noticeStore,
    photoStore,
    settingsStore,
  });
  const sceneClassifier = createSceneClassifier(services.modelRuntime);
  const detectPhotoScene = createPhotoSceneDetector(services, sceneClassifier);

  function handlePhotoSaved(photo: Photo): void {
    noticeStore.showNotice("saved");
    eventTracker.trackEvent(
      photo.source === "camera" ? "capture_saved" : "import_saved",
      photo.styleId,
    );
  }

  const exportQueue = startExportQueue({
    ...services,
    detectPhotoScene,
    keyValueStore,
    librarySaver,
    photoStore,
    planStore,
    styleLoader,
    usageStore,
    onPhotoSaved: handlePhotoSaved,
  });
  const captureSaver = createCaptureSaver({
    detectPhotoScene,
    exportQueue,
    fileStore,
    planStore,
  });
  const sceneSelector = createSceneSelector(sceneClassifier);
  const importSession = createImportSession({
    ...services,
    captureSaver,
    exportQueue,
    noticeStore,
    photoStore,
    sceneClassifier,
    getSceneStyle: sceneSelector.getSceneStyle,
  });
  const shotStore = createShotStore();
  const shutterController = createShutterController({
    captureSaver,
    exportQueue,
    fileStore,
    noticeStore,
    planStore,
    sceneSelector,
    settingsStore,
    shotStore,
  });
  const paywallSession = createPaywallSession({
    captureSaver,
    eventTracker,
    noticeStore,
    offerStore,
    planStore,
    purchaseStore,
    sceneSelector,
  });

  return {
    services,
    captureSaver,
    clock,
    entitlementStore,
    eventTracker,
    exportQueue,
    gallerySelection: createGallerySelection({
      librarySaver,
      noticeStore,
      photoSharer,
      photoStore,
    }),
    importSession,
    librarySaver,
    noticeStore,
    offerStore,
    paywallSession,
    photoSharer,
    photoStore,
    planStore,
    purchaseStore,
    sceneClassifier,
    sceneSelector,
    settingsStore,
    shotStore,
    shutterController,
    styleLoader,
    viewedGroupId: createStore<string | null>(() => null),
  };
}
