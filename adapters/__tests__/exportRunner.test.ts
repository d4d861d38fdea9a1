import { Skia } from "@shopify/react-native-skia";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import type { ExportRequest } from "../../lib/rendering/exportRunner";
import {
  createQuadrantBitmap,
  createTestStyle,
  decodeBitmap,
  encodeBitmap,
  getQuadrantError,
} from "../../test/imageFixtures";
import { isolateWorklet } from "../../test/isolateWorklet";
import { createExportRunner } from "../exportRunner";

jest.mock("react-native-worklets", () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
}));

async function createRequest(): Promise<ExportRequest> {
  return {
    sourceBytes: await encodeBitmap(
      createQuadrantBitmap({ width: 96, height: 128 }),
      (image) => image.withIccProfile("p3").jpeg({ quality: 100 }),
    ),
    settings: { aspectRatio: null },
    style: createTestStyle(),
    maximumLongEdge: 64,
    hasWatermark: true,
    grainSeed: 0.5,
  };
}

beforeEach(() => {
  let isolatedWorklet: ((...parameters: unknown[]) => unknown) | undefined;
  jest.clearAllMocks();
  jest.mocked(createWorkletRuntime).mockReturnValue({} as WorkletRuntime);
  jest
    .mocked(runOnRuntimeAsync)
    .mockImplementation(async (_runtime, worklet, ...parameters) => {
      isolatedWorklet ??= isolateWorklet(worklet);
      return isolatedWorklet(...parameters);
    });
});

describe("createExportRunner", () => {
  it("converts, scales, styles and watermarks in an isolated runtime", async () => {
    const { bytes } = await createExportRunner().runExport(
      await createRequest(),
    );

    expect(getQuadrantError(await decodeBitmap(bytes))).toBeLessThanOrEqual(4);
  });

  it("starts no runtime before the first request", () => {
    createExportRunner();

    expect(createWorkletRuntime).not.toHaveBeenCalled();
  });

  it("reuses one runtime and its GPU surface", async () => {
    const makeOffscreen = jest.spyOn(Skia.Surface, "MakeOffscreen");
    const runner = createExportRunner();

    await runner.runExport(await createRequest());
    await runner.runExport(await createRequest());

    expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
    expect(makeOffscreen).toHaveBeenCalledTimes(1);
  });

  it("runs the next request after one fails", async () => {
    const runner = createExportRunner();
    const request = await createRequest();

    await expect(
      runner.runExport({ ...request, sourceBytes: new Uint8Array(8) }),
    ).rejects.toMatchObject({
      message: expect.stringContaining("cannot decode"),
    });
    await expect(runner.runExport(request)).resolves.toMatchObject({
      width: 48,
      height: 64,
    });
  });
});
