import { BILLING_MODES } from "./billing.fake";
import { SAMPLE_NAMES } from "./samplePhotos";

/** The values that the control panel offers for each URL parameter. */
const PARAMETER_VALUES = {
  sample: [...SAMPLE_NAMES, "webcam"],
  plan: ["free", "pro", "unverified"],
  billing: BILLING_MODES,
  captureCount: ["0", "9", "10"],
  importCount: ["0", "4", "5"],
  photoCount: ["20", "10000"],
  cameraPermission: ["denied"],
  libraryPermission: ["denied"],
  camera: ["starting", "noFrames", "interrupted", "error"],
  orientation: ["left", "down", "right"],
  tilt: ["-8", "3"],
  pitch: ["45", "85", "90"],
  thermal: ["serious"],
  disk: ["full"],
};

const searchParams = new URLSearchParams(location.search);

export function getParameter(
  name: keyof typeof PARAMETER_VALUES,
): string | null {
  return searchParams.get(name);
}

/** Adds the panel beside the phone frame. A change reloads the page. */
export function mountControlPanel(): void {
  const panel = Object.assign(document.createElement("aside"), {
    id: "controls",
  });
  for (const [name, values] of Object.entries(PARAMETER_VALUES)) {
    const select = document.createElement("select");
    select.append(
      new Option("default", ""),
      ...values.map((value) => new Option(value)),
    );
    select.value = searchParams.get(name) ?? "";
    select.onchange = () => {
      if (select.value === "") searchParams.delete(name);
      else searchParams.set(name, select.value);
      location.search = searchParams.toString();
    };
    panel.appendChild(document.createElement("label")).append(name, select);
  }
  document.documentElement.append(panel);
}
