import type { ReactNode } from "react";
import { useStore } from "zustand";

import { setParameter } from "../previewParameters";
import {
  getSampleSceneId,
  getSampleUri,
  SAMPLE_NAMES,
  SAMPLES,
} from "../samplePhotos";
import {
  TOUR_INTERVAL_MS,
  type SubjectName,
  type SubjectSelector,
} from "../subjectSelector";

export function SubjectPicker({
  subjectSelector,
}: {
  subjectSelector: SubjectSelector;
}): ReactNode {
  const { activePosition, isTouring, subjectNames } = useStore(
    subjectSelector.state,
  );
  const activeName = subjectNames[activePosition];

  function handleSelect(subjectName: SubjectName): void {
    subjectSelector.selectSubject(subjectName);
    if (activePosition === "back") setParameter("sample", subjectName);
  }

  return (
    <section className="card subjects">
      <div className="heading">
        <h2>Point the {activePosition} camera</h2>
        <button
          aria-pressed={activeName === "webcam"}
          onClick={() => handleSelect("webcam")}
        >
          Webcam
        </button>
      </div>
      <p>
        {isTouring
          ? `It moves on every ${TOUR_INTERVAL_MS / 1000} seconds until you touch the app.`
          : "Pick a subject and watch the scene and its styles follow."}
      </p>
      <div className="samples">
        {SAMPLE_NAMES.map((name) => (
          <button
            key={name}
            aria-label={SAMPLES[name].description}
            aria-pressed={name === activeName}
            title={`${SAMPLES[name].description} (${name})`}
            data-scene={getSampleSceneId(name)}
            onClick={() => handleSelect(name)}
          >
            <img
              src={getSampleUri(name)}
              alt=""
              loading="lazy"
              decoding="async"
            />
          </button>
        ))}
      </div>
    </section>
  );
}
