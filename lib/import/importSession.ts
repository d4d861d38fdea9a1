import pLimit from "p-limit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { StyleId } from "../catalog/styles";
import { createId } from "../createId";
import { logger } from "../logger";
import type { NoticeStore } from "../notices";
import type { PhotoStore } from "../photos/photoStore";
import { disposeStill } from "../rendering/renderStill";
import type { Capture } from "../save/capture";
import type { CaptureSaver } from "../save/captureSaver";
import type { ExportQueue } from "../save/exportQueue";
import { getSaveFailure } from "../save/saveFailure";
import { discardFiles } from "../storage/discardFiles";
import {
  copySourceFile,
  loadImportSource,
  type ImportInput,
  type ImportSource,
  type SourceDependencies,
} from "./importSource";
import { ImportError, type ImportErrorReason } from "./prepareImport";

export type ImportState =
  | { status: "closed" | "loading" }
  | { status: "rejected"; reason: ImportErrorReason }
  /**
   * "saving" lasts while the capture is pending, queued or awaiting Retry. `photoId`
   * stays set afterward, since a purchase can still save a capture that was deferred.
   */
  | { status: "ready" | "saving"; source: ImportSource; photoId: string | null }
  | { status: "saved"; source: ImportSource; photoId: string };

/** The one open import or restyle. It owns the picked file, its conversion and its still. */
export interface ImportSession {
  state: StoreApi<ImportState>;
  /** Closes the previous import, also if that one is still loading. */
  openImport(input: ImportInput): Promise<void>;
  /** Does nothing unless the status is "ready". */
  saveImport(styleId: StyleId): Promise<void>;
  /** A save that has started continues. */
  closeImport(): void;
}

interface ImportSessionDependencies extends SourceDependencies {
  captureSaver: CaptureSaver;
  exportQueue: ExportQueue;
  noticeStore: NoticeStore;
  photoStore: PhotoStore;
}

export function createImportSession(
  dependencies: ImportSessionDependencies,
): ImportSession {
  const { captureSaver, exportQueue, fileStore, noticeStore, photoStore } =
    dependencies;
  const state = createStore<ImportState>(() => ({ status: "closed" }));
  // A source must not be deleted while `saveImport` copies it.
  const runExclusively = pLimit(1);

  function releaseSource(importState: ImportState): void {
    if (!("source" in importState)) return;
    const { photo, still, uri } = importState.source;
    disposeStill(still);
    if (photo === null) void runExclusively(discardFiles, fileStore, [uri]);
  }

  function closeImport(): void {
    const importState = state.getState();
    state.setState({ status: "closed" }, true);
    releaseSource(importState);
  }

  async function loadState(input: ImportInput): Promise<ImportState> {
    try {
      return {
        status: "ready",
        source: await loadImportSource(input, dependencies),
        photoId: null,
      };
    } catch (error) {
      if (error instanceof ImportError)
        return { status: "rejected", reason: error.reason };
      logger.error("Failed to decode the image to restyle", { error });
      return { status: "rejected", reason: "unreadable" };
    }
  }

  async function openImport(input: ImportInput): Promise<void> {
    closeImport();
    const loadingState: ImportState = { status: "loading" };
    state.setState(loadingState, true);
    const loadedState = await loadState(input);
    if (state.getState() === loadingState) state.setState(loadedState, true);
    else releaseSource(loadedState);
  }

  /** Derives the status from the capture, job or photo with the submitted `photoId`. */
  function updateSaveStatus(): void {
    const importState = state.getState();
    if (importState.status !== "ready" && importState.status !== "saving")
      return;
    const { photoId, source } = importState;
    if (photoId === null) return;
    const hasPhotoId = ({ id }: { id: string }): boolean => id === photoId;
    const isSaved = photoStore.state.getState().photos.some(hasPhotoId);
    const isInProgress = [
      ...captureSaver.pendingCaptures.getState(),
      ...exportQueue.jobs.getState(),
    ].some(hasPhotoId);
    const status = isSaved ? "saved" : isInProgress ? "saving" : "ready";
    if (status !== importState.status)
      state.setState({ status, source, photoId }, true);
  }

  /**
   * Resolves to the capture's id, or to null on failure. The capture owns a copy,
   * so discarding it does not delete `source.uri`.
   */
  async function submitCapture(
    source: ImportSource,
    styleId: StyleId,
  ): Promise<string | null> {
    const capture: Capture = {
      id: createId(),
      source: "import",
      renderSettings: {
        styleId,
        aspectRatio: source.photo?.aspectRatio ?? null,
      },
      pressedAt: new Date(),
      isDownscaled: source.isDownscaled,
      importedUri: source.uri,
    };
    try {
      const copyUri = await copySourceFile(source, fileStore);
      await captureSaver.saveCapture(capture, [copyUri]);
      return capture.id;
    } catch (error) {
      logger.info("Failed to copy the source of an import", { error });
      noticeStore.showNotice(getSaveFailure(fileStore));
      return null;
    }
  }

  async function saveImport(styleId: StyleId): Promise<void> {
    const importState = state.getState();
    if (importState.status !== "ready") return;
    const { source } = importState;
    const savingState: ImportState = {
      status: "saving",
      source,
      photoId: null,
    };
    state.setState(savingState, true);
    const captureId = await runExclusively(submitCapture, source, styleId);
    if (state.getState() !== savingState) return;
    state.setState(
      captureId === null ? importState : { ...savingState, photoId: captureId },
      true,
    );
    updateSaveStatus();
  }

  exportQueue.jobs.subscribe(updateSaveStatus);
  captureSaver.pendingCaptures.subscribe(updateSaveStatus);

  return { state, openImport, saveImport, closeImport };
}
