import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { SCENES } from "../../lib/catalog/scenes";
import type { Style } from "../../lib/catalog/styles";
import type { ImportSource } from "../../lib/import/importSource";
import { useAppCore } from "../AppCoreContext";
import { ComparisonToggle } from "../styledPhoto/ComparisonToggle";
import { StylePicker } from "../styledPhoto/StylePicker";
import { Button } from "../ui/Button";
import { ChipRow } from "../ui/ChipRow";
import { SCENE_ICONS } from "../ui/Icon";
import { RestyleFootnote } from "./RestyleFootnote";
import { RestylePhoto } from "./RestylePhoto";
import { RestyleThumbnails } from "./RestyleThumbnails";

/** Below this height, the gaps between the controls shrink in favor of the photo. */
const COMPACT_SCREEN_HEIGHT = 700;

interface RestyleEditorProps {
  source: ImportSource;
  isSaving: boolean;
}

export function RestyleEditor({
  source,
  isSaving,
}: RestyleEditorProps): ReactNode {
  const { t } = useTranslation();
  const { importSession, sceneSelector } = useAppCore();
  const isCompact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const [style, setStyle] = useState(source.initialStyle);
  const [isComparing, setIsComparing] = useState(true);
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
      <ComparisonToggle isComparing={isComparing} onChange={setIsComparing} />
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
  compactEditor: { gap: 1 },
  stylePicker: { paddingTop: 4, paddingBottom: 9 },
  footer: { gap: 5, paddingHorizontal: 16 },
});
