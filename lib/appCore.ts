import {
  createEventTracker,
  type EventTracker,
} from "./analytics/eventTracker";
import {
  loadEntitlementStore,
  type EntitlementStore,
} from "./billing/entitlementStore";
import {
  createSceneSelector,
  type SceneSelector,
} from "./camera/sceneSelector";
import { DEFAULT_SCENE_ID } from "./catalog/scenes";
import {
  createSceneClassifier,
  type SceneClassifier,
} from "./detection/sceneClassifier";
import { logger } from "./logger";
import { createNoticeStore, type NoticeStore } from "./notices";
import { createLibrarySaver, type LibrarySaver } from "./photos/librarySaver";
import type { Photo } from "./photos/photo";
import { createPhotoStore, type PhotoStore } from "./photos/photoStore";
import { loadUsageStore, type UsageStore } from "./plan/usageStore";
import {
  createPreviewRenderer,
  type PreviewRenderer,
} from "./rendering/previewRenderer";
import { createStyleLoader, type StyleLoader } from "./rendering/styleLoader";
import { createCaptureSaver, type CaptureSaver } from "./save/captureSaver";
import { createExportQueue, type ExportQueue } from "./save/exportQueue";
import type { Services } from "./services";
import {
  loadSettingsStore,
  type SettingsStore,
} from "./settings/settingsStore";

/** The app's state and logic, without its screens. */
export interface AppCore {
  services: Services;
  captureSaver: CaptureSaver;
  entitlementStore: EntitlementStore;
  eventTracker: EventTracker;
  exportQueue: ExportQueue;
  librarySaver: LibrarySaver;
  noticeStore: NoticeStore;
  photoStore: PhotoStore;
  previewRenderer: PreviewRenderer;
  sceneClassifier: SceneClassifier;
  sceneSelector: SceneSelector;
  settingsStore: SettingsStore;
  styleLoader: StyleLoader;
  usageStore: UsageStore;
}

/** Waits for three small records only: not for the model, the store or the gallery. */
export async function loadAppCore(services: Services): Promise<AppCore> {
  const { fileStore, keyValueStore } = services;
  const styleLoader = createStyleLoader(services.assetReader);
  // The first frame needs these, so they load while the screens mount.
  styleLoader
    .loadSceneStyles(DEFAULT_SCENE_ID)
    .catch((error: unknown) =>
      logger.error("Failed to preload the default styles", { error }),
    );
  const noticeStore = createNoticeStore();
  const [settingsStore, usageStore, entitlementStore] = await Promise.all([
    loadSettingsStore(keyValueStore, noticeStore),
    loadUsageStore(keyValueStore),
    loadEntitlementStore(keyValueStore, services.billing),
  ]);
  const eventTracker = createEventTracker(services.analytics, settingsStore);
  const librarySaver = createLibrarySaver(services, settingsStore, noticeStore);
  const photoStore = createPhotoStore(services);
  const sceneClassifier = createSceneClassifier(services.modelRuntime);

  function handlePhotoSaved(photo: Photo): void {
    noticeStore.showNotice("saved");
    eventTracker.trackEvent(
      photo.source === "camera" ? "capture_saved" : "import_saved",
      photo.styleId,
    );
    void librarySaver.autoSaveToLibrary(photo.styledPath);
  }

  const exportQueue = createExportQueue({
    services,
    photoStore,
    styleLoader,
    usageStore,
    onPhotoSaved: handlePhotoSaved,
  });

  return {
    services,
    captureSaver: createCaptureSaver({
      entitlementStore,
      exportQueue,
      fileStore,
      settingsStore,
      usageStore,
    }),
    entitlementStore,
    eventTracker,
    exportQueue,
    librarySaver,
    noticeStore,
    photoStore,
    previewRenderer: createPreviewRenderer(services, styleLoader),
    sceneClassifier,
    sceneSelector: createSceneSelector(sceneClassifier),
    settingsStore,
    styleLoader,
    usageStore,
  };
}
