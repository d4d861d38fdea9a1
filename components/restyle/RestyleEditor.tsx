import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SCENES } from "../../lib/catalog/scenes";
import { getFreeStyle } from "../../lib/catalog/styles";
import type { ImportSource } from "../../lib/import/importSource";
import { useAppCore } from "../AppCoreContext";
import { Comparison, getComparisonSize } from "../styledPhoto/Comparison";
import { ComparisonImage } from "../styledPhoto/ComparisonImage";
import { ComparisonToggle } from "../styledPhoto/ComparisonToggle";
import { StylePicker } from "../styledPhoto/StylePicker";
import { useStylePreviews } from "../styledPhoto/useStylePreviews";
import { Button } from "../ui/Button";
import { ChipRow } from "../ui/ChipRow";
import { SCENE_ICONS } from "../ui/Icon";
import { MeasuredView } from "../ui/MeasuredView";
import { usePlan } from "../usePlan";

export function RestyleEditor({
  source,
  isSaving,
}: {
  isSaving: boolean;
  source: ImportSource;
}): ReactNode {
  const { t } = useTranslation();
  const { hasWatermark } = usePlan().exportPolicy;
  const [style, setStyle] = useState(getFreeStyle(source.suggestedSceneId));
  const [isComparing, setIsComparing] = useState(true);
  const previewUris = useStylePreviews(
    source.preview,
    style.sceneId,
    hasWatermark,
  );
  const { importSession } = useAppCore();

  return (
    <View style={styles.editor}>
      <MeasuredView>
        {(bounds) => (
          <Comparison
            size={getComparisonSize(source.preview, bounds)}
            before={<ComparisonImage uri={source.preview.uri} />}
            after={
              <ComparisonImage
                uri={previewUris[style.id] ?? source.preview.uri}
              />
            }
            isComparing={isComparing}
          />
        )}
      </MeasuredView>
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
        onSelect={(sceneId) => setStyle(getFreeStyle(sceneId))}
      />
      <StylePicker
        selectedStyle={style}
        isDisabled={isSaving}
        thumbnails={({ id }) => (
          <Image
            source={previewUris[id]}
            cachePolicy="none"
            transition={250}
            style={StyleSheet.absoluteFill}
          />
        )}
        onSelect={setStyle}
      />
      <View style={styles.footer}>
        <Button
          label={t("common.save")}
          isBusy={isSaving}
          onPress={() => importSession.saveImport(style.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: 12 },
  footer: { paddingHorizontal: 16, paddingVertical: 4 },
});
