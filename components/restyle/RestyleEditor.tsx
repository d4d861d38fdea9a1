import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SCENES } from "../../lib/catalog/scenes";
import type { Style } from "../../lib/catalog/styles";
import type { ImportSource } from "../../lib/import/importSource";
import { isSaveLocked } from "../../lib/save/checkSaveEligibility";
import { useAppCore } from "../AppCoreContext";
import { ComparisonToggle } from "../styledPhoto/ComparisonToggle";
import { StylePicker } from "../styledPhoto/StylePicker";
import { Button } from "../ui/Button";
import { ChipRow } from "../ui/ChipRow";
import { SCENE_ICONS } from "../ui/Icon";
import { usePlan } from "../usePlan";
import { RestyleFootnote } from "./RestyleFootnote";
import { RestylePhoto } from "./RestylePhoto";
import { RestyleThumbnails } from "./RestyleThumbnails";

interface RestyleEditorProps {
  source: ImportSource;
  isSaving: boolean;
  /** Narrows the gaps and omits the `ComparisonToggle`. */
  isCompact: boolean;
  isComparing: boolean;
  onComparingChange: (isComparing: boolean) => void;
}

export function RestyleEditor({
  source,
  isSaving,
  isCompact,
  isComparing,
  onComparingChange,
}: RestyleEditorProps): ReactNode {
  const { t } = useTranslation();
  const { importSession, sceneSelector } = useAppCore();
  const [style, setStyle] = useState(source.initialStyle);
  const isLocked = isSaveLocked("import", style, usePlan());
  // The thumbnails compile their own GPU programs, which would delay the photo.
  const [showsThumbnails, setShowsThumbnails] = useState(false);

  function selectStyle(selectedStyle: Style): void {
    sceneSelector.chooseStyle(selectedStyle);
    setStyle(selectedStyle);
  }

  return (
    <View style={[styles.editor, isCompact && styles.compactEditor]}>
      <RestylePhoto
        still={source.still}
        style={style}
        isComparing={isComparing}
        onLayout={() => setShowsThumbnails(true)}
      />
      {!isCompact && (
        <ComparisonToggle
          isComparing={isComparing}
          onChange={onComparingChange}
        />
      )}
      <ChipRow
        label={t("scenePicker.title")}
        options={SCENES.map(({ id, labelKey }) => ({
          value: id,
          label: t(labelKey),
          icon: SCENE_ICONS[id],
          isSuggested: id === source.suggestedSceneId,
        }))}
        selectedValue={style.sceneId}
        isDisabled={isSaving}
        onSelect={(sceneId) => setStyle(sceneSelector.getSceneStyle(sceneId))}
      />
      <View style={styles.stylePicker}>
        <StylePicker
          selectedStyle={style}
          isDisabled={isSaving}
          thumbnails={
            showsThumbnails && (
              <RestyleThumbnails still={source.still} sceneId={style.sceneId} />
            )
          }
          onSelect={selectStyle}
        />
      </View>
      <View style={styles.footer}>
        <Button
          label={t("common.save")}
          icon={isLocked ? "lock-closed" : undefined}
          isBusy={isSaving}
          onPress={() => importSession.saveImport(style.id)}
        />
        <RestyleFootnote isDownscaled={source.isDownscaled} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: 12 },
  compactEditor: { gap: 4 },
  stylePicker: { paddingTop: 4, paddingBottom: 9 },
  footer: { gap: 5, paddingHorizontal: 16 },
});
