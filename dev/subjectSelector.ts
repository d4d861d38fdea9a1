import { createStore, type StoreApi } from "zustand/vanilla";

import type { CameraPosition } from "../lib/camera/camera";
import { SAMPLE_NAMES, type SampleName } from "./samplePhotos";

export const TOUR_INTERVAL_MS = 6000;

/** One sample of each scene. */
const TOUR_SAMPLE_NAMES: SampleName[] = [
  "travel-1",
  "food-3",
  "pet-1",
  "street-2",
  "night-1",
  "portrait-1",
  "general-1",
  "event-1",
];
const FRONT_SAMPLE_NAME: SampleName = "portrait-1";

const SUBJECT_NAMES = [...SAMPLE_NAMES, "webcam"] as const;

export type SubjectName = (typeof SUBJECT_NAMES)[number];

interface SubjectState {
  subjectNames: Record<CameraPosition, SubjectName>;
  activePosition: CameraPosition;
  /** Whether the back camera changes its subject every `TOUR_INTERVAL_MS`. */
  isTouring: boolean;
}

/** Holds what each simulated camera points at. */
export interface SubjectSelector {
  state: StoreApi<SubjectState>;
  /** Points the active camera at `subjectName` and ends the tour. */
  selectSubject(subjectName: SubjectName): void;
  setActivePosition(position: CameraPosition): void;
  /** Does nothing once the tour has ended. */
  advanceTour(): void;
  stopTour(): void;
}

function parseSubjectName(value: string): SubjectName {
  const subjectName = SUBJECT_NAMES.find((name) => name === value);
  if (subjectName === undefined)
    throw new Error(
      `sample "${value}" is not one of ${SUBJECT_NAMES.join(", ")}`,
    );
  return subjectName;
}

/** A null `sampleParameter` starts the tour. */
export function createSubjectSelector(
  sampleParameter: string | null,
): SubjectSelector {
  const back = parseSubjectName(sampleParameter ?? TOUR_SAMPLE_NAMES[0]);
  const state = createStore<SubjectState>(() => ({
    subjectNames: { back, front: back === "webcam" ? back : FRONT_SAMPLE_NAME },
    activePosition: "back",
    isTouring: sampleParameter === null,
  }));
  let tourIndex = 0;

  function setSubject(subjectName: SubjectName): void {
    state.setState(({ activePosition, subjectNames }) => ({
      subjectNames: { ...subjectNames, [activePosition]: subjectName },
    }));
  }

  function stopTour(): void {
    state.setState({ isTouring: false });
  }

  return {
    state,
    selectSubject(subjectName) {
      stopTour();
      setSubject(subjectName);
    },
    setActivePosition: (activePosition) => state.setState({ activePosition }),
    advanceTour() {
      if (!state.getState().isTouring) return;
      tourIndex = (tourIndex + 1) % TOUR_SAMPLE_NAMES.length;
      setSubject(TOUR_SAMPLE_NAMES[tourIndex]);
    },
    stopTour,
  };
}
