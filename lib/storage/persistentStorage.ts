import type { FileStore } from "./fileStore";
import type { KeyValueStore } from "./keyValueStore";

export interface PersistentStorage {
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
}
