import { Asset } from "expo-asset";
import type { ReactNode } from "react";

import icon from "../../assets/images/icon.png";
import type { SubjectSelector } from "../subjectSelector";
import { ParameterGroups } from "./ParameterGroups";
import { SubjectPicker } from "./SubjectPicker";

/** The panel beside the phone frame. public/control-panel.css styles it. */
export function ControlPanel({
  subjectSelector,
}: {
  subjectSelector: SubjectSelector;
}): ReactNode {
  return (
    <aside aria-label="Preview controls">
      <header>
        <img src={Asset.fromModule(icon).uri} alt="" loading="lazy" />
        <div>
          <h1>Scenetone</h1>
          <p>The phone app, with a simulated camera and store</p>
        </div>
      </header>
      <SubjectPicker subjectSelector={subjectSelector} />
      <ParameterGroups />
    </aside>
  );
}
