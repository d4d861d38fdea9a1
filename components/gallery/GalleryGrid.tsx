import { useIsFocused, useScrollToTop } from "@react-navigation/native";
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import { useCallback, useMemo, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { SceneId } from "../../lib/catalog/scenes";
import { filterGroups, type PhotoGroup } from "../../lib/photos/bursts";
import {
  COLUMN_COUNT,
  getGalleryRows,
  type GalleryRow,
} from "../../lib/photos/galleryRows";
import { useAppCore } from "../AppCoreContext";
import { DayHeader } from "./DayHeader";
import { GalleryTile } from "./GalleryTile";

const TILE_GAP = 2;

interface GalleryGridProps {
  groups: PhotoGroup[];
  /** The filter. Null shows every scene. */
  sceneId: SceneId | null;
}

function TileRow({ groups, sceneId }: GalleryGridProps): ReactNode {
  return (
    <View style={styles.tileRow}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {columnIndex < groups.length && (
            <GalleryTile group={groups[columnIndex]} sceneId={sceneId} />
          )}
        </View>
      ))}
    </View>
  );
}

function scrollRowIntoView(
  list: FlashListRef<GalleryRow>,
  index: number,
): void {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // The rows at `startIndex` and `endIndex` can be almost entirely out of view.
  if (index <= startIndex || index >= endIndex)
    void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
}

export function GalleryGrid({ groups, sceneId }: GalleryGridProps): ReactNode {
  const { viewedGroupId } = useAppCore();
  const isFocused = useIsFocused();
  const listRef = useRef<FlashListRef<GalleryRow>>(null);
  const rows = useMemo(
    () => getGalleryRows(filterGroups(groups, sceneId)),
    [groups, sceneId],
  );
  const headerIndices = useMemo(
    () =>
      rows.flatMap(({ kind }, index) => (kind === "dayHeader" ? [index] : [])),
    [rows],
  );
  useScrollToTop(listRef);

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

  const renderRow = useCallback<ListRenderItem<GalleryRow>>(
    ({ item: row, target }) =>
      row.kind === "dayHeader" ? (
        <DayHeader
          groups={row.groups}
          isStickyCopy={target === "StickyHeader"}
        />
      ) : (
        <TileRow groups={row.groups} sceneId={sceneId} />
      ),
    [sceneId],
  );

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
  // Without padding, a sticky copy covers the first header even at offset 0.
  content: { paddingTop: TILE_GAP },
  tileRow: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
  cell: { flex: 1 },
});
