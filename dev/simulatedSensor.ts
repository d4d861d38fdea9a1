import type { SkImage } from "@shopify/react-native-skia";

import { swapsDimensions } from "../lib/imaging/orientation";
import type { Size } from "../lib/imaging/size";
import { createOpaqueImage } from "../lib/imaging/skiaFactories";
import { createCanvasContext, encodeJpeg, loadBitmap } from "./browserImages";
import { getSampleUri } from "./samplePhotos";
import { getRollDegrees, type Attitude } from "./simulatedAttitude";

const PHOTO_SIZE: Size = { width: 3024, height: 4032 };
const FRAME_SCALE = Math.min(2, Math.ceil(devicePixelRatio));
/** Sideways, as a phone's sensor is mounted. */
const FRAME_SIZE: Size = {
  width: 640 * FRAME_SCALE,
  height: 480 * FRAME_SCALE,
};
/** The amplitude of the hand-held drift, as a fraction of the short edge. */
const PAN_AMPLITUDE = 0.012;

export interface SimulatedSensor {
  /** Returns an image that needs a clockwise quarter turn. The caller disposes it. */
  readFrame(zoom: number, isMirrored: boolean): SkImage;
  capturePhoto(zoom: number, isMirrored: boolean): Blob;
}

async function loadSubject(
  sampleName: string,
): Promise<ImageBitmap | HTMLVideoElement> {
  if (sampleName !== "webcam") return loadBitmap(getSampleUri(sampleName));
  const video = document.createElement("video");
  video.muted = true;
  video.srcObject = await navigator.mediaDevices.getUserMedia({ video: true });
  await video.play();
  return Object.assign(video, {
    width: video.videoWidth,
    height: video.videoHeight,
  });
}

export async function loadSimulatedSensor(
  sampleName: string,
  attitude: Attitude,
): Promise<SimulatedSensor> {
  const subject = await loadSubject(sampleName);
  const frameContext = createCanvasContext(FRAME_SIZE);
  // Encoding 12 MP is too slow for a burst here, so a still subject is encoded once.
  const encodedPhotos = new Map<string, Blob>();

  /** Covers the canvas with the subject, which `transform` turns about its center. */
  function drawSubject(
    context: CanvasRenderingContext2D,
    transform: DOMMatrix,
    zoom: number,
  ): void {
    const { width, height } = context.canvas;
    const [cosine, sine] = [Math.abs(transform.a), Math.abs(transform.b)];
    const viewWidth = width * cosine + height * sine;
    const viewHeight = width * sine + height * cosine;
    const scale =
      Math.max(viewWidth / subject.width, viewHeight / subject.height) *
      (1 + 2 * PAN_AMPLITUDE) *
      zoom;
    const panDistance = PAN_AMPLITUDE * Math.min(width, height);
    const seconds = performance.now() / 1000;
    const matrix = new DOMMatrix()
      .translate(width / 2, height / 2)
      .multiply(transform)
      .translate(
        Math.sin(seconds * 0.7) * panDistance,
        Math.cos(seconds * 0.5) * panDistance,
      )
      .scale(scale);

    // Below a zoom of 1 the view exceeds the subject, so reflections surround it.
    const tileOffsets = zoom < 1 ? [-1, 0, 1] : [0];
    for (const row of tileOffsets) {
      for (const column of tileOffsets) {
        context.setTransform(
          matrix
            .translate(column * subject.width, row * subject.height)
            .scale(column === 0 ? 1 : -1, row === 0 ? 1 : -1),
        );
        context.drawImage(subject, -subject.width / 2, -subject.height / 2);
      }
    }
  }

  function encodePhoto(zoom: number, isMirrored: boolean): Blob {
    const context = createCanvasContext(
      swapsDimensions(attitude.orientation)
        ? { width: PHOTO_SIZE.height, height: PHOTO_SIZE.width }
        : PHOTO_SIZE,
    );
    const transform = new DOMMatrix()
      .rotate(-attitude.tiltDegrees)
      .scale(isMirrored ? -1 : 1, 1);
    drawSubject(context, transform, zoom);
    return encodeJpeg(context, 0.92);
  }

  return {
    readFrame(zoom, isMirrored) {
      // The subject turns against the roll, and mirroring reverses that rotation.
      const degrees = getRollDegrees(attitude) * (isMirrored ? 1 : -1);
      drawSubject(frameContext, new DOMMatrix().rotate(degrees - 90), zoom);
      const { data } = frameContext.getImageData(
        0,
        0,
        FRAME_SIZE.width,
        FRAME_SIZE.height,
      );
      return createOpaqueImage(new Uint8Array(data.buffer), FRAME_SIZE);
    },
    capturePhoto(zoom, isMirrored) {
      const key = `${zoom} ${isMirrored}`;
      const photo = encodedPhotos.get(key) ?? encodePhoto(zoom, isMirrored);
      if (subject instanceof ImageBitmap) encodedPhotos.set(key, photo);
      return photo;
    },
  };
}
