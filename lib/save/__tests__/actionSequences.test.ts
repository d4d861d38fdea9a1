import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  integer,
  record,
} from "fast-check";

import { DAY_MS, FakePhone } from "../../../test/fakes/phone.fake";
import { flushPromises } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import { DAILY_LIMITS, formatLocalDate } from "../../plan/dailyLimits";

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

  saveCapture(overrides: Parameters<FakePhone["createCapture"]>[0]) {
    void this.core.captureSaver.saveCapture(
      this.phone.createCapture(overrides),
    );
  }
}

const ACTIONS: Record<string, (simulation: Simulation) => void> = {
  takePhoto: (simulation) => simulation.saveCapture({}),
  takeLockedPhoto: (simulation) => simulation.saveCapture({ styleId: "ink" }),
  takeBurst: (simulation) => simulation.saveCapture({ frameCount: 3 }),
  importPhoto: (simulation) => simulation.saveCapture({ source: "import" }),
  closePaywall: ({ core }) => core.captureSaver.discardPendingCapture(),
  saveInFreeStyle: ({ core }) =>
    core.captureSaver.savePendingCaptureInFreeStyle(),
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
    void core.photoStore.deletePhoto(photo);
  },
  passMidnight: () => jest.setSystemTime(Date.now() + DAY_MS),
  fillDisk({ phone }) {
    phone.disk.isFullFor = () => true;
  },
  freeDiskAndRetry({ core, phone }) {
    phone.disk.isFullFor = null;
    core.exportQueue.resolveFailedJobs("retry");
  },
  discardFailedJobs: ({ core }) =>
    core.exportQueue.resolveFailedJobs("discard"),
};

/** About one step in five is killed, after `mutationCountBeforeKill` mutations. */
const MAXIMUM_MUTATION_COUNT = 15;
const stepsArbitrary = array(
  record({
    action: constantFrom(...Object.keys(ACTIONS)),
    mutationCountBeforeKill: integer({ min: 0, max: 80 }),
  }),
  { maxLength: 40, size: "max" },
);

it("loses no photo, names no missing file and exceeds no limit in any sequence", async () => {
  const property = asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = new Simulation();
    const { phone } = simulation;
    phone.seedUsage({
      captures: INITIAL_USAGE.camera,
      imports: INITIAL_USAGE.import,
    });
    await simulation.launchApp();
    for (const { action, mutationCountBeforeKill } of steps) {
      const isKilled = mutationCountBeforeKill <= MAXIMUM_MUTATION_COUNT;
      if (isKilled) phone.disk.remainingMutationCount = mutationCountBeforeKill;
      ACTIONS[action](simulation);
      await flushPromises();
      if (isKilled) await simulation.launchApp();
      await flushPromises();
    }

    phone.disk.isFullFor = null;
    phone.disk.deleteTemporaryFiles();
    await simulation.launchApp();
    await flushPromises();
    ACTIONS.freeDiskAndRetry(simulation);
    await flushPromises();

    expect(phone.getUnreferencedUris()).toEqual([]);
    expect(
      phone
        .getStoredPhotos()
        .map(({ id }) => id)
        .sort(),
    ).toEqual([...simulation.expectedPhotoIds].sort());
    expect(phone.getMissingUris()).toEqual([]);
    for (const [key, captureIds] of simulation.freeCaptureIds) {
      const [date, source] = key.split(" ") as [string, "camera" | "import"];
      const initialCount =
        date === simulation.initialDate ? INITIAL_USAGE[source] : 0;
      expect(initialCount + captureIds.size).toBeLessThanOrEqual(
        DAILY_LIMITS[source],
      );
    }
  });
  await assert(property, { seed: 20270310, numRuns: 60 });
});
