import { launchAndRecover } from "../../test/captureDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { flushPromises, phone } from "../../test/testPhone";
import { loadAppCore } from "../appCore";

/** Exactly what format version 1 stores. Every later release must open it. */
const VERSION_1_RECORDS = {
  "scenetone/settings": {
    keepOriginals: false,
    autoSaveToLibrary: false,
    analyticsEnabled: false,
    languageOverride: "de",
    installId: null,
  },
  "scenetone/usage": [{ date: "2027-03-10", captures: 3, imports: 1 }],
  "scenetone/entitlement": {
    isPro: true,
    productId: "lifetime",
    expiresAt: null,
    lastVerifiedAt: "2027-03-09T10:00:00.000Z",
  },
  "scenetone/photo/2027-03-09T10:00:00.000Z/a": {
    id: "a",
    createdAt: "2027-03-09T10:00:00.000Z",
    source: "camera",
    sceneId: "pet",
    styleId: "wool",
    burstId: null,
    styledPath: "photos/Scenetone-a.jpg",
    originalPath: null,
    unstyledPreviewPath: "previews/a.jpg",
    thumbPath: "thumbnails/a.jpg",
    width: 3024,
    height: 4032,
    watermarked: false,
  },
  "scenetone/export-job/j": {
    id: "j",
    source: "import",
    styleId: "ink",
    burstId: null,
    isPro: true,
    keepsOriginal: false,
    usageDate: "2027-03-09",
    resumeCount: 0,
    frames: [{ id: "b", createdAt: "2027-03-09T11:00:00.000Z" }],
  },
  // A burst whose first frame was saved before the process ended.
  "scenetone/export-job/k": {
    id: "k",
    source: "camera",
    styleId: "sunny",
    burstId: "k",
    isPro: false,
    keepsOriginal: false,
    usageDate: "2027-03-10",
    resumeCount: 3,
    frames: [
      { id: "c", createdAt: "2027-03-10T11:00:00.000Z" },
      { id: "d", createdAt: "2027-03-10T11:00:00.001Z" },
      { id: "e", createdAt: "2027-03-10T11:00:00.002Z" },
    ],
  },
};

beforeEach(() => {
  for (const [key, value] of Object.entries(VERSION_1_RECORDS))
    phone.disk.records.set(key, JSON.stringify({ formatVersion: 1, value }));
  ["b", "d", "e"].forEach(seedSource);
});

function seedSource(frameId: string) {
  phone.disk.files.set(
    `${phone.disk.documentsUri}sources/${frameId}.jpg`,
    phone.camera.photoBytes,
  );
}

async function loadSmallRecords() {
  const { entitlementStore, planStore, settingsStore } =
    await phone.launchCore();
  return {
    settings: settingsStore.state.getState().languageOverride,
    usage: planStore.state.getState().remainingCounts.camera,
    entitlement: entitlementStore.state.getState()?.productId ?? null,
  };
}

const EXPECTED_VALUES = { settings: "de", usage: 7, entitlement: "lifetime" };
const DEFAULT_VALUES = { settings: null, usage: 10, entitlement: null };

it("opens the settings, usage and entitlement of format version 1", async () => {
  expect(await loadSmallRecords()).toEqual(EXPECTED_VALUES);
});

describe("format version 1", () => {
  const PHOTO = VERSION_1_RECORDS["scenetone/photo/2027-03-09T10:00:00.000Z/a"];

  async function loadPhoto(photoId: string) {
    const { photoStore } = await launchAndRecover();
    await photoStore.loadAllPhotos();
    return photoStore.state.getState().photos.find(({ id }) => id === photoId);
  }

  it("keeps every setting", async () => {
    const { settingsStore } = await phone.launchCore();
    expect(settingsStore.state.getState()).toEqual({
      ...VERSION_1_RECORDS["scenetone/settings"],
      aspectRatio: "3:4",
      showsGrid: false,
      showsComparison: true,
    });
  });

  it("keeps every field of a photo", async () => {
    expect(await loadPhoto("a")).toEqual({
      ...PHOTO,
      capturedAt: "2027-03-09T05:00:00.000-05:00",
      aspectRatio: null,
      sharpness: null,
      isInLibrary: false,
    });
  });

  it("finishes a paid import's job", async () => {
    expect(await loadPhoto("b")).toMatchObject({
      source: "import",
      styleId: "ink",
      watermarked: false,
      originalPath: null,
    });
  });

  it("finishes only the unsaved frames of a burst's job", async () => {
    await launchAndRecover();
    expect(
      phone.getStoredPhotos().filter(({ burstId }) => burstId === "k"),
    ).toMatchObject([
      { id: "d", styleId: "sunny", watermarked: true },
      { id: "e", styleId: "sunny", watermarked: true },
    ]);
  });

  it("saves a source that has no job", async () => {
    seedSource("f");
    expect(await loadPhoto("f")).toMatchObject({ styleId: "clear" });
  });

  it("leaves no job and no source behind", async () => {
    await launchAndRecover();
    expect([...phone.getJobKeys(), ...phone.getUnreferencedUris()]).toEqual([]);
  });

  it("reads 50 of 10,000 photos at launch and writes none", async () => {
    phone.disk.records.clear();
    phone.disk.files.clear();
    for (let index = 0; index < 10_000; index++) {
      const value = { ...PHOTO, id: String(index) };
      phone.disk.records.set(
        `scenetone/photo/${value.createdAt}/${index}`,
        JSON.stringify({ formatVersion: 1, value }),
      );
    }
    const services = phone.createServices();
    const multiGet = jest.spyOn(services.keyValueStore, "multiGet");
    await (await loadAppCore(services)).photoStore.loadNewestPhotos();
    await flushPromises();
    expect(
      multiGet.mock.calls.flat(2).filter((key) => key.includes("/photo/")),
    ).toHaveLength(50);
    expect(phone.disk.mutationCount).toBe(0);
  });
});

it.each(Object.entries(DEFAULT_VALUES))(
  "gives only %s its default when it has the wrong shape",
  async (name, defaultValue) => {
    expectLoggedError("Failed to parse a stored record");
    phone.disk.records.set(
      `scenetone/${name}`,
      '{"formatVersion":1,"value":{"unexpected":true}}',
    );
    expect(await loadSmallRecords()).toEqual({
      ...EXPECTED_VALUES,
      [name]: defaultValue,
    });
  },
);

describe("a failed read at launch", () => {
  it("is repeated", async () => {
    const services = phone.createServices();
    jest
      .spyOn(services.keyValueStore, "multiGet")
      .mockRejectedValueOnce(new Error("I/O error"));
    const { settingsStore } = await loadAppCore(services);
    expect(settingsStore.state.getState().languageOverride).toBe("de");
  });

  it("never lets defaults replace the stored record", async () => {
    expectLoggedError("Failed to read a stored record");
    const services = phone.createServices();
    jest
      .spyOn(services.keyValueStore, "multiGet")
      .mockRejectedValue(new Error("I/O error"));
    const { settingsStore } = await loadAppCore(services);
    await settingsStore.updateSettings({ keepOriginals: true });
    expect(phone.getStoredValue("scenetone/settings")).toEqual(
      VERSION_1_RECORDS["scenetone/settings"],
    );
  });
});
