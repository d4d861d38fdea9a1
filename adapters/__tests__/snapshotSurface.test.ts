import { getBounds } from "../../lib/imaging/size";
import { createCpuSurface, getSkiaSize } from "../../lib/imaging/skiaFactories";
import { isolateWorklet } from "../../test/isolateWorklet";
import { snapshotSurface } from "../snapshotSurface";

const SIZE = { width: 3, height: 4 };

// Jest has no GPU, so only its identity distinguishes a texture from a CPU copy.
it("returns the surface's own snapshot instead of a copy", () => {
  const surface = createCpuSurface(SIZE);
  const textureImage = surface.makeImageSnapshot();
  jest.spyOn(surface, "makeImageSnapshot").mockReturnValue(textureImage);

  const image = isolateWorklet(snapshotSurface)(surface, getBounds(SIZE));

  // A failing `toBe` would print all of CanvasKit.
  expect(image === textureImage).toBe(true);
});

it("returns only the part of the surface within bounds", () => {
  const size = { width: 2, height: 1 };

  const image = snapshotSurface(createCpuSurface(SIZE), getBounds(size));

  expect(getSkiaSize(image)).toEqual(size);
});
