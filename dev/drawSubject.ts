/** The amplitude of the hand-held drift, as a fraction of the short edge. */
const DRIFT_AMPLITUDE = 0.012;

export type Subject = ImageBitmap | HTMLVideoElement;

interface SubjectPose {
  /** Rotates and mirrors the subject about the center of the canvas. */
  transform: DOMMatrix;
  zoom: number;
  /** The subject's horizontal offset, in view widths. At 0 it covers the canvas. */
  offset: number;
}

export function drawSubject(
  context: CanvasRenderingContext2D,
  subject: Subject,
  { transform, zoom, offset }: SubjectPose,
): void {
  const { width, height } = context.canvas;
  const [cosine, sine] = [Math.abs(transform.a), Math.abs(transform.b)];
  const viewWidth = width * cosine + height * sine;
  const viewHeight = width * sine + height * cosine;
  const scale =
    Math.max(viewWidth / subject.width, viewHeight / subject.height) *
    (1 + 2 * DRIFT_AMPLITUDE) *
    zoom;
  const driftDistance = DRIFT_AMPLITUDE * Math.min(width, height);
  const seconds = performance.now() / 1000;
  const viewMatrix = new DOMMatrix()
    .translate(width / 2, height / 2)
    .multiply(transform)
    .translate(Math.round(offset * viewWidth), 0);
  const subjectMatrix = viewMatrix
    .translate(
      Math.sin(seconds * 0.7) * driftDistance,
      Math.cos(seconds * 0.5) * driftDistance,
    )
    .scale(scale);

  context.save();
  context.setTransform(viewMatrix);
  context.beginPath();
  context.rect(-viewWidth / 2, -viewHeight / 2, viewWidth, viewHeight);
  context.clip();
  // Below a zoom of 1 the view exceeds the subject, so reflections surround it.
  const tileOffsets = zoom < 1 ? [-1, 0, 1] : [0];
  for (const row of tileOffsets) {
    for (const column of tileOffsets) {
      context.setTransform(
        subjectMatrix
          .translate(column * subject.width, row * subject.height)
          .scale(column === 0 ? 1 : -1, row === 0 ? 1 : -1),
      );
      context.drawImage(subject, -subject.width / 2, -subject.height / 2);
    }
  }
  context.restore();
}
