import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isBurst } from "../../lib/photos/bursts";
import { IconTile } from "../ui/IconTile";
import { MessagePanel } from "../ui/MessagePanel";
import { FILMSTRIP_HEIGHT } from "./Filmstrip";
import { ZoomablePhoto, type ZoomablePhotoProps } from "./ZoomablePhoto";

/** Fills the screen with a photo, or with a message if its file is unreadable. */
export function PhotoPage(
  props: Omit<ZoomablePhotoProps, "bounds">,
): ReactNode {
  const { t } = useTranslation();
  const { afterPath, beforePath } = props.paths;
  const { photoArea } = props.viewport;
  const bounds = {
    ...photoArea,
    height: photoArea.height - (isBurst(props.group) ? FILMSTRIP_HEIGHT : 0),
  };
  if (afterPath !== null) return <ZoomablePhoto {...props} bounds={bounds} />;

  const hint = beforePath === null ? "" : `\n${t("detail.missingHint")}`;
  return (
    <View style={{ top: bounds.y, height: bounds.height }}>
      <MessagePanel
        illustration={<IconTile icon="image" tint="warning" size={56} />}
        title={t("detail.missingTitle")}
        message={t("detail.missingMessage") + hint}
      >
        {null}
      </MessagePanel>
    </View>
  );
}
