import {holdingsOf} from '@deckbuilder/core/collection/holdings';
import {deckHolding} from '@deckbuilder/core/collection/place';
import type {Deck} from '@deckbuilder/core/deckRules/deck';
import type {CardCopies} from '@deckbuilder/core/insights/cardCopies';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {languageName} from '@/components/cards/copyChoices';
import {detailText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {GainPanel} from '@/components/value/GainPanel';
import {useServices} from '@/context/services';
import {useMoney} from '@/hooks/useMoney';

/** A basic land can be in hundreds of stacks. */
const FIRST_STACKS = 20;

interface Props {
  copies: CardCopies;
  /** The stack whose page this is, and what a tap on it does. */
  open?: {stackId: string; onPress(): void};
}

/** All of the user's copies of a card, their gain, and the decks that hold or list it. */
export function CopiesList({copies: {stacks, places, listedIn}, open}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {store} = useServices();
  const {currency} = useMoney();
  const [limit, setLimit] = useState(FIRST_STACKS);
  const holdings = holdingsOf(stacks, store, currency);
  const deckRow = (deck: Deck, subtitle: string) => (
    <ListRow
      key={deck.id}
      icon="cards-variant"
      title={deck.name}
      subtitle={subtitle}
      onPress={() => navigation.navigate('DeckEditor', {deckId: deck.id})}
    />
  );
  const deckRows = [
    ...places.flatMap(({deck, quantity: count}) =>
      deck ? [deckRow(deck, t('cardPage.holds', {count}))] : [],
    ),
    ...listedIn.map(deck => deckRow(deck, t('cardPage.lists'))),
  ];

  return (
    <>
      {stacks.length === 0 ? (
        <Panel>
          <AppText tone="muted">{t('cardPage.noCopies')}</AppText>
        </Panel>
      ) : (
        <Panel flush title={t('cardPage.copies')} testID="copies">
          {holdings.slice(0, limit).map(({stack, unitPrice}) => {
            const deck = deckHolding(store, stack);
            const isOpen = stack.id === open?.stackId;
            const place = deck ? t('cardPage.inDeck', {deck: deck.name}) : stack.location;
            const push = StackActions.push('Entry', {entryId: stack.id});
            return (
              <ListRow
                key={stack.id}
                title={t('cardPage.place', {
                  name: place || t('collection.noLocation'),
                  count: stack.quantity,
                })}
                subtitle={detailText(
                  printingText(stack),
                  stack.finish !== 'plain' && t(`cards.finishes.${stack.finish}`),
                  stack.condition,
                  languageName(stack.language),
                  stack.proxy && t('collection.proxy'),
                  isOpen && t('cardPage.thisEntry'),
                )}
                trailing={<Amount cents={unitPrice} />}
                onPress={isOpen ? open.onPress : () => navigation.dispatch(push)}
              />
            );
          })}
          {stacks.length > limit && (
            <Button
              kind="plain"
              label={t('cardPage.showAll', {count: stacks.length})}
              onPress={() => setLimit(Infinity)}
            />
          )}
        </Panel>
      )}
      {deckRows.length > 0 && (
        <Panel flush title={t('cardPage.decks')}>
          {deckRows}
        </Panel>
      )}
      {stacks.length > 0 && <GainPanel holdings={holdings} />}
    </>
  );
}
