import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { RenderSettings } from "../../lib/catalog/renderSettings";
import { getSceneStyles, getStyle } from "../../lib/catalog/styles";
import type { Size } from "../../lib/imaging/size";
import type { FileUri } from "../../lib/storage/fileStore";
import { FIXED_COLORS } from "../../lib/theme";
import { StillCanvas } from "../styledPhoto/StillCanvas";
import { useStill } from "../styledPhoto/useStill";
import { useLayoutDirection } from "../ui/appearance";
import { StyleLabel } from "./StyleLabel";

export interface HeroPhoto {
  /** An unstyled file. */
  uri: FileUri;
  settings: RenderSettings;
}

/** Covers `size` with one photo, each third of it in another style of its scene. */
export function StyleColumns({
  uri,
  settings: { styleId, aspectRatio },
  size,
}: HeroPhoto & { size: Size }): ReactNode {
  const isRightToLeft = useLayoutDirection() === "rtl";
  const still = useStill(uri, aspectRatio);
  const { sceneId } = getStyle(styleId);
  const panes = useMemo(() => {
    const rect = { x: 0, y: 0, ...size };
    const width = size.width / 3;
    return getSceneStyles(sceneId).map(({ id }, index) => {
      const x = (isRightToLeft ? 2 - index : index) * width;
      return { styleId: id, rect, clipRect: { ...rect, x, width } };
    });
  }, [isRightToLeft, sceneId, size]);

  return (
    <>
      {still && <StillCanvas still={still} size={size} panes={panes} />}
      <View style={styles.columns}>
        {getSceneStyles(sceneId).map((photoStyle, index) => (
          <View
            key={photoStyle.id}
            style={[styles.column, index > 0 && styles.divider]}
          >
            <StyleLabel
              photoStyle={photoStyle}
              isSelected={photoStyle.id === styleId}
              maximumWidth={size.width / 3}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { position: "absolute", inset: 0, flexDirection: "row" },
  column: {
    width: `${100 / 3}%`,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 3,
    paddingBottom: 10,
  },
  divider: { borderStartWidth: 2, borderColor: FIXED_COLORS.white },
});
