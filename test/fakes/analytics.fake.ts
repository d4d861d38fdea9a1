import type { Analytics, AnalyticsEvent } from "../../lib/analytics/analytics";

export class FakeAnalytics implements Analytics {
  events: AnalyticsEvent[] = [];

  async sendEvent(event: AnalyticsEvent) {
    this.events.push(event);
  }
}
