import { Skia } from "@shopify/react-native-skia";
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import type { ExportRequest } from "../../lib/rendering/exportRunner";
import {
  createBitmap,
  createQuadrantBitmap,
  createTestStyle,
  decodeBitmap,
  encodeBitmap,
  getColorError,
  getPixel,
  getQuadrantError,
  listPixels,
  QUADRANT_COLORS,
  type Rgb,
} from "../../test/imageFixtures";
import { isolateWorklet } from "../../test/isolateWorklet";
import { createExportRunner } from "../exportRunner";
import { createStillRunner } from "../stillRunner";

jest.mock("react-native-worklets", () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
}));

const SOURCE_SIZE = { width: 48, height: 64 };

async function createRequest(
  overrides: Partial<ExportRequest> = {},
): Promise<ExportRequest> {
  return {
    sourceBytes: await encodeBitmap(
      createQuadrantBitmap(SOURCE_SIZE),
      (image) => image.withIccProfile("p3").jpeg({ quality: 100 }),
    ),
    settings: { aspectRatio: null },
    style: createTestStyle(),
    maximumLongEdge: null,
    hasWatermark: false,
    grainSeed: 0.5,
    measuresSharpness: true,
    ...overrides,
  };
}

async function exportBitmap(overrides?: Partial<ExportRequest>) {
  const request = await createRequest(overrides);
  const { styled } = await createExportRunner().runExport(request);
  return decodeBitmap(styled.bytes);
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

it("converts a Display P3 source to sRGB in an isolated runtime", async () => {
  expect(getQuadrantError(await exportBitmap())).toBeLessThanOrEqual(4);
});

it("scales to maximumLongEdge in an isolated runtime", async () => {
  const { width, height } = await exportBitmap({ maximumLongEdge: 32 });

  expect({ width, height }).toEqual({ width: 24, height: 32 });
});

it("applies the style in an isolated runtime", async () => {
  const swapRedAndBlue = ([red, green, blue]: Rgb): Rgb => [blue, green, red];

  const bitmap = await exportBitmap({
    style: createTestStyle({}, swapRedAndBlue),
  });

  const topLeftColor = getPixel(bitmap, bitmap.width / 4, bitmap.height / 4);
  expect(
    getColorError(topLeftColor, swapRedAndBlue(QUADRANT_COLORS[0])),
  ).toBeLessThanOrEqual(4);
});

it("draws the watermark in an isolated runtime", async () => {
  const blackBitmap = createBitmap({ width: 40, height: 500 }, () => [0, 0, 0]);

  const bitmap = await exportBitmap({
    sourceBytes: await encodeBitmap(blackBitmap),
    hasWatermark: true,
  });

  const brightPixels = listPixels(bitmap).filter(([red]) => red > 128);
  expect(brightPixels.length).toBeGreaterThan(0);
});

it("converts a source without a style in an isolated runtime", async () => {
  const { bytes } = await createExportRunner().runConversion(
    await createRequest(),
  );

  expect(getQuadrantError(await decodeBitmap(bytes))).toBeLessThanOrEqual(4);
});

it("renders a still in an isolated runtime", async () => {
  const request = await createRequest({ maximumLongEdge: 32 });

  const still = await createStillRunner().runStill(request);

  expect(still.size).toEqual({ width: 24, height: 32 });
});

it("starts no runtime before the first request", () => {
  createExportRunner();

  expect(createWorkletRuntime).not.toHaveBeenCalled();
});

it("reuses its runtime for a second request", async () => {
  const runner = createExportRunner();

  await runner.runExport(await createRequest());
  await runner.runExport(await createRequest());

  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});

it("compiles no shader for a second request", async () => {
  const runner = createExportRunner();
  const request = await createRequest();
  await runner.runExport(request);
  const compileShader = jest.spyOn(Skia.RuntimeEffect, "Make");

  await runner.runExport(request);

  expect(compileShader).not.toHaveBeenCalled();
});

it("rejects a source that cannot be decoded", async () => {
  await expect(
    exportBitmap({ sourceBytes: new Uint8Array(8) }),
  ).rejects.toMatchObject({
    message: expect.stringContaining("cannot decode"),
  });
});

it("runs the next request after one fails", async () => {
  const runner = createExportRunner();
  const request = await createRequest();
  await Promise.allSettled([
    runner.runExport({ ...request, sourceBytes: new Uint8Array(8) }),
  ]);

  expect((await runner.runExport(request)).styled).toMatchObject(SOURCE_SIZE);
});
