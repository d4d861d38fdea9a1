import { AppRegistry } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type ColorName } from "../../lib/theme";
import type { SubjectSelector } from "../subjectSelector";
import { ControlPanel } from "./ControlPanel";

/** Renders the panel in its own root, because the body is the phone frame. */
export function mountControlPanel(subjectSelector: SubjectSelector): void {
  const page = document.documentElement;
  for (const name of Object.keys(LIGHT_COLORS) as ColorName[])
    page.style.setProperty(
      `--${name}`,
      `light-dark(${LIGHT_COLORS[name]}, ${DARK_COLORS[name]})`,
    );

  AppRegistry.registerComponent("controls", () => ControlPanel);
  AppRegistry.runApplication("controls", {
    rootTag: page.appendChild(
      Object.assign(document.createElement("div"), { id: "controls" }),
    ),
    initialProps: { subjectSelector },
  });
}
