import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  constant,
  nat,
  oneof,
  record,
} from "fast-check";

import {
  createCapture,
  discardFailedJobs,
  retryFailedJobs,
  type CaptureOptions,
} from "../../../test/captureDriver";
import { FakePhone } from "../../../test/fakes/phone.fake";
import { flushPromises } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import { DAY_MS, formatLocalDate } from "../../localTime";
import { DAILY_LIMITS } from "../../plan/dailyLimits";

const INITIAL_USAGE = { camera: 8, import: 4 };

/** Applies user actions and faults to one phone and tracks what the user was shown. */
class Simulation {
  phone = new FakePhone();
  core!: AppCore;
  initialDate = formatLocalDate(new Date());
  expectedPhotoIds = new Set<string>();
  /** The ids of the free captures that were saved, by date and source. */
  freeCaptureIds = new Map<string, Set<string>>();

  async launchApp() {
    this.core = await this.phone.launchCore();
    this.core.photoStore.state.subscribe(({ photos }, previous) => {
      for (const photo of photos.filter(
        (item) => !previous.photos.includes(item),
      )) {
        this.expectedPhotoIds.add(photo.id);
        const key = `${formatLocalDate(new Date(photo.createdAt))} ${photo.source}`;
        if (photo.watermarked)
          this.freeCaptureIds.set(
            key,
            new Set(this.freeCaptureIds.get(key)).add(
              photo.burstId ?? photo.id,
            ),
          );
      }
    });
    await this.core.photoStore.loadAllPhotos();
  }

  saveCapture({ frameCount = 1, ...options }: CaptureOptions) {
    const { camera, disk } = this.phone;
    void this.core.captureSaver.saveCapture(
      createCapture(options),
      Array.from({ length: frameCount }, () =>
        disk.createTemporaryFile(camera.photoBytes),
      ),
    );
  }
}

const ACTIONS: Record<string, (simulation: Simulation) => void> = {
  takePhoto: (simulation) => simulation.saveCapture({}),
  takeLockedPhoto: (simulation) => simulation.saveCapture({ styleId: "ink" }),
  takeBurst: (simulation) => simulation.saveCapture({ frameCount: 3 }),
  importPhoto: (simulation) => simulation.saveCapture({ source: "import" }),
  closePaywall: ({ core }) => core.captureSaver.discardPendingCaptures(),
  saveInFreeStyle: ({ core }) =>
    core.captureSaver.savePendingCapturesInFreeStyle(),
  purchasePlan: ({ core }) =>
    void core.entitlementStore.purchaseProduct("monthly"),
  expirePlan({ core, phone }) {
    phone.billing.mode = "expired";
    void core.entitlementStore.refreshEntitlement();
  },
  deletePhoto({ core, expectedPhotoIds }) {
    const [photo] = core.photoStore.state.getState().photos;
    if (!photo) return;
    expectedPhotoIds.delete(photo.id);
    void core.photoStore.deletePhotos([photo]);
  },
  passMidnight: () => jest.setSystemTime(Date.now() + DAY_MS),
  fillDisk({ phone }) {
    phone.disk.isFullFor = () => true;
  },
  freeDiskAndRetry({ core, phone }) {
    phone.disk.isFullFor = null;
    void retryFailedJobs(core);
  },
  discardFailedJobs: ({ core }) => discardFailedJobs(core),
};

/** A step is killed after `mutationCount` mutations, or not at all if it is null. */
interface Step {
  action: string;
  mutationCount: number | null;
}

async function runSimulation(steps: Step[]) {
  jest.clearAllTimers();
  const simulation = new Simulation();
  const { phone } = simulation;
  phone.seedUsage({
    captures: INITIAL_USAGE.camera,
    imports: INITIAL_USAGE.import,
  });
  await simulation.launchApp();
  for (const { action, mutationCount } of steps) {
    phone.disk.remainingMutationCount = mutationCount ?? Infinity;
    ACTIONS[action](simulation);
    await flushPromises();
    if (mutationCount !== null) await simulation.launchApp();
    await flushPromises();
  }
  phone.disk.isFullFor = null;
  phone.disk.deleteTemporaryFiles();
  await simulation.launchApp();
  await flushPromises();
  return simulation;
}

it("stores exactly the photos that it has shown after any sequence with kills", async () => {
  const step = record({
    action: constantFrom(...Object.keys(ACTIONS)),
    mutationCount: oneof(constant(null), constant(null), nat(25)),
  });
  const property = asyncProperty(
    array(step, { maxLength: 40, size: "max" }),
    async (steps) => {
      const { expectedPhotoIds, phone } = await runSimulation(steps);
      expect(new Set(phone.getStoredPhotos().map(({ id }) => id))).toEqual(
        expectedPhotoIds,
      );
      expect([
        ...phone.getMissingUris(),
        ...phone.getUnreferencedUris(),
      ]).toEqual([]);
    },
  );
  await assert(property, { seed: 20270310, numRuns: 50 });
});

it("exceeds no daily limit in any sequence without a kill", async () => {
  const step = record({
    action: constantFrom(...Object.keys(ACTIONS)),
    mutationCount: constant(null),
  });
  const property = asyncProperty(
    array(step, { maxLength: 40, size: "max" }),
    async (steps) => {
      const { freeCaptureIds, initialDate } = await runSimulation(steps);
      for (const [key, captureIds] of freeCaptureIds) {
        const [date, source] = key.split(" ") as [string, "camera" | "import"];
        const initialCount = date === initialDate ? INITIAL_USAGE[source] : 0;
        expect(initialCount + captureIds.size).toBeLessThanOrEqual(
          DAILY_LIMITS[source],
        );
      }
    },
  );
  await assert(property, { seed: 20270310, numRuns: 25 });
});
