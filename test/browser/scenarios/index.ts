import { CAMERA_SCENARIOS } from "./camera";
import { DETAIL_SCENARIOS } from "./detail";
import { GALLERY_SCENARIOS } from "./gallery";
import { PAYWALL_SCENARIOS } from "./paywall";
import { RESTYLE_SCENARIOS } from "./restyle";
import { SAVING_SCENARIOS } from "./saving";
import type { Scenarios } from "./scenario";
import { SETTINGS_SCENARIOS } from "./settings";

/** The states that the accessibility tests and the screenshots cover. */
export const SCENARIOS: Scenarios = {
  ...CAMERA_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...GALLERY_SCENARIOS,
  ...PAYWALL_SCENARIOS,
  ...RESTYLE_SCENARIOS,
  ...SAVING_SCENARIOS,
  ...SETTINGS_SCENARIOS,
};
