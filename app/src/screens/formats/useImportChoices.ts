import type {Card} from '@deckbuilder/core/cards/card';
import {MAX_DECK_NAME_LENGTH} from '@deckbuilder/core/deckRules/deck';
import {addToDeck, startDeck} from '@deckbuilder/core/decks/edits';
import {importToCollection} from '@deckbuilder/core/formats/collectionImport';
import {
  deckAdditions,
  marksCommander,
  possibleCommanders,
} from '@deckbuilder/core/formats/deckImport';
import {
  compareImport,
  countsOf,
  type ImportChoice,
  usualChoice,
} from '@deckbuilder/core/formats/importComparison';
import {
  type ImportPlan,
  mayNotBeOwned,
  usualDestination,
  withoutRepeats,
} from '@deckbuilder/core/formats/importPlan';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import {sumBy} from 'es-toolkit/math';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/context/services';
import {useBracketGuard} from '@/hooks/useBracketGuard';
import {useRow, useRows} from '@/hooks/useStore';
import type {FormatRoutes} from './routes';

export type ImportChoices = ReturnType<typeof useImportChoices>;

/** Where a plan's cards go, which of them go there, and the transaction that takes them. */
export function useImportChoices(
  plan: ImportPlan,
  fileName: string,
  {deckId, newDeck}: FormatRoutes['Import'],
) {
  const {t} = useTranslation();
  const {store} = useServices();
  const allow = useBracketGuard();
  const deck = useRow('decks', deckId);
  const suggestedName =
    newDeck?.name ||
    plan.deckName ||
    fileName.replace(/\.\w+$/, '') ||
    t('formats.preview.defaultDeckName');
  const [deckName, setDeckName] = useState(suggestedName.slice(0, MAX_DECK_NAME_LENGTH));
  const [destination, setDestination] = useState(
    deckId || newDeck ? 'deck' : usualDestination(plan, fileName),
  );
  const [takesUnowned, setTakesUnowned] = useState(false);
  const isForDeck = destination === 'deck';

  const {rows, unownedCards} = useMemo(() => {
    const listed = withoutRepeats(plan.rows);
    const unowned = isForDeck ? [] : listed.filter(mayNotBeOwned);
    return {
      rows: isForDeck || takesUnowned ? listed : listed.filter(row => !mayNotBeOwned(row)),
      unownedCards: sumBy(unowned, row => row.quantity),
    };
  }, [plan, isForDeck, takesUnowned]);

  const entries = useRows('entries');
  const [chosen, setChoice] = useState<ImportChoice>();
  const effects = useMemo(() => compareImport(entries, rows, store), [entries, rows, store]);
  const choice = isForDeck ? 'all' : (chosen ?? usualChoice(effects));
  const counts = countsOf(effects[choice]());
  /** Set when there is a collection to compare the file with. */
  const ownedCards =
    isForDeck || entries.length === 0
      ? undefined
      : countsOf(effects.all()).added - countsOf(effects.new()).added;

  const isLed = deck !== undefined && marksCommander(deck.cards);

  /** Empty when there is nothing to ask. */
  const commandersToOffer = () =>
    isForDeck && !isLed && !marksCommander(rows) ? possibleCommanders(rows) : [];

  /** A list that fills an empty deck has no bracket to raise. */
  async function isAllowed() {
    if (!deck?.cards.some(row => row.section === 'main')) return true;
    const played = rows.filter(row => row.section === 'main' || row.section === 'commander');
    return allow(
      deck.id,
      played.flatMap(row => row.card ?? []),
    );
  }

  /** Returns the id of the deck that it starts, if it starts one. */
  function apply(tx: Transaction, commanders: Card[]): string | undefined {
    if (!isForDeck) importToCollection(tx, rows, {label: fileName, choice});
    else if (deckId) addToDeck(tx, deckId, deckAdditions(rows, commanders));
    else
      return startDeck(tx, {name: deckName, theme: newDeck?.theme}, deckAdditions(rows, commanders))
        .id;
  }

  return {
    rows,
    deckId,
    destination,
    setDestination,
    deckName,
    setDeckName,
    unownedCards,
    ownedCards,
    choice,
    setChoice,
    counts,
    takesUnowned,
    setTakesUnowned,
    commandersToOffer,
    isAllowed,
    apply,
  };
}
