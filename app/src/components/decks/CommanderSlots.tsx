import {partnerTerms} from '@deckbuilder/core/deckRules/commanders';
import type {DeckItem} from '@deckbuilder/core/deckRules/deck';
import {rowKey} from '@deckbuilder/core/decks/edits';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {CardPicture} from '@/components/cards/CardPicture';
import {GameChangerBadge} from '@/components/cards/cardTags';
import {ManaPips} from '@/components/cards/ManaPips';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Glyph} from '@/components/shared/Glyph';
import {Column, Row} from '@/components/shared/Layout';
import {Touchable} from '@/components/shared/Touchable';
import {identitySymbols} from './deckText';

interface Props {
  survey: DeckSurvey;
  onOpen(item: DeckItem): void;
}

/** The commander and partner, and a button for whichever slot is still open. */
export function CommanderSlots({survey: {deck, leaders}, onOpen}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [first, second] = leaders;
  const takesPartner = !second && first?.card && partnerTerms(first.card).length > 0;
  const openSlot = first ? takesPartner && 'partner' : 'commander';
  return (
    <>
      {leaders.map(({row, card}, index) => (
        <Touchable key={rowKey(row)} onPress={() => onOpen({row, card})} style={styles.slot}>
          <CardPicture card={card} width={52} />
          <Column grow gap={2}>
            <AppText variant="overline">
              {t(index === 0 ? 'decks.summary.commander' : 'decks.summary.partner')}
            </AppText>
            <AppText variant="strong" numberOfLines={2}>
              {row.name}
            </AppText>
            <Row gap={6}>
              {card && <ManaPips symbols={identitySymbols([card])} />}
              <GameChangerBadge card={card} />
            </Row>
          </Column>
          <Glyph name="chevron-right" />
        </Touchable>
      ))}
      {openSlot && (
        <Button
          kind="outlined"
          icon="crown"
          label={t(`decks.summary.choose.${openSlot}`)}
          onPress={() => navigation.navigate('ChooseCommander', {deckId: deck.id, slot: openSlot})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({slot: {flexDirection: 'row', alignItems: 'center', gap: 12}});
