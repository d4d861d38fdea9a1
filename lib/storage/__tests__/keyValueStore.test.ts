import { FakeDisk } from "../../../test/fakes/disk.fake";
import { listKeys, type KeyValueStore } from "../keyValueStore";

let keyValueStore: KeyValueStore;

beforeEach(async () => {
  ({ keyValueStore } = new FakeDisk().startProcess());
  for (const key of ["photo/2", "job/1", "photo/1"])
    await keyValueStore.setItem(key, "{}");
});

describe("listKeys", () => {
  it("serves concurrent calls with one getAllKeys", async () => {
    const getAllKeys = jest.spyOn(keyValueStore, "getAllKeys");
    const keyLists = await Promise.all([
      listKeys(keyValueStore, "job/"),
      listKeys(keyValueStore, "photo/"),
    ]);
    expect(keyLists).toEqual([["job/1"], ["photo/1", "photo/2"]]);
    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });

  it("includes a key that was stored after an earlier call", async () => {
    await listKeys(keyValueStore, "job/");
    await keyValueStore.setItem("job/2", "{}");
    expect(await listKeys(keyValueStore, "job/")).toEqual(["job/1", "job/2"]);
  });
});
