import type { AppCore } from "../lib/appCore";
import type { RenderSettings } from "../lib/catalog/renderSettings";
import { createId } from "../lib/createId";
import type { Capture } from "../lib/save/capture";
import { flushPromises, phone } from "./testPhone";

export type CaptureOptions = Partial<
  Capture & RenderSettings & { frameCount: number }
>;

export function createCapture({
  styleId = "clear",
  aspectRatio = null,
  ...overrides
}: CaptureOptions = {}): Capture {
  return {
    id: createId(),
    source: "camera",
    renderSettings: { styleId, aspectRatio },
    pressedAt: new Date(),
    ...overrides,
  };
}

export function createFrame() {
  return phone.disk.createTemporaryFile(phone.camera.photoBytes);
}

/** Launches the app without its screens and lets it resume earlier jobs. */
export async function launchAndRecover() {
  phone.disk.deleteTemporaryFiles();
  const core = await phone.launchCore();
  await flushPromises();
  return core;
}

/** Resolves to the capture's photos once its save has finished or awaits the user. */
export async function saveCapture(
  { captureSaver }: AppCore,
  { frameCount = 1, ...options }: CaptureOptions = {},
) {
  const capture = createCapture(options);
  void captureSaver.saveCapture(
    capture,
    Array.from({ length: frameCount }, createFrame),
  );
  await flushPromises();
  return phone
    .getStoredPhotos()
    .filter(({ id, burstId }) => (burstId ?? id) === capture.id);
}

export async function launchAndSaveCapture(options?: CaptureOptions) {
  const core = await phone.launchCore();
  await saveCapture(core, options);
  return core;
}

export function getFailedJobs({ exportQueue }: AppCore) {
  return exportQueue.jobs
    .getState()
    .filter(({ status }) => status === "failed");
}

export async function retryFailedJobs(core: AppCore) {
  getFailedJobs(core).forEach(({ id }) => core.exportQueue.retryJob(id));
  await flushPromises();
}

export async function discardFailedJobs(core: AppCore) {
  getFailedJobs(core).forEach(({ id }) => core.exportQueue.discardJob(id));
  await flushPromises();
}

export function getNoticeKinds({ noticeStore }: AppCore) {
  return noticeStore.state.getState().map(({ kind }) => kind);
}
