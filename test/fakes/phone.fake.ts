import { readFileSync } from "node:fs";
import { createStore } from "zustand";

import { createFakeBilling } from "../../dev/billing.fake";
import { createInlineExportRunner } from "../../dev/inlineExportRunner";
import { loadAppCore } from "../../lib/appCore";
import { ENTITLEMENT_KEY } from "../../lib/billing/entitlementStore";
import { getScene, SCENES, type SceneId } from "../../lib/catalog/scenes";
import type { ModelRuntime } from "../../lib/detection/modelRuntime";
import {
  getPhotoKey,
  getPhotoPaths,
  PHOTO_KEY_PREFIX,
  type Photo,
} from "../../lib/photos/photo";
import { formatLocalDate, getUsageDay } from "../../lib/plan/dailyLimits";
import { USAGE_KEY } from "../../lib/plan/usageStore";
import type { Capture } from "../../lib/save/capture";
import type { Services } from "../../lib/services";
import type { FileUri } from "../../lib/storage/fileStore";
import { serializeRecord } from "../../lib/storage/storedRecord";
import { createGrayJpeg } from "../skiaFixtures";
import { createFakeAnalytics } from "./analytics.fake";
import { createFakeCamera } from "./camera.fake";
import { FakeDisk } from "./disk.fake";

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Shared between tests, since it keeps its compiled shaders and its surface. */
const exportRunner = createInlineExportRunner();

/** A phone with fake hardware, storage and store. The shader and LUTs are real. */
export class FakePhone {
  disk = new FakeDisk();
  analytics = createFakeAnalytics();
  billing = createFakeBilling();
  camera = createFakeCamera(this.disk);
  deviceLibrary = {
    requestAddPermission: jest.fn(async () => true),
    addPhoto: jest.fn(async () => {}),
  };
  imagePicker = {
    pickImage: jest.fn(async (): Promise<FileUri | null> => null),
    recoverPickedImage: jest.fn(async (): Promise<FileUri | null> => null),
  };
  shareSheet = { sharePhoto: jest.fn(async () => {}) };
  systemLinks = {
    openAppSettings: jest.fn(async () => {}),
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
      analytics,
      billing,
      camera,
      deviceLibrary,
      imagePicker,
      modelRuntime,
      shareSheet,
      systemLinks,
      exportRunner: { ...exportRunner },
      // In Jest an asset's id is its path.
      assetReader: {
        readAssetBytes: async (assetId) =>
          new Uint8Array(readFileSync(assetId)),
      },
      imageConverter: {
        convertImage: async (_uri, { size }) => ({
          ...size!,
          uri: disk.createTemporaryFile(createGrayJpeg(size!)),
        }),
      },
      snapshotSurface: (surface) => surface.makeImageSnapshot(),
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

  /** Resolves once the save has finished or waits for the user. */
  async launchAndSaveCapture(capture = this.createCapture()) {
    const core = await this.launchCore();
    void core.captureSaver.saveCapture(capture);
    await jest.advanceTimersByTimeAsync(0);
    return core;
  }

  createCapture({
    frameCount = 1,
    ...overrides
  }: Partial<Capture> & { frameCount?: number } = {}): Capture {
    return {
      source: "camera",
      styleId: "clear",
      frameUris: Array.from({ length: frameCount }, () =>
        this.disk.createTemporaryFile(this.camera.photoBytes),
      ),
      isBurst: frameCount > 1,
      pressedAt: new Date(),
      ...overrides,
    };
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
      serializeRecord({
        isPro: true,
        productId: "yearly",
        expiresAt: null,
        lastVerifiedAt,
      }),
    );
  }

  seedUsage({ captures = 0, imports = 0 }) {
    this.disk.records.set(
      USAGE_KEY,
      serializeRecord([
        { date: formatLocalDate(new Date()), captures, imports },
      ]),
    );
  }

  /** Stores `photoCount` photos with their files and returns them, newest first. */
  seedPhotos(photoCount: number, overrides: Partial<Photo> = {}) {
    return Array.from({ length: photoCount }, (_, index) => {
      const id = `seeded-${index}`;
      const photo: Photo = {
        ...getPhotoPaths(id),
        id,
        createdAt: new Date(Date.now() - (index + 1) * 1000).toISOString(),
        source: "camera",
        sceneId: "food",
        styleId: "fresh",
        burstId: null,
        width: 6,
        height: 8,
        watermarked: false,
        ...overrides,
      };
      this.getPhotoUris(photo).forEach((uri) =>
        this.disk.files.set(uri, this.camera.photoBytes),
      );
      this.disk.records.set(getPhotoKey(photo), serializeRecord(photo));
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
