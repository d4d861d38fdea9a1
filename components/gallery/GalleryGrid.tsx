import { useIsFocused, useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PhotoGroup } from "../../lib/photos/bursts";
import {
  COLUMN_COUNT,
  getGalleryRows,
  type GalleryRow,
} from "../../lib/photos/galleryRows";
import type { Photo } from "../../lib/photos/photo";
import { useAppCore } from "../AppCoreContext";
import { DayHeader } from "./DayHeader";
import { GalleryTile } from "./GalleryTile";

const TILE_GAP = 2;

interface GalleryGridProps {
  groups: PhotoGroup[];
  onOpen: (photo: Photo) => void;
}

function scrollRowIntoView(
  list: FlashListRef<GalleryRow>,
  index: number,
): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // The first and the last visible rows can be covered almost completely.
  if (index <= startIndex || index >= endIndex) {
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  } else {
    // A covered scroll view can lose its offset without a scroll event.
    const offset = list.getAbsoluteLastScrollOffset();
    list.scrollToOffset({ offset, animated: false });
  }
}

export function GalleryGrid({ groups, onOpen }: GalleryGridProps): ReactNode {
  const { viewedGroupId } = useAppCore();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<GalleryRow>>(null);
  const rows = useMemo(() => getGalleryRows(groups), [groups]);
  const headerIndices = useMemo(
    () =>
      rows.flatMap(({ kind }, index) => (kind === "dayHeader" ? [index] : [])),
    [rows],
  );
  useScrollToTop(listRef);

  /** Runs after each layout, since a covered list can have measured its rows as empty. */
  function showViewedGroup(): void {
    const groupId = viewedGroupId.getState();
    if (!isFocused || groupId === null) return;
    viewedGroupId.setState(null, true);
    const index = rows.findIndex(
      (row) =>
        row.kind === "tiles" && row.groups.some(({ id }) => id === groupId),
    );
    if (index !== -1 && listRef.current)
      scrollRowIntoView(listRef.current, index);
  }

  function renderRow({ item: row }: { item: GalleryRow }): ReactElement {
    if (row.kind === "dayHeader") return <DayHeader groups={row.groups} />;
    return (
      <View style={styles.tileRow}>
        {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {columnIndex in row.groups && (
              <GalleryTile group={row.groups[columnIndex]} onOpen={onOpen} />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      stickyHeaderIndices={headerIndices}
      // By default a photo added at the top would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onCommitLayoutEffect={showViewedGroup}
    />
  );
}

const styles = StyleSheet.create({
  // Without it the sticky copy of the first header is mounted at offset 0 too.
  content: { paddingTop: TILE_GAP },
  tileRow: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1 },
});
