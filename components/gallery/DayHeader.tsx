import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { formatDay } from "../../lib/localization/formatDay";
import type { PhotoGroup } from "../../lib/photos/bursts";
import { MINIMUM_TOUCH_SIZE } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";
import { SelectionMark } from "./SelectionMark";

interface DayHeaderProps {
  groups: PhotoGroup[];
  /** Screen readers and keyboards skip the copy that FlashList pins above the list. */
  isStickyCopy: boolean;
}

/** In selection mode it is a checkbox for all of `groups`. */
export function DayHeader({ groups, isStickyCopy }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { clock, gallerySelection } = useAppCore();
  const now = useStore(clock.state);
  const selectedIds = useStore(
    gallerySelection.state,
    (state) => state.selectedIds,
  );
  const style = [styles.header, { backgroundColor: colors.page }];
  const title = (
    <AppText
      role={selectedIds ? undefined : "heading"}
      variant="control"
      isCompact
    >
      {formatDay(t, new Date(groups[0].cover.createdAt), now)}
    </AppText>
  );
  if (selectedIds === null)
    return (
      <View aria-hidden={isStickyCopy} style={style}>
        {title}
      </View>
    );

  const isSelected = groups.every(({ id }) => selectedIds.has(id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-hidden={isStickyCopy}
      tabIndex={isStickyCopy ? -1 : 0}
      style={style}
      onPress={() => gallerySelection.toggleGroups(groups)}
    >
      {title}
      <SelectionMark
        isSelected={isSelected}
        style={{
          borderColor: isSelected ? colors.buttonFill : colors.secondaryText,
        }}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: MINIMUM_TOUCH_SIZE,
    paddingStart: 16,
    paddingEnd: 6,
  },
});
