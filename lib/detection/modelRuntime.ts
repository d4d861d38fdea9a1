export interface SceneModel {
  /**
   * Maps 224×224 RGB bytes to one probability per class. Calls must not
   * overlap.
   */
  runInference(rgbBytes: Uint8Array): Promise<Float32Array>;
}

export interface ModelRuntime {
  /** Loads assets/models/scene-classifier.tflite. */
  loadModel(): Promise<SceneModel>;
}
