import {canLead, canPair} from '@deckbuilder/core/deckRules/commanders';
import type {DeckItem} from '@deckbuilder/core/deckRules/deck';
import type {Holding} from '@deckbuilder/core/decks/ownership';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PrintingSheet} from '@/components/cards/PrintingSheet';
import {Column} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Notice} from '@/components/shared/Notice';
import {Sheet} from '@/components/shared/Sheet';
import type {DeckEdits} from '@/hooks/useDeckEdits';
import {CardFacts} from './CardFacts';

interface Props {
  item: DeckItem;
  survey: DeckSurvey;
  holding: Holding;
  edits: DeckEdits;
  onClose(): void;
}

/** One row of a deck, and all that can be done with it. */
export function DeckCardSheet({
  item: {row, card},
  survey: {deck, leaders, lines},
  holding,
  edits,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isReprinting, setReprinting] = useState(false);
  const closing = (action: () => unknown) => () => {
    onClose();
    action();
  };

  if (isReprinting) {
    return (
      <PrintingSheet
        name={row.name}
        preselected={card}
        initialFinish={row.finish}
        confirmLabel={t('decks.card.usePrinting')}
        onConfirm={async (printing, finish) =>
          (await edits.reprint(row, printing, finish)) && onClose()
        }
        onClose={onClose}
      />
    );
  }

  const [commander] = leaders;
  const slot =
    row.section === 'commander' && (commander?.row.name === row.name ? 'commander' : 'partner');
  const other = row.section === 'main' ? 'maybe' : 'main';
  return (
    <Sheet flush title={row.name} onClose={onClose}>
      <Column gap={12} style={styles.facts}>
        {card ? (
          <CardFacts card={card} holding={holding} lines={lines} finish={row.finish} />
        ) : (
          <Notice tone="warning" text={t('decks.warnings.unknown', {card: row.name})} />
        )}
      </Column>
      {slot && (
        <ListRow
          icon="crown"
          title={t('decks.card.replace')}
          onPress={closing(() => navigation.navigate('ChooseCommander', {deckId: deck.id, slot}))}
        />
      )}
      {card && !slot && canLead(card) && (
        <ListRow
          icon="crown"
          title={t('decks.card.appoint.commander')}
          onPress={closing(() => edits.appoint(card, 'commander'))}
        />
      )}
      {card && !slot && commander?.card && canPair(commander.card, card) && (
        <ListRow
          icon="account-multiple"
          title={t('decks.card.appoint.partner')}
          onPress={closing(() => edits.appoint(card, 'partner'))}
        />
      )}
      <ListRow
        icon="swap-vertical"
        title={t(other === 'maybe' ? 'decks.card.toMaybe' : 'decks.card.toMain')}
        onPress={closing(() => edits.move(row, card, other))}
      />
      {card ? (
        <ListRow
          icon="cards-outline"
          title={t('decks.card.printing')}
          onPress={() => setReprinting(true)}
        />
      ) : (
        <ListRow
          icon="magnify"
          title={t('decks.card.find')}
          onPress={closing(() => navigation.navigate('ReplaceCard', {deckId: deck.id, row}))}
        />
      )}
      <ListRow
        icon="trash-can-outline"
        tone="danger"
        title={t('decks.card.remove')}
        onPress={closing(() => edits.remove(row))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({facts: {paddingHorizontal: 16, paddingBottom: 8}});
