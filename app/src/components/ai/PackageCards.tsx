import {addPackage, closeJob, isOffColor} from '@deckbuilder/core/ai/edits';
import type {Deck, DeckCard} from '@deckbuilder/core/deckRules/deck';
import {copiesInDeck} from '@deckbuilder/core/decks/ownership';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {ListRow} from '@/components/shared/ListRow';
import {Page} from '@/components/shared/Page';
import {Sheet} from '@/components/shared/Sheet';
import {EmptyState} from '@/components/shared/States';
import {useServices} from '@/context/services';
import {useBracketGuard} from '@/hooks/useBracketGuard';
import {useRows, useSave} from '@/hooks/useStore';
import {AnswerNotes} from './AnswerNotes';
import type {AnswerProps} from './LookedUpAnswer';
import {OffColorSheet} from './OffColorSheet';
import {SuggestedCard} from './SuggestedCard';

interface Props extends AnswerProps {
  /** Without it, the user chooses a deck when adding. */
  target?: Deck;
  onAdded(): void;
}

export function PackageCards({job, result, cardOf, target, onAdded}: Props) {
  const {t} = useTranslation();
  const {store} = useServices();
  const save = useSave();
  const allow = useBracketGuard();
  const decks = useRows('decks');
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [isChoosingDeck, setChoosingDeck] = useState(false);
  /** The deck whose off-colour cards the user is being asked about. */
  const [asking, setAsking] = useState<Deck>();
  const chosen = result.cards.filter(row => !leftOut.includes(row.name));

  const toggle = (name: string) =>
    setLeftOut(
      leftOut.includes(name) ? leftOut.filter(other => other !== name) : [...leftOut, name],
    );

  async function add(deck: Deck, rows: DeckCard[]) {
    setAsking(undefined);
    const absent = rows.filter(row => copiesInDeck(deck, row) === 0);
    if (
      !(await allow(
        deck.id,
        absent.flatMap(row => cardOf(row) ?? []),
      ))
    )
      return;
    const saved = await save(tx => addPackage(tx, job.id, deck.id, rows, cardOf), {
      done: count =>
        t(count < rows.length ? 'ai.package.addedSome' : 'ai.package.added', {
          count,
          deck: deck.name,
          held: rows.length - count,
        }),
      undoable: true,
    });
    if (saved) onAdded();
  }

  const offColorIn = (deck: Deck) => chosen.filter(row => isOffColor(store, deck, cardOf(row)));

  function addTo(deck: Deck) {
    setChoosingDeck(false);
    if (offColorIn(deck).length > 0) setAsking(deck);
    else void add(deck, chosen);
  }

  const discard = () =>
    save(tx => closeJob(tx, job.id), {done: t('ai.package.discarded'), undoable: true});

  const footer = (
    <>
      <Button grow kind="outlined" label={t('common.discard')} onPress={discard} />
      <Button
        grow
        label={t(leftOut.length > 0 ? 'ai.package.addSome' : 'ai.package.addAll', {
          size: chosen.length,
        })}
        disabled={chosen.length === 0}
        onPress={() => (target ? addTo(target) : setChoosingDeck(true))}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <AnswerNotes result={result} />
      {result.cards.length === 0 ? (
        <EmptyState
          icon="magnify-close"
          title={t('ai.package.noneTitle')}
          hint={t('ai.package.themeHint')}
        />
      ) : (
        <AppText variant="caption">{t('ai.package.tapHint')}</AppText>
      )}
      {result.cards.map(row => (
        <SuggestedCard
          key={row.name}
          card={cardOf(row)}
          name={row.name}
          selected={!leftOut.includes(row.name)}
          onPress={() => toggle(row.name)}
        />
      ))}
      {isChoosingDeck && (
        <Sheet flush title={t('ai.package.chooseDeck')} onClose={() => setChoosingDeck(false)}>
          {decks.length === 0 && (
            <EmptyState icon="cards-variant" title={t('ai.package.noDecks')} />
          )}
          {decks.map(deck => (
            <ListRow key={deck.id} title={deck.name} onPress={() => addTo(deck)} />
          ))}
        </Sheet>
      )}
      {asking && (
        <OffColorSheet
          rows={chosen}
          offColor={offColorIn(asking)}
          onAdd={rows => add(asking, rows)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Page>
  );
}
