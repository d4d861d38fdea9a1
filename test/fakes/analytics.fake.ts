import type { Analytics, AnalyticsEvent } from "../../lib/analytics/analytics";

export function createFakeAnalytics(): Analytics & {
  events: AnalyticsEvent[];
} {
  const events: AnalyticsEvent[] = [];
  return {
    events,
    async sendEvent(event) {
      events.push(event);
    },
  };
}
