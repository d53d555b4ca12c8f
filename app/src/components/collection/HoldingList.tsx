import type {Holding} from '@deckbuilder/core/collection/holdings';
import {memo, useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {GRID_COLUMNS, GRID_GUTTER, useTileSize} from './CardTile';
import {HoldingLine, type HoldingLineProps} from './HoldingLine';
import {HoldingTile} from './HoldingTile';

interface Props extends Pick<HoldingLineProps, 'onPress' | 'onLongPress' | 'onStep'> {
  holdings: readonly Holding[];
  isGrid: boolean;
  /** The list goes back to its top when this changes. */
  listKey: string;
  selection: ReadonlySet<string> | undefined;
}

const LINE_GAP = 6;
/** The width that margins, the picture and the stepper leave no place for. */
const BESIDE_PLACE = 214;
/** With an allowance for wrapping at words. */
const CHARACTER_WIDTH = 7.5;

/** Rows have a known height, so that a list of any length scrolls without measuring. */
export const HoldingList = memo(({holdings, isGrid, listKey, selection, ...presses}: Props) => {
  const list = useRef<FlatList<Holding>>(null);
  const screen = useWindowDimensions();
  const tileHeight = useTileSize().height;
  const height = isGrid
    ? tileHeight
    : Math.ceil(Math.max(90, 18 + 72 * screen.fontScale)) + LINE_GAP;
  const placeLength = Math.floor(
    (2 * (screen.width - BESIDE_PLACE)) / (CHARACTER_WIDTH * screen.fontScale),
  );
  const lineStyle = useMemo(() => [styles.line, {height: height - LINE_GAP}], [height]);
  useEffect(() => list.current?.scrollToOffset({offset: 0, animated: false}), [listKey]);

  function renderItem({item}: {item: Holding}) {
    const props = {holding: item, selected: selection?.has(item.stack.id), ...presses};
    return isGrid ? (
      <HoldingTile {...props} />
    ) : (
      <HoldingLine {...props} style={lineStyle} placeLength={placeLength} />
    );
  }

  return (
    <FlatList
      ref={list}
      key={String(isGrid)}
      data={holdings}
      numColumns={isGrid ? GRID_COLUMNS : 1}
      keyExtractor={({stack}) => stack.id}
      renderItem={renderItem}
      getItemLayout={(_, index) => ({index, length: height, offset: index * height})}
      initialNumToRender={Math.ceil((screen.height * 0.75) / height)}
      maxToRenderPerBatch={isGrid ? 1 : 2}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.list, isGrid && styles.grid]}
    />
  );
});

const styles = StyleSheet.create({
  list: {paddingBottom: 8},
  grid: {paddingHorizontal: GRID_GUTTER},
  line: {marginHorizontal: 16, marginBottom: LINE_GAP},
});
