import {closeJob} from '@deckbuilder/core/ai/edits';
import {addToDeck, requireDeck} from '@deckbuilder/core/decks/edits';
import {copiesInDeck} from '@deckbuilder/core/decks/ownership';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {ListRow} from '@/components/shared/ListRow';
import {Page} from '@/components/shared/Page';
import {Sheet} from '@/components/shared/Sheet';
import {EmptyState} from '@/components/shared/States';
import {useBracketGuard} from '@/hooks/useBracketGuard';
import {useRows, useSave} from '@/hooks/useStore';
import {AnswerNotes} from './AnswerNotes';
import type {AnswerProps} from './LookedUpAnswer';
import {SuggestedCard} from './SuggestedCard';

interface Props extends AnswerProps {
  /** Without it, the user chooses a deck when adding. */
  deckId?: string;
  onAdded(): void;
}

export function PackageCards({job, result, cardOf, deckId, onAdded}: Props) {
  const {t} = useTranslation();
  const save = useSave();
  const allow = useBracketGuard();
  const decks = useRows('decks');
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [isChoosingDeck, setChoosingDeck] = useState(false);
  const chosen = result.cards.filter(row => !leftOut.includes(row.name));

  const toggle = (name: string) =>
    setLeftOut(
      leftOut.includes(name) ? leftOut.filter(other => other !== name) : [...leftOut, name],
    );

  async function addTo(id: string) {
    setChoosingDeck(false);
    if (
      !(await allow(
        id,
        chosen.flatMap(row => cardOf(row) ?? []),
      ))
    )
      return;
    const saved = await save(
      tx => {
        const deck = requireDeck(tx, id);
        const absent = chosen.filter(row => copiesInDeck(deck, row) === 0);
        addToDeck(
          tx,
          id,
          absent.map(row => ({...row, card: cardOf(row) ?? row})),
        );
        closeJob(tx, job.id);
      },
      {done: t('ai.package.added'), undoable: true},
    );
    if (saved) onAdded();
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
        onPress={() => (deckId ? addTo(deckId) : setChoosingDeck(true))}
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
            <ListRow key={deck.id} title={deck.name} onPress={() => addTo(deck.id)} />
          ))}
        </Sheet>
      )}
    </Page>
  );
}
