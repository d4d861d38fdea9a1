import type { StyleId } from "../../../lib/catalog/styles";
import type { Grade } from "../grading/grade";
import { CINEMATIC_GRADES } from "./cinematic";
import { EDITORIAL_GRADES } from "./editorial";
import { NATURAL_GRADES } from "./natural";

export const GRADES: Record<StyleId, Grade> = {
  ...NATURAL_GRADES,
  ...CINEMATIC_GRADES,
  ...EDITORIAL_GRADES,
};
