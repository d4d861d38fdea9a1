import { Paths } from "expo-file-system";
import { Platform } from "react-native";

import { logger } from "../../lib/logger";
import { DeviceUtilities } from "../../modules/device-utilities";
import { includeDocumentsInBackup } from "../backup";

const mockExcludedUris = new Set<string>();

jest.mock("../../modules/device-utilities", () => ({
  DeviceUtilities: {
    includeInBackup: jest.fn(async (uri) => mockExcludedUris.delete(uri)),
  },
}));
jest.mock("../../lib/logger");

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "ios");
});

it("clears the exclusion that version 1.0.0 set on the documents directory", async () => {
  mockExcludedUris.add(Paths.document.uri);

  await includeDocumentsInBackup();

  expect([...mockExcludedUris]).toEqual([]);
});

it("logs a failure instead of rejecting", async () => {
  jest
    .mocked(DeviceUtilities.includeInBackup)
    .mockRejectedValueOnce(new Error("ENOSPC"));

  await includeDocumentsInBackup();

  expect(logger.error).toHaveBeenCalledTimes(1);
});

it("makes no call on Android, whose module lacks the function", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await includeDocumentsInBackup();

  expect(DeviceUtilities.includeInBackup).not.toHaveBeenCalled();
});
