import type {Card} from '@deckbuilder/core/cards/card';
import {t} from 'i18next';
import {View} from 'react-native';
import {Glyph} from '@/components/shared/Glyph';
import {defineLook} from '@/theme/look';
import {RemotePicture} from './RemotePicture';

/** Height over width of Scryfall's pictures. */
export const PICTURE_RATIO = 680 / 488;

/** Scryfall's small picture is 146 pixels wide and a tenth of the size. */
const SMALL_UP_TO = 64;

interface Props {
  card: Card | undefined;
  width: number;
  back?: boolean;
  /** Names the picture to screen readers. Leave it out when the name is written beside it. */
  described?: boolean;
}

/** A whole card. Scryfall's terms forbid dimming or cropping it, or covering its bottom edge. */
export function CardPicture({card, width, back, described}: Props) {
  const styles = useLook();
  const full = back ? card?.backImageUrl : card?.imageUrl;
  const isSmall = width <= SMALL_UP_TO;
  const uri = isSmall ? full?.replace('/normal/', '/small/') : full;
  const name = (back ? card?.faces.at(-1) : card)?.name ?? '';
  const access = described
    ? ({accessible: true, role: 'img', 'aria-label': t('cards.picture', {name})} as const)
    : undefined;
  return (
    <View
      {...access}
      style={[styles.frame, {width, height: width * PICTURE_RATIO, borderRadius: width / 20}]}>
      {isSmall && uri ? null : (
        <Glyph name={card ? 'cards-outline' : 'help'} size={Math.min(width / 2, 48)} />
      )}
      {uri ? <RemotePicture key={uri} uri={uri} /> : null}
    </View>
  );
}

const useLook = defineLook(palette => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
}));
