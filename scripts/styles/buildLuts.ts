// Usage: npm run build:luts
import { STYLE_IDS } from "../../lib/catalog/styles";
import { GRADES } from "./grades";
import { createGradeTransform } from "./grading/gradeTransform";
import { bakeLut } from "./lut";
import { writeLut } from "./lutFile";
import { printRuleReport } from "./quality/ruleReport";

async function main(): Promise<void> {
  let byteCount = 0;
  for (const styleId of STYLE_IDS) {
    const lut = bakeLut(createGradeTransform(GRADES[styleId]));
    byteCount += await writeLut(styleId, lut);
  }
  console.log(`Wrote ${STYLE_IDS.length} LUTs, ${byteCount} bytes in total.`);
  await printRuleReport();
}

void main();
