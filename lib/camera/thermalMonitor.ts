export interface ThermalMonitor {
  /** Whether the thermal state is serious or worse. */
  isStateSerious(): boolean;
  /** Returns the unsubscribe function. */
  addStateListener(listener: () => void): () => void;
}
