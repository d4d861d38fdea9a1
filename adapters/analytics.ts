import type { Analytics } from "../lib/analytics/analytics";

export const analytics: Analytics = {
  async sendEvent({ name, sceneId, styleId, installId }) {
    const url = process.env.EXPO_PUBLIC_ANALYTICS_URL;
    if (!url) return;

    const response = await fetch(url, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      // A cookie would identify the device after installId is deleted.
      credentials: "omit",
      body: JSON.stringify({ name, sceneId, styleId, installId }),
    });
    if (!response.ok) {
      throw new Error(`POST ${url} returned status ${response.status}`);
    }
  },
};
