import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SCENES, type SceneId } from "../../lib/catalog/scenes";
import { ChipRow } from "../ui/ChipRow";
import { SCENE_ICONS } from "../ui/Icon";

interface SceneFilterProps {
  photoCount: number;
  presentSceneIds: ReadonlySet<SceneId>;
  /** Null shows every scene. */
  sceneId: SceneId | null;
  onChange: (sceneId: SceneId | null) => void;
}

export function SceneFilter({
  photoCount,
  presentSceneIds,
  sceneId,
  onChange,
}: SceneFilterProps): ReactNode {
  const { t } = useTranslation();
  const sceneOptions = SCENES.filter(({ id }) => presentSceneIds.has(id)).map(
    ({ id, labelKey }) => ({
      value: id,
      label: t(labelKey),
      icon: SCENE_ICONS[id],
    }),
  );
  return (
    <ChipRow
      label={t("scenePicker.title")}
      options={[
        { value: null, label: t("gallery.all", { photoCount }) },
        ...sceneOptions,
      ]}
      selectedValue={sceneId}
      onSelect={onChange}
    />
  );
}
