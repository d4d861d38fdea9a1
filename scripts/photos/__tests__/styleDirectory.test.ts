import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

import { readBitmap } from "../../../test/bitmap";
import {
  createQuadrantBitmap,
  encodeBitmap,
  getColorError,
  getPixel,
  getQuadrantError,
} from "../../../test/imageFixtures";
import { createCpuRenderer, type RenderStyles } from "../photoRenderer";
import { styleDirectory, type StyleDirectoryOptions } from "../styleDirectory";

const renderOnCpu = createCpuRenderer();
const returnSource: RenderStyles = async (source) => [source];
let inputDirectory: string;
let outputDirectory: string;

beforeEach(async () => {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), "style-photos-"));
  inputDirectory = path.join(rootDirectory, "input");
  outputDirectory = path.join(rootDirectory, "output");
  await mkdir(inputDirectory);
  jest.spyOn(console, "log").mockImplementation();
});

afterEach(() => rm(path.dirname(inputDirectory), { recursive: true }));

async function addPhoto(
  fileName: string,
  configureOutput?: (image: Sharp) => Sharp,
) {
  await writeFile(
    path.join(inputDirectory, fileName),
    await encodeBitmap(createQuadrantBitmap(), configureOutput),
  );
}

function runCommand(
  options: Partial<StyleDirectoryOptions> = {},
  renderStyles = returnSource,
) {
  return styleDirectory(
    {
      inputDirectory,
      outputDirectory,
      isCorrectionOnly: false,
      hasSheet: false,
      ...options,
    },
    { renderStyles, classifier: { classifyImage: async () => "food" } },
  );
}

function readOutput() {
  return readBitmap(sharp(path.join(outputDirectory, "a.png")));
}

describe("the style", () => {
  async function renderOutput(options: Partial<StyleDirectoryOptions>) {
    await addPhoto("a.jpg");
    outputDirectory = await mkdtemp(outputDirectory);
    await runCommand(options, renderOnCpu);
    return readOutput();
  }

  it("is the detected scene's free one by default", async () => {
    expect(await renderOutput({})).toEqual(
      await renderOutput({ styleId: "fresh" }),
    );
  });

  it("is monochrome for --style ink", async () => {
    const [red, green] = getPixel(await renderOutput({ styleId: "ink" }), 5, 5);

    expect(Math.abs(red - green)).toBeLessThan(8);
  });

  it("leaves a blank gray unchanged for --correction-only", async () => {
    await addPhoto("a.png", (image) => image.removeAlpha().linear(0, 70).png());

    await runCommand({ isCorrectionOnly: true }, renderOnCpu);

    expect(
      getColorError(getPixel(await readOutput(), 0, 0), [70, 70, 70]),
    ).toBeLessThanOrEqual(1);
  });
});

describe("an input", () => {
  it.each<[string, string, (image: Sharp) => Sharp]>([
    ["an upper-case extension", "a.JPEG", (image) => image.jpeg()],
    [
      "an EXIF orientation",
      "a.jpg",
      (image) => image.rotate(-90).withMetadata({ orientation: 6 }).jpeg(),
    ],
    [
      "a Display P3 profile",
      "a.png",
      (image) => image.withIccProfile("p3").png(),
    ],
    ["16 bits", "a.png", (image) => image.toColorspace("rgb16").png()],
  ])(
    "with %s is read upright and in sRGB",
    async (_, fileName, configureOutput) => {
      await addPhoto(fileName, configureOutput);

      await runCommand();

      expect(getQuadrantError(await readOutput())).toBeLessThanOrEqual(4);
    },
  );

  it("in grayscale is read as RGB", async () => {
    await addPhoto("a.png", (image) => image.toColorspace("b-w").png());

    await runCommand();

    expect(getPixel(await readOutput(), 40, 60)).toEqual([190, 190, 190]);
  });

  it("with transparency is composited on white", async () => {
    const create = {
      width: 4,
      height: 4,
      channels: 4,
      background: "#0000",
    } as const;
    await sharp({ create }).toFile(path.join(inputDirectory, "a.png"));

    await runCommand();

    expect(getPixel(await readOutput(), 1, 1)).toEqual([255, 255, 255]);
  });

  it("that is not an image is reported, and the others are written", async () => {
    await writeFile(path.join(inputDirectory, "a.jpg"), "text");
    await addPhoto("b.jpg");

    expect(await runCommand()).toEqual([
      expect.stringMatching(/^a.jpg: .*unsupported image format/),
    ]);
    expect(await readdir(outputDirectory)).toEqual(["b.png"]);
  });

  it("that is empty is reported", async () => {
    await writeFile(path.join(inputDirectory, "a.jpg"), "");

    expect(await runCommand()).toEqual([
      expect.stringMatching(/^a.jpg: .*empty/),
    ]);
  });

  it("that is truncated is reported", async () => {
    const bytes = await encodeBitmap(createQuadrantBitmap());
    await writeFile(
      path.join(inputDirectory, "a.jpg"),
      bytes.subarray(0, -100),
    );

    expect(await runCommand()).toEqual([
      expect.stringMatching(/^a.jpg: .*premature end/i),
    ]);
  });
});

describe("the output directory", () => {
  it("has one file for each of two photos with the same stem", async () => {
    await Promise.all(
      ["a.jpg", "a.jpeg", "b.jpg"].map((name) => addPhoto(name)),
    );

    await runCommand();

    expect(await readdir(outputDirectory)).toEqual([
      "a.jpeg.png",
      "a.jpg.png",
      "b.png",
    ]);
  });

  it("has a sheet for --sheet", async () => {
    await addPhoto("a & <b>.jpg");

    await runCommand({ hasSheet: true });

    expect(await readdir(outputDirectory)).toContain(
      "before-and-after.sheet.png",
    );
  });

  it("is skipped as input when it is inside the input directory", async () => {
    await addPhoto("a.jpg");
    outputDirectory = path.join(inputDirectory, "styled");
    await runCommand();

    await runCommand();

    expect(await readdir(outputDirectory)).toEqual(["a.png"]);
  });

  it("cannot be the input directory", async () => {
    await expect(
      runCommand({ outputDirectory: inputDirectory }),
    ).rejects.toThrow("must differ");
  });
});

it("rejects an input directory without photos", async () => {
  await expect(runCommand()).rejects.toThrow("contains no JPEG or PNG file");
});
