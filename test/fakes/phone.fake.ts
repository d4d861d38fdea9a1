import { readFileSync } from "node:fs";
import { createStore } from "zustand";

import { FakeBilling } from "../../dev/billing.fake";
import {
  createInlineExportRunner,
  createInlineStillRunner,
} from "../../dev/inlineExportRunner";
import { loadAppCore } from "../../lib/appCore";
import {
  ENTITLEMENT_KEY,
  entitlementRecord,
} from "../../lib/billing/entitlementStore";
import { getScene, SCENES, type SceneId } from "../../lib/catalog/scenes";
import type { ModelRuntime } from "../../lib/detection/modelRuntime";
import {
  DAY_MS,
  formatLocalDate,
  formatLocalDateTime,
} from "../../lib/localTime";
import {
  getPhotoKey,
  getPhotoPaths,
  PHOTO_KEY_PREFIX,
  photoRecord,
  type Photo,
} from "../../lib/photos/photo";
import { getUsageDay } from "../../lib/plan/dailyLimits";
import { USAGE_KEY, usageRecord } from "../../lib/plan/usageStore";
import type { Services } from "../../lib/services";
import type { FileUri } from "../../lib/storage/fileStore";
import { createGrayJpeg, getImageSize } from "../skiaFixtures";
import { FakeAnalytics } from "./analytics.fake";
import { FakeBackButton } from "./backButton.fake";
import { FakeCamera } from "./camera.fake";
import { FakeDeviceLibrary } from "./deviceLibrary.fake";
import { FakeDisk } from "./disk.fake";
import { FakeTextRenderer } from "./textRenderer.fake";

/** Shared between tests, since they keep their compiled shaders and surfaces. */
const exportRunner = createInlineExportRunner();
const stillRunner = createInlineStillRunner();

/** A phone with fake hardware, storage and store. The shader and LUTs are real. */
export class FakePhone {
  disk = new FakeDisk();
  analytics = new FakeAnalytics();
  backButton = new FakeBackButton();
  billing = new FakeBilling();
  camera = new FakeCamera(this.disk);
  deviceLibrary = new FakeDeviceLibrary(this.disk);
  textRenderer = new FakeTextRenderer();
  imagePicker = {
    pickImage: jest.fn(async (): Promise<FileUri | null> => null),
    recoverPickedImage: jest.fn(async (): Promise<FileUri | null> => null),
  };
  shareSheet = { sharePhotos: jest.fn(async (_uris: FileUri[]) => {}) };
  systemLinks = {
    openAppSettings: jest.fn(async () => {}),
    openPrivacyPolicy: jest.fn(async () => {}),
    openStoreTerms: jest.fn(async () => {}),
    openSubscriptionManagement: jest.fn(async () => {}),
  };
  isThermalStateSerious = createStore(() => false);
  /** What the default `modelRuntime` predicts, with full confidence. */
  predictedSceneId: SceneId = "general";
  modelRuntime: ModelRuntime = {
    loadModel: async () => ({
      runInference: async () => {
        const probabilities = new Float32Array(
          SCENES.flatMap((scene) => scene.classIndices).length,
        );
        probabilities[getScene(this.predictedSceneId).classIndices[0]] = 1;
        return probabilities;
      },
    }),
  };

  /** Kills the running app, if any, and returns the services of a new process. */
  createServices(): Services {
    const {
      analytics,
      billing,
      camera,
      deviceLibrary,
      disk,
      imagePicker,
      modelRuntime,
      shareSheet,
      systemLinks,
    } = this;
    return {
      ...disk.startProcess(),
      backButton: this.backButton,
      analytics,
      billing,
      camera,
      deviceLibrary,
      imagePicker,
      modelRuntime,
      shareSheet,
      systemLinks,
      exportRunner: { ...exportRunner },
      stillRunner,
      // In Jest an asset's id is its path.
      assetReader: {
        readAssetBytes: async (assetId) =>
          new Uint8Array(readFileSync(assetId)),
      },
      imageConverter: {
        convertImage: async (uri) => {
          const outputSize = getImageSize(disk.readFile(uri));
          return {
            ...outputSize,
            uri: disk.createTemporaryFile(createGrayJpeg(outputSize)),
          };
        },
      },
      snapshotSurface: (surface, bounds) => surface.makeImageSnapshot(bounds),
      maximumDrawablePixelCount: Infinity,
      textRenderer: this.textRenderer,
      thermalMonitor: {
        isStateSerious: this.isThermalStateSerious.getState,
        addStateListener: this.isThermalStateSerious.subscribe,
      },
    };
  }

  /** Launches the app without its screens. */
  launchCore() {
    return loadAppCore(this.createServices());
  }

  setNextPickedImage(bytes: Uint8Array = createGrayJpeg()) {
    this.imagePicker.pickImage.mockImplementationOnce(async () =>
      this.disk.createTemporaryFile(bytes),
    );
  }

  seedProPlan({ verifiedDaysAgo = 0 } = {}) {
    this.billing.ownedProductId = "yearly";
    const lastVerifiedAt = new Date(
      Date.now() - verifiedDaysAgo * DAY_MS,
    ).toISOString();
    this.disk.records.set(
      ENTITLEMENT_KEY,
      entitlementRecord.serializeValue({
        isPro: true,
        productId: "yearly",
        inactiveReason: null,
        expiresAt: null,
        lastVerifiedAt,
      }),
    );
  }

  seedUsage({ captures = 0, imports = 0 }) {
    this.disk.records.set(
      USAGE_KEY,
      usageRecord.serializeValue([
        { date: formatLocalDate(new Date()), captures, imports },
      ]),
    );
  }

  /** Stores `photoCount` photos with their files and returns them, newest first. */
  seedPhotos(photoCount: number, overrides: Partial<Photo> = {}) {
    return Array.from({ length: photoCount }, (_, index) => {
      const id = `seeded-${index}`;
      const time = new Date(Date.now() - (index + 1) * 1000);
      const photo: Photo = {
        ...getPhotoPaths(id),
        id,
        createdAt: time.toISOString(),
        capturedAt: formatLocalDateTime(time),
        source: "camera",
        sceneId: "food",
        styleId: "fresh",
        burstId: null,
        width: 6,
        height: 8,
        watermarked: false,
        aspectRatio: null,
        sharpness: null,
        isInLibrary: false,
        ...overrides,
      };
      this.getPhotoUris(photo).forEach((uri) =>
        this.disk.files.set(uri, this.camera.photoBytes),
      );
      this.disk.records.set(
        getPhotoKey(photo),
        photoRecord.serializeValue(photo),
      );
      return photo;
    });
  }

  getStoredValue(key: string) {
    return JSON.parse(this.disk.records.get(key) ?? "{}").value;
  }

  /** Oldest first. */
  getStoredPhotos(): Photo[] {
    return [...this.disk.records.keys()]
      .filter((key) => key.startsWith(PHOTO_KEY_PREFIX))
      .sort()
      .map((key) => this.getStoredValue(key));
  }

  getJobKeys() {
    return [...this.disk.records.keys()].filter((key) =>
      key.includes("export-job"),
    );
  }

  getStoredUsage(date = formatLocalDate(new Date())) {
    return getUsageDay(this.getStoredValue(USAGE_KEY) ?? [], date);
  }

  getPhotoUris(photo: Photo) {
    return [
      photo.styledPath,
      photo.thumbPath,
      photo.unstyledPreviewPath,
      photo.originalPath,
    ]
      .filter((path) => path !== null)
      .map((path) => `${this.disk.documentsUri}${path}`);
  }

  /** Returns the files that a stored photo names but that do not exist. */
  getMissingUris() {
    return this.getStoredPhotos()
      .flatMap((photo) => this.getPhotoUris(photo))
      .filter((uri) => !this.disk.files.has(uri));
  }

  /** Returns the files that no stored photo names. */
  getUnreferencedUris() {
    const referencedUris = new Set(
      this.getStoredPhotos().flatMap((photo) => this.getPhotoUris(photo)),
    );
    return [...this.disk.files.keys()].filter(
      (uri) => !referencedUris.has(uri),
    );
  }
}
