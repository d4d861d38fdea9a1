import { STYLE_IDS } from "../../lib/styling/styles";
import { GRADES } from "./grades";
import { createGradeTransform } from "./grading/gradeTransform";
import { bakeLut } from "./lut";
import { writeLut } from "./lutFile";

async function main(): Promise<void> {
  let byteCount = 0;
  for (const styleId of STYLE_IDS) {
    byteCount += await writeLut(
      styleId,
      bakeLut(createGradeTransform(GRADES[styleId])),
    );
  }
  console.log(`Wrote ${STYLE_IDS.length} LUTs, ${byteCount} bytes in total.`);
}

void main();
