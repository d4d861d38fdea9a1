import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Style } from "../../lib/catalog/styles";
import { getCorrectionCaption } from "../../lib/correction/caption";
import { getCorrection } from "../../lib/correction/getCorrection";
import type { Size } from "../../lib/imaging/size";
import type { Still } from "../../lib/rendering/renderStill";
import { Comparison, getComparisonSize } from "../styledPhoto/Comparison";
import { StyledStill } from "../styledPhoto/StyledStill";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { MeasuredView } from "../ui/MeasuredView";
import { usePlan } from "../usePlan";

/** Also reserved without a caption, so that a style change does not move the photo. */
const CAPTION_HEIGHT = 26;

interface RestylePhotoProps {
  still: Still;
  style: Style;
  isComparing: boolean;
  /** Called once the comparison is mounted and laid out. */
  onLayout: () => void;
}

/** Fills the free space with the comparison and, under it, the correction's caption. */
export function RestylePhoto({
  still,
  style,
  isComparing,
  onLayout,
}: RestylePhotoProps): ReactNode {
  const { t } = useTranslation();
  const { hasWatermark } = usePlan().exportPolicy;
  const caption = getCorrectionCaption(
    getCorrection(still.analysis.statistics, style),
  );

  function renderComparison({ width, height }: Size): ReactNode {
    const size = getComparisonSize(still.size, {
      width,
      height: height - CAPTION_HEIGHT,
    });
    return (
      <Comparison
        size={size}
        before={<StyledStill still={still} size={size} styleId={null} />}
        after={
          <StyledStill
            still={still}
            size={size}
            styleId={style.id}
            hasWatermark={hasWatermark}
          />
        }
        isComparing={isComparing}
      />
    );
  }

  return (
    <MeasuredView>
      {(bounds) =>
        bounds.height > 0 && (
          <>
            {renderComparison(bounds)}
            <View style={styles.caption} onLayout={onLayout}>
              {caption !== null && (
                <>
                  <Icon name="sparkles" size={13} color="secondaryText" />
                  <AppText variant="caption" color="secondaryText" isCompact>
                    {t(caption)}
                  </AppText>
                </>
              )}
            </View>
          </>
        )
      }
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    minHeight: CAPTION_HEIGHT,
    paddingTop: 8,
    paddingHorizontal: 16,
  },
});
