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
  const factoryMethods: [object, string][] = [
    [Skia, "Paint"],
    [Skia, "Matrix"],
    [Skia.ImageFilter, "MakeBlur"],
    [Skia.MaskFilter, "MakeBlur"],
    [Skia.Path, "MakeFromSVGString"],
    [Skia.RuntimeEffect, "Make"],
    [Skia.Surface, "MakeOffscreen"],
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
