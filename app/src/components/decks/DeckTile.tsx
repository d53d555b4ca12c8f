import {COMMANDER_DECK_CARDS, type Deck} from '@deckbuilder/core/deckRules/deck';
import {summaryOf} from '@deckbuilder/core/decks/summary';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {BuiltTag} from '@/components/building/BuildStatus';
import {Amount} from '@/components/cards/Amount';
import {CardPicture} from '@/components/cards/CardPicture';
import {ManaPips} from '@/components/cards/ManaPips';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Tag} from '@/components/shared/Tag';
import {Touchable} from '@/components/shared/Touchable';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';
import {useVersion} from '@/hooks/useStore';
import {bracketFigure} from '@/locale/powerText';
import {defineLook, SHADOWS} from '@/theme/look';
import {identitySymbols, sizeTone} from './deckText';

/** One deck in the list. Its scores are the stored ones, so showing it scores nothing. */
export const DeckTile = memo(({deck}: {deck: Deck}) => {
  const {t} = useTranslation();
  const styles = useLook();
  const navigation = useNavigation();
  useVersion('cards');
  const {size, leaders, commanders, cents, faults, isAtLeast} = summaryOf(
    useServices().store,
    deck,
    useMoney().currency,
  );
  return (
    <Touchable
      onPress={() => navigation.navigate('DeckEditor', {deckId: deck.id})}
      style={styles.tile}>
      <CardPicture card={commanders[0]} width={56} />
      <Column grow gap={4}>
        <Row>
          <AppText variant="strong" numberOfLines={1} style={styles.words}>
            {deck.name}
          </AppText>
          <Amount cents={cents} />
        </Row>
        <Row gap={6}>
          {commanders.length > 0 && <ManaPips symbols={identitySymbols(commanders)} />}
          <AppText variant="small" tone="muted" numberOfLines={1} style={styles.words}>
            {leaders.map(row => row.name).join(' + ') || t('decks.list.noCommander')}
          </AppText>
        </Row>
        <Row wrap gap={4}>
          <Tag tone={sizeTone(size, faults)} label={`${size}/${COMMANDER_DECK_CARDS}`} />
          <BuiltTag deckId={deck.id} />
          {faults > 0 && <Tag tone="danger" label={t('decks.list.warnings', {count: faults})} />}
          <Tag
            label={t('decks.list.bracket', {
              bracket: bracketFigure({bracket: deck.bracket, isAtLeast}),
            })}
          />
          <Tag label={t('decks.list.crispi', {score: deck.crispi.toFixed(1)})} />
        </Row>
      </Column>
    </Touchable>
  );
});

const useLook = defineLook(palette => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: 12,
    backgroundColor: palette.surface,
    ...SHADOWS.panel,
  },
  words: {flex: 1},
}));
