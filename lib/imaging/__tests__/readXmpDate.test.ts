import { CAPTURED_AT, createImageFile } from "../../../test/metadataFixtures";
import { readMetadata } from "../readMetadata";
import { readXmpDate } from "../readXmpDate";

const XMP_DATE = "2019-07-14T18:30:05+05:30";

function createXmp(dateCreated: string) {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description
        xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"
        xmlns:xmp="http://ns.adobe.com/xap/1.0/"
        xmp:CreateDate="2024-01-01T09:00:00Z">
        <photoshop:DateCreated>${dateCreated}</photoshop:DateCreated>
      </rdf:Description>
    </rdf:RDF>
  </x:xmpmeta>`;
}

function createJpegWithXmp(xmp: string) {
  return createImageFile((image) => image.withXmp(xmp).jpeg());
}

it.each(["jpeg", "webp", "avif", "tiff"] as const)(
  "reads the date of a %s file",
  async (format) => {
    const bytes = await createImageFile((image) =>
      image.withXmp(createXmp(XMP_DATE)).toFormat(format),
    );

    expect(await readXmpDate(bytes)).toBe(CAPTURED_AT);
  },
);

it.each([
  ["2019-07-14T18:30:05.25Z", "2019-07-14T18:30:05.250+00:00"],
  ["2019-07-14T18:30+02:00", "2019-07-14T18:30:00.000+02:00"],
  ["2019-07-14T18:30:05", "2019-07-14T18:30:05.000-04:00"],
])("reads %s as %s", async (date, expected) => {
  const bytes = await createJpegWithXmp(createXmp(date));

  expect(await readXmpDate(bytes)).toBe(expected);
});

it("uses CreateDate if DateCreated has no time", async () => {
  const bytes = await createJpegWithXmp(createXmp("2019"));

  expect(await readXmpDate(bytes)).toBe("2024-01-01T09:00:00.000+00:00");
});

it("finds no date in a truncated packet", async () => {
  const bytes = await createJpegWithXmp(createXmp(XMP_DATE).slice(0, 200));

  expect(await readXmpDate(bytes)).toBeNull();
});

it("takes precedence over the modification date in EXIF", async () => {
  const bytes = await createImageFile((image) =>
    image
      .withExif({ IFD0: { DateTime: "2025:01:01 09:00:00" } })
      .withXmp(createXmp(XMP_DATE))
      .jpeg(),
  );

  expect((await readMetadata(bytes)).metadata.capturedAt).toBe(CAPTURED_AT);
});
