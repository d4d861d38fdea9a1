import path from "node:path";

import type { DeviceLibrary } from "../../lib/photos/deviceLibrary";
import type { FakeDisk } from "./disk.fake";

export class FakeDeviceLibrary implements DeviceLibrary {
  /** In the order added. */
  photos: { fileName: string; bytes: Uint8Array }[] = [];

  constructor(private disk: FakeDisk) {}

  requestAddPermission = jest.fn(async () => true);

  addPhoto = jest.fn(async (uri: string) => {
    this.photos.push({
      fileName: path.basename(uri),
      bytes: this.disk.readFile(uri),
    });
  });

  getFileNames() {
    return this.photos.map(({ fileName }) => fileName);
  }
}
