import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getFreeStyle } from "../../lib/catalog/styles";
import { Comparison } from "../styledPhoto/Comparison";
import { StylePicker } from "../styledPhoto/StylePicker";
import { useStylePreviews } from "../styledPhoto/useStylePreviews";
import { Button } from "../ui/Button";
import { MeasuredView } from "../ui/MeasuredView";
import { usePlan } from "../usePlan";
import { SceneTabs } from "./SceneTabs";
import { useRestyleSave } from "./useRestyleSave";
import type { RestyleSource } from "./useRestyleSource";

export function RestyleEditor({
  source,
}: {
  source: RestyleSource;
}): ReactNode {
  const { t } = useTranslation();
  const { isPro } = usePlan();
  const [style, setStyle] = useState(getFreeStyle(source.suggestedSceneId));
  const previewUris = useStylePreviews(source.preview, style.sceneId, !isPro);
  const { isSaving, savePhoto } = useRestyleSave(source);

  return (
    <View style={styles.editor}>
      <MeasuredView style={styles.preview}>
        {(bounds) => (
          <Comparison
            beforeUri={source.preview.uri}
            afterUri={previewUris[style.id] ?? source.preview.uri}
            imageSize={source.preview}
            bounds={bounds}
          />
        )}
      </MeasuredView>
      <SceneTabs
        selectedSceneId={style.sceneId}
        suggestedSceneId={source.suggestedSceneId}
        onSelect={(sceneId) => setStyle(getFreeStyle(sceneId))}
      />
      <StylePicker
        selectedStyle={style}
        renderThumbnail={({ id }) => (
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
          onPress={() => savePhoto(style.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: 12 },
  preview: { marginHorizontal: 16 },
  footer: { paddingHorizontal: 24, paddingBottom: 4 },
});
