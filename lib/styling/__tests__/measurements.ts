import { Skia } from "@shopify/react-native-skia";
import { convertRgbToOklab, type Oklab } from "culori";

import type { Rgb } from "../../../test/imageFixtures";

export function convertToOklab([red, green, blue]: Rgb): Oklab {
  return convertRgbToOklab({ r: red / 255, g: green / 255, b: blue / 255 });
}

export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getDeviation(values: number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

export function getCorrelation(first: number[], second: number[]): number {
  const products = first.map((value, index) => value * second[index]);
  const covariance = getMean(products) - getMean(first) * getMean(second);
  return covariance / (getDeviation(first) * getDeviation(second));
}

/** Spies on every method through which the rendering code creates an object. */
function spyOnFactories(): jest.SpyInstance[] {
  const surface = Skia.Surface.Make(1, 1)!;
  const effect = Skia.RuntimeEffect.Make(
    "half4 main(float2 p) { return half4(1); }",
  );
  const recorder = Skia.PictureRecorder();
  recorder.beginRecording();
  const spyOnMethod = (instance: unknown, name: string) =>
    jest.spyOn(Object.getPrototypeOf(instance), name);
  return [
    spyOnMethod(surface.makeImageSnapshot(), "makeShaderOptions"),
    spyOnMethod(recorder.finishRecordingAsPicture(), "makeShader"),
    spyOnMethod(surface, "makeImageSnapshot"),
    spyOnMethod(recorder, "finishRecordingAsPicture"),
    spyOnMethod(effect, "makeShaderWithChildren"),
    jest.spyOn(Skia, "Matrix"),
    jest.spyOn(Skia, "Paint"),
    jest.spyOn(Skia, "PictureRecorder"),
    jest.spyOn(Skia.Data, "fromBytes"),
    jest.spyOn(Skia.Image, "MakeImage"),
    jest.spyOn(Skia.Image, "MakeImageFromEncoded"),
    jest.spyOn(Skia.MaskFilter, "MakeBlur"),
    jest.spyOn(Skia.Path, "MakeFromSVGString"),
    jest.spyOn(Skia.Surface, "Make"),
  ];
}

/** Spies on the `dispose` method that all Skia objects inherit. */
function spyOnDispose(): jest.SpyInstance {
  let owner = Skia.Paint();
  while (!Object.hasOwn(owner, "dispose")) owner = Object.getPrototypeOf(owner);
  return jest.spyOn(owner, "dispose");
}

/** Returns the types of the Skia objects that `callback` creates and does not dispose. */
export function listLeakedObjects(callback: () => void): string[] {
  const disposeSpy = spyOnDispose();
  const factorySpies = spyOnFactories();
  try {
    callback();
    return factorySpies
      .flatMap((spy) => spy.mock.results.map(({ value }) => value))
      .filter((object) => !disposeSpy.mock.contexts.includes(object))
      .map((object) => object.__typename__);
  } finally {
    [disposeSpy, ...factorySpies].forEach((spy) => spy.mockRestore());
  }
}
