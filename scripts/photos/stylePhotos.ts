import { nodeModelRuntime } from "../../dev/nodeModelRuntime";
import { createSceneClassifier } from "../../lib/detection/sceneClassifier";
import { loadSkia } from "../headless/skia";
import { reportFailure } from "../reportFailure";
import { runWithGpuRenderer } from "./gpuRenderer";
import { parseOptions } from "./parseOptions";
import { styleDirectory } from "./styleDirectory";

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  await loadSkia();
  const classifier = createSceneClassifier(nodeModelRuntime);
  const failures = await runWithGpuRenderer((renderStyles) =>
    styleDirectory(options, { renderStyles, classifier }),
  );
  if (failures.length > 0) {
    throw new Error(["Failed to style:", ...failures].join("\n"));
  }
}

main().catch(reportFailure);
