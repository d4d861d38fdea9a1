import { createImageFile } from "../../../test/metadataFixtures";
import { createGrayJpeg } from "../../../test/skiaFixtures";
import {
  concatenateBytes,
  encodeInt16,
  encodeInt32,
  encodeUtf8,
} from "../bytes";
import { isSrgbJpeg } from "../isSrgbJpeg";

/** Skia embeds an sRGB profile whose channels share one "para" curve. */
function createJpegWithCurve(curve: ArrayLike<number>) {
  const bytes = createGrayJpeg();
  bytes.set(curve, Buffer.from(bytes).indexOf("para"));
  return bytes;
}

function createTable(decodeValue: (value: number) => number) {
  const entries = [0, 0.25, 0.5, 0.75, 1].map((value) =>
    encodeInt16(0xffff * decodeValue(value)),
  );
  return concatenateBytes([
    encodeUtf8("curv\0\0\0\0"),
    encodeInt32(entries.length),
    ...entries,
  ]);
}

it("is true for a JPEG without a profile", async () => {
  expect(isSrgbJpeg(await createImageFile((image) => image.jpeg()))).toBe(true);
});

it("is false for a PNG, which can be transparent", async () => {
  expect(isSrgbJpeg(await createImageFile((image) => image.png()))).toBe(false);
});

it.each([
  ["srgb", true],
  ["p3", false],
])("for a JPEG with the %s profile is %s", async (profileName, expected) => {
  const bytes = await createImageFile((image) =>
    image.withIccProfile(profileName).jpeg(),
  );

  expect(isSrgbJpeg(bytes)).toBe(expected);
});

it.each([
  [
    "an sRGB table",
    true,
    createTable((value) => ((value + 0.055) / 1.055) ** 2.4),
  ],
  ["a gamma 2.2 table", false, createTable((value) => value ** 2.2)],
  ["a pure power of 2.4", false, encodeUtf8("para\0\0\0\0\0\0")],
  ["a malformed curve", false, Array<number>(16).fill(0xfe)],
])("for sRGB primaries with %s is %s", (_name, expected, curve) => {
  expect(isSrgbJpeg(createJpegWithCurve(curve))).toBe(expected);
});
