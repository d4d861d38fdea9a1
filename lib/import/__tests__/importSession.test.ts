import {
  discardFailedJobs,
  getNoticeKinds,
  launchAndRecover,
  saveCapture,
} from "../../../test/captureDriver";
import { expectLoggedError } from "../../../test/loggedErrors";
import { createGrayJpeg, getImageSize } from "../../../test/skiaFixtures";
import { flushPromises, phone } from "../../../test/testPhone";
import { trackSkiaObjects } from "../../../test/trackSkiaObjects";
import type { AppCore } from "../../appCore";
import { getStyle, type StyleId } from "../../catalog/styles";
import type { Photo } from "../../photos/photo";
import type { ImportSource } from "../importSource";

let core: AppCore;

beforeEach(async () => {
  core = await launchAndRecover();
});

afterEach(() => jest.restoreAllMocks());

function openImage(width = 6) {
  const pickedUri = phone.disk.createTemporaryFile(
    createGrayJpeg({ width, height: 8 }),
  );
  return core.importSession.openImport({ pickedUri });
}

async function saveImport(styleId: StyleId = "clear") {
  await core.importSession.saveImport(styleId);
  await flushPromises();
}

function getImportState() {
  return core.importSession.state.getState();
}

function getSource() {
  return (getImportState() as { source: ImportSource }).source;
}

function openPhoto(overrides: Partial<Photo>) {
  const [photo] = phone.seedPhotos(1, overrides);
  return core.importSession.openImport({ photo });
}

describe("a picked image", () => {
  beforeEach(() => {
    phone.predictedSceneId = "food";
  });

  it("opens in the free style of its scene", async () => {
    core.sceneSelector.chooseStyle(getStyle("paper"));
    await openImage();
    expect(getSource().initialStyle.id).toBe("fresh");
  });

  it("opens in the style last picked for its scene", async () => {
    core.sceneSelector.chooseStyle(getStyle("linen"));
    await openImage();
    expect(getSource().initialStyle.id).toBe("linen");
  });

  it("opens in General without a suggestion if the model fails", async () => {
    expectLoggedError("classifyImage failed");
    phone.modelRuntime.loadModel = () =>
      Promise.reject(new Error("Invalid model"));
    await openImage();
    expect(getSource()).toMatchObject({
      suggestedSceneId: null,
      initialStyle: { id: "clear" },
    });
  });

  it("opens while the export thread is busy", async () => {
    const { exportRunner } = core.services;
    exportRunner.runExport = () => new Promise(() => {});
    exportRunner.runConversion = () => new Promise(() => {});
    await saveCapture(core, { frameCount: 3 });
    await openImage();
    expect(getImportState().status).toBe("ready");
  });
});

describe("a saved photo", () => {
  it("opens in its own style", async () => {
    core.sceneSelector.chooseStyle(getStyle("candle"));
    await openPhoto({ styleId: "linen" });
    expect(getSource().initialStyle.id).toBe("linen");
  });

  it("gets the model's suggestion, not its own scene", async () => {
    phone.predictedSceneId = "pet";
    await openPhoto({ sceneId: "food" });
    expect(getSource().suggestedSceneId).toBe("pet");
  });

  it("is shown with its crop", async () => {
    await openPhoto({ aspectRatio: "1:1" });
    expect(getSource().still.size).toEqual({ width: 6, height: 6 });
  });

  it.each([
    [2047, false],
    [2048, true],
  ])(
    "of %i px without an original has isDownscaled %s",
    async (height, expected) => {
      await openPhoto({ originalPath: null, height });
      expect(getSource().isDownscaled).toBe(expected);
    },
  );

  it.each([
    ["originalPath", {}],
    ["unstyledPreviewPath", { originalPath: null }],
  ] as const)(
    "is restyled from its %s into a new import",
    async (pathKey, overrides) => {
      const [photo] = phone.seedPhotos(1, overrides);
      phone.disk.files.set(
        phone.disk.documentsUri + photo[pathKey],
        createGrayJpeg({ width: 20, height: 10 }),
      );
      await core.importSession.openImport({ photo });
      await saveImport();
      expect(phone.getStoredPhotos()).toMatchObject([
        { id: photo.id },
        { source: "import", width: 20 },
      ]);
    },
  );

  it("passes its capturedAt to the restyle although its files hold no date", async () => {
    const capturedAt = "2026-05-04T09:30:15.250+02:00";
    await openPhoto({ capturedAt });
    await saveImport();
    expect(phone.getStoredPhotos()[1].capturedAt).toBe(capturedAt);
  });
});

describe("an input that finishes loading after a later one", () => {
  beforeEach(async () => {
    const { fileStore } = core.services;
    const { readBytes } = fileStore;
    jest.spyOn(fileStore, "readBytes").mockImplementationOnce(async (uri) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      return readBytes(uri);
    });
    void openImage(10);
    await openImage(20);
    await jest.advanceTimersByTimeAsync(100);
  });

  it("does not replace the later one", async () => {
    await saveImport();
    expect(phone.getStoredPhotos()).toMatchObject([{ width: 20 }]);
  });

  it("is deleted", () => {
    expect([...phone.disk.files.values()].map(getImageSize)).toMatchObject([
      { width: 20 },
    ]);
  });
});

describe("closeImport", () => {
  it("deletes the picked file", async () => {
    await openImage();
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.disk.files.size).toBe(0);
  });

  it("disposes the still", async () => {
    // The first import creates the effects that later ones reuse.
    await openImage();
    const liveObjects = trackSkiaObjects();
    await openImage();
    core.importSession.closeImport();
    expect(liveObjects.size).toBe(0);
  });

  it("deletes a file that is still loading", async () => {
    void openImage();
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.disk.files.size).toBe(0);
  });

  it("keeps the files of a restyled photo", async () => {
    await core.importSession.openImport({ photo: phone.seedPhotos(1)[0] });
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.getMissingUris()).toEqual([]);
  });

  it("lets a save that has started finish", async () => {
    await openImage();
    void saveImport();
    core.importSession.closeImport();
    await flushPromises();
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });
});

describe("saveImport", () => {
  beforeEach(() => openImage());

  it("ends in the saved photo's id", async () => {
    await saveImport();
    expect(getImportState()).toMatchObject({
      status: "saved",
      photoId: phone.getStoredPhotos()[0].id,
    });
  });

  it("saves once when called twice", async () => {
    await Promise.all([saveImport(), saveImport()]);
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("stays saving while its capture is pending", async () => {
    await saveImport("paper");
    expect(getImportState().status).toBe("saving");
  });

  it("can be repeated after its pending capture is discarded", async () => {
    await saveImport("paper");
    await core.captureSaver.discardPendingCaptures();
    await saveImport();
    expect(phone.getStoredPhotos()).toMatchObject([{ styleId: "clear" }]);
  });

  it("ends in saved if a purchase saves its deferred capture", async () => {
    await saveImport("paper");
    core.captureSaver.deferPendingCaptures();
    expect(getImportState().status).toBe("ready");
    phone.billing.ownedProductId = "yearly";
    await core.entitlementStore.refreshEntitlement();
    await flushPromises();
    expect(getImportState().status).toBe("saved");
  });

  it("returns to ready after its failed job is discarded", async () => {
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    await saveImport();
    await discardFailedJobs(core);
    expect(getImportState().status).toBe("ready");
  });

  it("reports a full disk", async () => {
    phone.disk.isFullFor = () => true;
    await saveImport();
    expect(getNoticeKinds(core)).toEqual(["diskFull"]);
  });

  it("can be repeated after a full disk", async () => {
    phone.disk.isFullFor = () => true;
    await saveImport();
    phone.disk.isFullFor = null;
    await saveImport();
    expect(phone.getStoredPhotos()).toHaveLength(1);
  });

  it("keeps the crop of a restyled photo", async () => {
    await openPhoto({ aspectRatio: "1:1" });
    await saveImport();
    expect(phone.getStoredPhotos()[1].aspectRatio).toBe("1:1");
  });
});
