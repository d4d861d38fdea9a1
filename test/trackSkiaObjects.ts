import { Skia } from "@shopify/react-native-skia";

type Factories = Record<
  string,
  (...parameters: unknown[]) => { dispose(): void }
>;

/**
 * Returns the set of Skia objects created from now on and not yet disposed.
 * `jest.restoreAllMocks` ends the tracking.
 */
export function trackSkiaObjects() {
  const liveObjects = new Set<object>();
  const surface = Skia.Surface.Make(1, 1)!;
  const effect = Skia.RuntimeEffect.Make(
    "half4 main(float2 position) { return half4(0); }",
  );
  const recorder = Skia.PictureRecorder();
  recorder.beginRecording();
  const factoryMethods: [object, string][] = [
    [Object.getPrototypeOf(recorder.finishRecordingAsPicture()), "makeShader"],
    [Object.getPrototypeOf(recorder), "finishRecordingAsPicture"],
    [Skia, "PictureRecorder"],
    [Skia.Data, "fromBytes"],
    [Skia.Image, "MakeImage"],
    [Skia.Image, "MakeImageFromEncoded"],
    [Skia, "Paint"],
    [Skia, "Matrix"],
    [Skia.ImageFilter, "MakeBlur"],
    [Skia.MaskFilter, "MakeBlur"],
    [Skia.Path, "MakeFromSVGString"],
    [Skia.RuntimeEffect, "Make"],
    [Skia.Surface, "Make"],
    [Object.getPrototypeOf(effect), "makeShaderWithChildren"],
    [Object.getPrototypeOf(surface), "makeImageSnapshot"],
    [Object.getPrototypeOf(surface.makeImageSnapshot()), "makeShaderOptions"],
  ];

  for (const [owner, methodName] of factoryMethods as [Factories, string][]) {
    const createObject = owner[methodName];
    jest.spyOn(owner, methodName).mockImplementation(function (
      this: unknown,
      ...parameters
    ) {
      const skiaObject = createObject.apply(this, parameters);
      const disposeObject = skiaObject.dispose.bind(skiaObject);
      liveObjects.add(skiaObject);
      skiaObject.dispose = () => {
        liveObjects.delete(skiaObject);
        disposeObject();
      };
      return skiaObject;
    });
  }
  return liveObjects;
}

/** Returns the types of the Skia objects that `callback` creates and does not dispose. */
export function listLeakedObjects(callback: () => void) {
  const liveObjects = trackSkiaObjects();
  try {
    callback();
    return [...liveObjects].map((skiaObject) => skiaObject.constructor.name);
  } finally {
    jest.restoreAllMocks();
  }
}
