import type { ReactNode } from "react";

import {
  getParameter,
  PARAMETERS,
  setParameter,
  type Parameter,
} from "../previewParameters";

type FieldName = keyof typeof PARAMETERS;

const FIELD_NAMES = Object.keys(PARAMETERS) as FieldName[];
const GROUPS = [...new Set(FIELD_NAMES.map((name) => PARAMETERS[name].group))];

function ParameterField({ name }: { name: FieldName }): ReactNode {
  const { label, defaultLabel, options }: Parameter = PARAMETERS[name];
  const currentValue = getParameter(name) ?? "";
  const isUnlisted = currentValue !== "" && !(currentValue in options);

  function handleChange(value: string): void {
    setParameter(name, value);
    location.reload();
  }

  return (
    <label>
      {label}
      <select
        name={name}
        defaultValue={currentValue}
        onChange={({ target }) => handleChange(target.value)}
      >
        <option value="">{defaultLabel}</option>
        {Object.entries(options).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
        {isUnlisted && <option>{currentValue}</option>}
      </select>
    </label>
  );
}

function ParameterGroup({ group }: Pick<Parameter, "group">): ReactNode {
  const names = FIELD_NAMES.filter((name) => PARAMETERS[name].group === group);
  const changedCount = names.filter(
    (name) => getParameter(name) !== null,
  ).length;
  return (
    <details name="parameters">
      <summary>
        {group}
        {changedCount > 0 && (
          <span className="badge">{changedCount} changed</span>
        )}
      </summary>
      {names.map((name) => (
        <ParameterField key={name} name={name} />
      ))}
    </details>
  );
}

export function ParameterGroups(): ReactNode {
  return (
    <section>
      <div className="card">
        {GROUPS.map((group) => (
          <ParameterGroup key={group} group={group} />
        ))}
      </div>
      <p className="footnote">Changing one of these restarts the app.</p>
    </section>
  );
}
