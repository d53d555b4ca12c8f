import type {Card} from '@deckbuilder/core/cards/card';
import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {CardPicture, PICTURE_RATIO} from '@/components/cards/CardPicture';
import {AppText} from '@/components/shared/AppText';
import {Touchable, type TouchableProps} from '@/components/shared/Touchable';
import {defineLook} from '@/theme/look';

export const GRID_COLUMNS = 3;
export const GRID_GUTTER = 12;
const TILE_PADDING = 5;
/** The browser shows the app as a column of this width. */
const WIDEST_PAGE = 600;

export function useTileSize() {
  const {width: pageWidth, fontScale} = useWindowDimensions();
  const width = Math.floor((Math.min(pageWidth, WIDEST_PAGE) - 2 * GRID_GUTTER) / GRID_COLUMNS);
  const pictureWidth = width - 2 * TILE_PADDING;
  return {
    width,
    pictureWidth,
    height: Math.ceil(pictureWidth * PICTURE_RATIO + 2 * TILE_PADDING + 40 * fontScale),
  };
}

interface Props extends TouchableProps {
  card: Card | undefined;
  name: string;
  selected?: boolean;
  /** One line under the name. */
  children: ReactNode;
}

/** One card in a grid. Everything is written under the picture, which stays whole. */
export function CardTile({card, name, selected, children, ...presses}: Props) {
  const styles = useLook();
  const {width, height, pictureWidth} = useTileSize();
  return (
    <Touchable
      {...presses}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.tile, {width, height}, selected && styles.selected]}>
      <CardPicture card={card} width={pictureWidth} />
      <AppText variant="caption" tone="text" numberOfLines={1}>
        {name}
      </AppText>
      <View style={styles.footing}>{children}</View>
    </Touchable>
  );
}

const useLook = defineLook(palette => ({
  tile: {
    gap: 2,
    padding: TILE_PADDING - 2,
    borderWidth: 2,
    borderRadius: 10,
    borderColor: 'transparent',
  },
  selected: {borderColor: palette.accent, backgroundColor: palette.accentWash},
  footing: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
}));
