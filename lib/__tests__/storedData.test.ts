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
};

beforeEach(() => {
  for (const [key, value] of Object.entries(VERSION_1_RECORDS))
    phone.disk.records.set(key, JSON.stringify({ formatVersion: 1, value }));
  phone.disk.files.set(
    `${phone.disk.documentsUri}sources/b.jpg`,
    phone.camera.photoBytes,
  );
});

async function loadSmallRecords() {
  const { entitlementStore, settingsStore, usageStore } =
    await phone.launchCore();
  return {
    settings: settingsStore.state.getState().languageOverride,
    usage: usageStore.state.getState().at(0)?.captures ?? null,
    entitlement: entitlementStore.state.getState()?.productId ?? null,
  };
}

const EXPECTED_VALUES = { settings: "de", usage: 3, entitlement: "lifetime" };

it("opens the settings, usage and entitlement of format version 1", async () => {
  expect(await loadSmallRecords()).toEqual(EXPECTED_VALUES);
});

it("opens the photos and finishes the export jobs of format version 1", async () => {
  const { photoStore } = await phone.launchCore();
  await flushPromises();
  await photoStore.loadAllPhotos();
  expect(photoStore.state.getState().photos).toMatchObject([
    { id: "b", styleId: "ink" },
    { id: "a", styleId: "wool" },
  ]);
});

it.each(Object.keys(EXPECTED_VALUES))(
  "gives only %s its default when it has the wrong shape",
  async (name) => {
    phone.disk.records.set(
      `scenetone/${name}`,
      '{"formatVersion":1,"value":{"unexpected":true}}',
    );
    expect(await loadSmallRecords()).toEqual({
      ...EXPECTED_VALUES,
      [name]: null,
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
