import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import type { Photo } from "../../lib/photos/photo";
import type { PhotoState } from "../../lib/photos/photoStore";
import { useAppCore } from "../AppCoreContext";
import { ImportLink } from "../restyle/ImportLink";
import { useStackNavigation } from "../routes";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { LoadingPanel } from "../ui/LoadingPanel";
import { MessagePanel } from "../ui/MessagePanel";
import { GalleryTile } from "./GalleryTile";

const COLUMN_COUNT = 3;

function renderTile({ item }: { item: Photo }): ReactElement {
  return <GalleryTile photo={item} />;
}

/** FlashList places a cell with `left`, which the app's own language does not mirror. */
function GridCell({
  style: { left, ...style },
  ...viewProps
}: ViewProps & { style: ViewStyle }): ReactNode {
  return <View {...viewProps} style={[style, { start: left }]} />;
}

export function GalleryContent({ photos, status }: PhotoState): ReactNode {
  const { t } = useTranslation();
  const { photoStore } = useAppCore();
  const navigation = useStackNavigation();

  if (status === "failed") {
    return (
      <MessagePanel
        illustration={<IconTile icon="warning" tint="warning" size={96} />}
        title={t("gallery.errorTitle")}
        message={t("gallery.errorMessage")}
      >
        <Button
          label={t("common.tryAgain")}
          onPress={photoStore.loadAllPhotos}
        />
      </MessagePanel>
    );
  }
  if (photos.length > 0) {
    return (
      <FlashList
        data={photos}
        numColumns={COLUMN_COUNT}
        keyExtractor={(photo) => photo.id}
        renderItem={renderTile}
        CellRendererComponent={GridCell}
        // By default a photo added at the top would be inserted out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.grid}
      />
    );
  }
  if (status === "loading")
    return <LoadingPanel label={t("gallery.loading")} />;
  return (
    <MessagePanel
      illustration={<IconTile icon="images" size={96} />}
      title={t("gallery.emptyTitle")}
      message={t("gallery.emptyMessage")}
    >
      <Button
        label={t("gallery.openCamera")}
        onPress={() => navigation.navigate("Tabs", { screen: "Camera" })}
      />
      <ImportLink />
    </MessagePanel>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 2, paddingBottom: 2 },
});
