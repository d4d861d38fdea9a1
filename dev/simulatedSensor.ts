import type { SkImage } from "@shopify/react-native-skia";

import { swapsDimensions } from "../lib/imaging/orientation";
import { limitLongEdge, type Size } from "../lib/imaging/size";
import { createOpaqueImage } from "../lib/imaging/skiaFactories";
import { createCanvasContext, encodeJpeg, loadBitmap } from "./browserImages";
import { drawSubject, type Subject } from "./drawSubject";
import { getParameter } from "./previewParameters";
import { getSampleUri } from "./samplePhotos";
import { getRollDegrees, type Attitude } from "./simulatedAttitude";
import type { SubjectName } from "./subjectSelector";

const PHOTO_SIZE = limitLongEdge(
  { width: 3024, height: 4032 },
  Number(getParameter("photoLongEdge") ?? Infinity),
);
const FRAME_SCALE = Math.min(2, Math.ceil(devicePixelRatio));
/** Sideways, as a phone's sensor is mounted. */
const FRAME_SIZE: Size = {
  width: 640 * FRAME_SCALE,
  height: 480 * FRAME_SCALE,
};
const PAN_DURATION_MS = 600;

export interface SimulatedSensor {
  isMirrored: boolean;
  /** Resolves when the subject is loaded and the pan starts. The latest call wins. */
  panToSubject(subjectName: SubjectName): Promise<void>;
  /** Returns an image that needs a clockwise quarter turn. The caller disposes it. */
  readFrame(zoom: number): SkImage;
  capturePhoto(zoom: number): Blob;
}

async function loadSubject(subjectName: SubjectName): Promise<Subject> {
  if (subjectName !== "webcam") return loadBitmap(getSampleUri(subjectName));
  const video = document.createElement("video");
  video.muted = true;
  video.srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
  await video.play();
  return Object.assign(video, {
    width: video.videoWidth,
    height: video.videoHeight,
  });
}

function stopWebcam(subject: Subject): void {
  if (subject instanceof HTMLVideoElement)
    (subject.srcObject as MediaStream)
      .getTracks()
      .forEach((track) => track.stop());
}

export async function loadSimulatedSensor(
  initialSubjectName: SubjectName,
  attitude: Attitude,
  isMirrored: boolean,
): Promise<SimulatedSensor> {
  let requestedName = initialSubjectName;
  let subject = await loadSubject(initialSubjectName);
  let previousSubject = subject;
  let panStartTime = -Infinity;
  const frameContext = createCanvasContext(FRAME_SIZE);
  // Encoding 12 MP is too slow for a burst here, so a still subject is encoded once.
  const photosByZoom = new Map<number, Blob>();

  function getPanProgress(): number {
    return Math.min(1, (performance.now() - panStartTime) / PAN_DURATION_MS);
  }

  function drawView(
    context: CanvasRenderingContext2D,
    transform: DOMMatrix,
    zoom: number,
  ): void {
    const offset = (1 + Math.cos(Math.PI * getPanProgress())) / 2;
    if (offset > 0)
      drawSubject(context, previousSubject, {
        transform,
        zoom,
        offset: offset - 1,
      });
    drawSubject(context, subject, { transform, zoom, offset });
  }

  function encodePhoto(zoom: number): Blob {
    const context = createCanvasContext(
      swapsDimensions(attitude.orientation)
        ? { width: PHOTO_SIZE.height, height: PHOTO_SIZE.width }
        : PHOTO_SIZE,
    );
    const transform = new DOMMatrix()
      .rotate(-attitude.tiltDegrees)
      .scale(isMirrored ? -1 : 1, 1);
    drawView(context, transform, zoom);
    return encodeJpeg(context, 0.92);
  }

  return {
    isMirrored,
    async panToSubject(subjectName) {
      if (subjectName === requestedName) return;
      requestedName = subjectName;
      const nextSubject = await loadSubject(subjectName);
      if (subjectName !== requestedName) return stopWebcam(nextSubject);
      stopWebcam(subject);
      [previousSubject, subject] = [subject, nextSubject];
      panStartTime = performance.now();
      photosByZoom.clear();
    },
    readFrame(zoom) {
      // The subject turns against the roll, and mirroring reverses that rotation.
      const degrees = getRollDegrees(attitude) * (isMirrored ? 1 : -1);
      drawView(frameContext, new DOMMatrix().rotate(degrees - 90), zoom);
      const { data } = frameContext.getImageData(
        0,
        0,
        FRAME_SIZE.width,
        FRAME_SIZE.height,
      );
      return createOpaqueImage(new Uint8Array(data.buffer), FRAME_SIZE);
    },
    capturePhoto(zoom) {
      const isStill = subject instanceof ImageBitmap && getPanProgress() === 1;
      const photo = photosByZoom.get(zoom) ?? encodePhoto(zoom);
      if (isStill) photosByZoom.set(zoom, photo);
      return photo;
    },
  };
}
