import type { SceneId } from "../catalog/scenes";
import type { StyleId } from "../catalog/styles";

export type AnalyticsEventName =
  | "capture_saved"
  | "import_saved"
  | "photo_shared"
  | "paywall_opened"
  | "purchase_completed";

export interface AnalyticsEvent {
  name: AnalyticsEventName;
  sceneId: SceneId | null;
  styleId: StyleId | null;
  installId: string;
}

export interface Analytics {
  sendEvent(event: AnalyticsEvent): Promise<void>;
}
