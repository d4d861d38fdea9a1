import path from "node:path";
import sharp from "sharp";

import {
  SYMBOL_PATHS,
  SYMBOL_STROKE_WIDTH,
} from "../../lib/rendering/symbolPaths";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/images");

/** The symbol's side as a fraction of the visible icon's side. */
const ICON_SYMBOL_SCALE = 0.61;
/** Android launchers show the central 72 dp of a 108 dp adaptive icon layer. */
const ADAPTIVE_SYMBOL_SCALE = (ICON_SYMBOL_SCALE * 72) / 108;

interface SymbolColors {
  corners: string;
  leftHalf: string;
  rightHalf: string;
}

const BRAND_COLORS: SymbolColors = {
  corners: "#FFFFFF",
  leftHalf: "#0A84FF",
  rightHalf: "#FFB340",
};

/** Android tints a themed icon and reads only its alpha channel. */
const MONOCHROME_COLORS: SymbolColors = {
  corners: "#FFFFFF",
  leftHalf: "#FFFFFF99",
  rightHalf: "#FFFFFF",
};

const BACKGROUND = `
  <linearGradient id="background" x1="0.3" y1="0" x2="0.7" y2="1.1">
    <stop offset="0" stop-color="#1B2940" />
    <stop offset="1" stop-color="#07090F" />
  </linearGradient>
  <rect width="100" height="100" fill="url(#background)" />`;

/** Returns SVG elements centered in a 100×100 view box, which `scale` 1 fills. */
function drawSymbol(scale: number, colors: SymbolColors): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path
        d="${SYMBOL_PATHS.corners}"
        fill="none" stroke="${colors.corners}" stroke-width="${SYMBOL_STROKE_WIDTH}" stroke-linecap="round" />
      <path d="${SYMBOL_PATHS.leftHalf}" fill="${colors.leftHalf}" />
      <path d="${SYMBOL_PATHS.rightHalf}" fill="${colors.rightHalf}" />
    </g>`;
}

interface ImageDefinition {
  fileName: string;
  sizeInPixels: number;
  content: string;
  /** App Store Connect rejects an icon that has an alpha channel. */
  isOpaque?: boolean;
}

const IMAGES: ImageDefinition[] = [
  {
    fileName: "icon.png",
    sizeInPixels: 1024,
    content: BACKGROUND + drawSymbol(ICON_SYMBOL_SCALE, BRAND_COLORS),
    isOpaque: true,
  },
  {
    fileName: "adaptive-background.png",
    sizeInPixels: 512,
    content: BACKGROUND,
    isOpaque: true,
  },
  {
    fileName: "adaptive-foreground.png",
    sizeInPixels: 512,
    content: drawSymbol(ADAPTIVE_SYMBOL_SCALE, BRAND_COLORS),
  },
  {
    fileName: "adaptive-monochrome.png",
    sizeInPixels: 512,
    content: drawSymbol(ADAPTIVE_SYMBOL_SCALE, MONOCHROME_COLORS),
  },
  {
    fileName: "splash.png",
    sizeInPixels: 512,
    content: drawSymbol(1, BRAND_COLORS),
  },
  {
    fileName: "symbol.png",
    sizeInPixels: 256,
    content: drawSymbol(1, BRAND_COLORS),
  },
];

async function writeImage(definition: ImageDefinition): Promise<void> {
  const { fileName, sizeInPixels, content, isOpaque } = definition;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${sizeInPixels}" height="${sizeInPixels}">${content}</svg>`;
  const image = sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
  if (isOpaque) image.removeAlpha();
  await image.toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`Wrote assets/images/${fileName}`);
}

async function main(): Promise<void> {
  for (const definition of IMAGES) await writeImage(definition);
}

void main();
