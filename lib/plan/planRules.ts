import { z } from "zod";

import type { Style } from "../catalog/styles";
import type { PlanStatus } from "./planStatus";

const FREE_LONG_EDGE = 2048;

export const exportPolicySchema = z.object({
  /** Null keeps the source's size. */
  maximumLongEdge: z.int().nullable(),
  hasWatermark: z.boolean(),
  keepsOriginal: z.boolean(),
});

export type ExportPolicy = z.infer<typeof exportPolicySchema>;

export function getExportPolicy(
  status: PlanStatus,
  keepOriginals: boolean,
): ExportPolicy {
  if (status === "pro")
    return {
      maximumLongEdge: null,
      hasWatermark: false,
      keepsOriginal: keepOriginals,
    };
  return {
    maximumLongEdge: FREE_LONG_EDGE,
    hasWatermark: true,
    // Restyle needs the original to restore full quality after verification.
    keepsOriginal: status === "unverified",
  };
}

export function isStyleLocked(style: Style, status: PlanStatus): boolean {
  return status !== "pro" && !style.isFree;
}
