/** Lets the caller follow and stop a task that runs on many photos. */
export interface TaskControl {
  /** Once it is aborted, the task starts on no further photo. */
  signal?: AbortSignal;
  onProgress?: (completedCount: number) => void;
}
