import { z } from "zod";

import { ASPECT_RATIOS } from "../imaging/aspectRatio";
import { STYLE_IDS } from "./styles";

export const renderSettingsSchema = z.object({
  /** Also determines the scene. */
  styleId: z.enum(STYLE_IDS),
  /** Null keeps the whole source. */
  aspectRatio: z.enum(ASPECT_RATIOS).nullable(),
});

/** What the user chose for a photo. It passes unchanged from the press to the shader. */
export type RenderSettings = z.infer<typeof renderSettingsSchema>;
