import type {Card} from '@deckbuilder/core/cards/card';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RemotePicture} from '@/components/cards/RemotePicture';
import {AppText} from '@/components/shared/AppText';
import {Glyph} from '@/components/shared/Glyph';
import {Column, Row} from '@/components/shared/Layout';
import {defineLook, usePalette} from '@/theme/look';

/** Width over height of Scryfall's art crops, and of the band that shows their upper middle. */
const ART_RATIO = 626 / 457;
const BAND_RATIO = 2.6;

/** Scryfall allows art without its frame beside the whole card, which the commander's slot shows. */
export function CommanderArt({cards}: {cards: readonly Card[]}) {
  const {t} = useTranslation();
  const styles = useLook();
  const palette = usePalette();
  const pictured = cards.filter(card => card.imageUrl);
  const artists = [...new Set(pictured.flatMap(card => card.artist ?? []))].join(', ');
  if (pictured.length === 0) return null;
  return (
    <Column gap={2}>
      <Row aria-hidden gap={2} style={styles.band}>
        {pictured.map(({scryfallId, imageUrl = ''}) => (
          <View key={scryfallId} style={styles.pane}>
            <Glyph name="crown" size={40} color={palette.faint} />
            <View style={[styles.art, pictured.length > 1 ? styles.tall : styles.wide]}>
              <RemotePicture uri={imageUrl.replace('/normal/', '/art_crop/')} />
            </View>
          </View>
        ))}
      </Row>
      {artists ? <AppText variant="caption">{t('decks.summary.artist', {artists})}</AppText> : null}
    </Column>
  );
}

const useLook = defineLook(palette => ({
  band: {
    aspectRatio: BAND_RATIO,
    maxHeight: 220,
    width: '100%',
    borderRadius: 8,
    overflow: 'hidden',
  },
  pane: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.well,
  },
  art: {position: 'absolute', aspectRatio: ART_RATIO},
  wide: {width: '100%', top: '-25%'},
  tall: {height: '100%'},
}));
