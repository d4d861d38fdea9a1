// Usage: npm run build:luts [-- <photo directory>]
import { STYLE_IDS } from "../../lib/catalog/styles";
import { loadSkia } from "../headless/skia";
import { GRADES } from "./grades";
import { createGradeTransform } from "./grading/gradeTransform";
import { bakeLut } from "./lut";
import { writeLut } from "./lutFile";
import { readPhotos } from "./quality/photoDistances";
import { printPhotoReport } from "./quality/photoReport";
import { printRuleReport } from "./quality/ruleReport";

async function main(photoDirectory = "dev/sample-photos"): Promise<void> {
  const photos = await readPhotos(photoDirectory);

  let byteCount = 0;
  for (const styleId of STYLE_IDS) {
    const lut = bakeLut(createGradeTransform(GRADES[styleId]));
    byteCount += await writeLut(styleId, lut);
  }
  console.log(`Wrote ${STYLE_IDS.length} LUTs, ${byteCount} bytes in total.`);

  await printRuleReport();
  await loadSkia();
  await printPhotoReport(photos);
}

void main(process.argv[2]);
