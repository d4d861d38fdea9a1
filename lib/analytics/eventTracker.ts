import { getStyle, type StyleId } from "../catalog/styles";
import { logger } from "../logger";
import type { SettingsStore } from "../settings/settingsStore";
import type { Analytics, AnalyticsEventName } from "./analytics";

export interface EventTracker {
  /** Sends nothing unless the user has opted in. A failed event is dropped. */
  trackEvent(name: AnalyticsEventName, styleId: StyleId | null): void;
}

export function createEventTracker(
  analytics: Analytics,
  settingsStore: SettingsStore,
): EventTracker {
  function trackEvent(name: AnalyticsEventName, styleId: StyleId | null): void {
    const { installId } = settingsStore.state.getState();
    if (installId === null) return;
    const sceneId = styleId === null ? null : getStyle(styleId).sceneId;
    analytics
      .sendEvent({ name, sceneId, styleId, installId })
      .catch((error: unknown) =>
        logger.info("Dropped an analytics event", { name, error }),
      );
  }

  return { trackEvent };
}
