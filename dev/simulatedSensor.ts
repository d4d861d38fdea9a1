import type { SkImage } from "@shopify/react-native-skia";

import type { Size } from "../lib/imaging/size";
import { createOpaqueImage } from "../lib/imaging/skiaFactories";
import { createCanvasContext, encodeJpeg, loadBitmap } from "./browserImages";
import { getSampleUri } from "./samplePhotos";

const PHOTO_SIZE: Size = { width: 3024, height: 4032 };
const FRAME_SCALE = Math.min(2, Math.ceil(devicePixelRatio));
/** Sideways, as a phone's sensor is mounted. */
const FRAME_SIZE: Size = {
  width: 640 * FRAME_SCALE,
  height: 480 * FRAME_SCALE,
};
/** The amplitude of the hand-held drift, as a fraction of the width. */
const PAN_AMPLITUDE = 0.012;

export interface SimulatedSensor {
  /** Returns an image that needs a clockwise quarter turn. The caller disposes it. */
  readFrame(zoom: number): SkImage;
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
): Promise<SimulatedSensor> {
  const subject = await loadSubject(sampleName);
  const frameContext = createCanvasContext(FRAME_SIZE);
  // Encoding 12 MP is too slow for a burst here, so a still subject is encoded once.
  const encodedPhotos = new Map<string, Blob>();

  /** Draws the upright 3:4 view, which `transform` turns about the canvas's center. */
  function drawSubject(
    context: CanvasRenderingContext2D,
    transform: DOMMatrix,
    zoom: number,
  ): void {
    const { width, height } = context.canvas;
    const viewWidth = Math.min(width, height);
    const viewHeight = Math.max(width, height);
    const scale =
      Math.max(viewWidth / subject.width, viewHeight / subject.height) *
      (1 + 2 * PAN_AMPLITUDE) *
      zoom;
    const seconds = performance.now() / 1000;
    context.setTransform(
      new DOMMatrix().translate(width / 2, height / 2).multiply(transform),
    );
    context.translate(
      Math.sin(seconds * 0.7) * PAN_AMPLITUDE * viewWidth,
      Math.cos(seconds * 0.5) * PAN_AMPLITUDE * viewWidth,
    );
    context.scale(scale, scale);
    context.drawImage(subject, -subject.width / 2, -subject.height / 2);
  }

  function encodePhoto(zoom: number, isMirrored: boolean): Blob {
    const context = createCanvasContext(PHOTO_SIZE);
    drawSubject(context, new DOMMatrix().scale(isMirrored ? -1 : 1, 1), zoom);
    return encodeJpeg(context, 0.92);
  }

  return {
    readFrame(zoom) {
      drawSubject(frameContext, new DOMMatrix().rotate(-90), zoom);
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
