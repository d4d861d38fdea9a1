import type { PreviewPage } from "../PreviewPage";

/** Runs in the app opened with `query`, and calls `onStateReached` in each state. */
export interface Scenario {
  query: string;
  runScenario(
    app: PreviewPage,
    onStateReached: (stateName: string) => Promise<void>,
  ): Promise<void>;
}

/** Keyed by `<feature>: <situation>`, so that a filter can select a feature. */
export type Scenarios = Record<string, Scenario>;
