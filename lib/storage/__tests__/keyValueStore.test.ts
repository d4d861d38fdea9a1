import { FakeDisk } from "../../../test/fakes/disk.fake";
import {
  coalesceKeyListings,
  listKeys,
  type KeyValueStore,
} from "../keyValueStore";

let keyValueStore: KeyValueStore;

beforeEach(async () => {
  ({ keyValueStore } = new FakeDisk().startProcess());
  for (const key of ["photo/2", "job/1", "photo/1"])
    await keyValueStore.setItem(key, "{}");
});

it("lists the keys with a prefix in ascending order", async () => {
  expect(await listKeys(keyValueStore, "photo/")).toEqual([
    "photo/1",
    "photo/2",
  ]);
});

describe("coalesceKeyListings", () => {
  it("serves concurrent calls with one getAllKeys", async () => {
    const getAllKeys = jest.spyOn(keyValueStore, "getAllKeys");
    const store = coalesceKeyListings(keyValueStore);
    await Promise.all([store.getAllKeys(), store.getAllKeys()]);
    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });

  it("includes a key that was stored after an earlier call", async () => {
    const store = coalesceKeyListings(keyValueStore);
    await store.getAllKeys();
    await store.setItem("job/2", "{}");
    expect(await store.getAllKeys()).toContain("job/2");
  });
});
