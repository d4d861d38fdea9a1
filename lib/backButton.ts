/** Android's Back button or gesture. */
export interface BackButton {
  /** Calls `listener` in place of navigating back. Returns the unsubscribe function. */
  interceptPress(listener: () => void): () => void;
}
