import {basicsFor} from '@deckbuilder/core/deckRules/basics';
import {COMMANDER_DECK_CARDS} from '@deckbuilder/core/deckRules/deck';
import {addToDeck} from '@deckbuilder/core/decks/edits';
import type {DeckSurvey} from '@deckbuilder/core/decks/survey';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Panel} from '@/components/shared/Panel';
import {useServices} from '@/context/services';
import {useSave} from '@/hooks/useStore';

export function LandPanel({survey}: {survey: DeckSurvey}) {
  const {t} = useTranslation();
  const {cards} = useServices();
  const save = useSave();
  const {
    deck,
    lines,
    identity,
    size,
    landAdvice: {lands, suggested},
  } = survey;
  const wanted = Math.min((suggested ?? 0) - lands, COMMANDER_DECK_CARDS - size);

  const fill = useMutation({
    networkMode: 'always',
    async mutationFn() {
      const basics = basicsFor(lines, identity?.colors ?? [], wanted);
      // Offline, the lands go in unresolved and are looked up later.
      const found = await cards.lookUp(basics.map(({name}) => ({name}))).catch(() => []);
      const additions = basics.map(({name, qty}, index) => ({
        card: lines.find(line => line.card.name === name)?.card ??
          found[index] ?? {scryfallId: null, name, setCode: '', collectorNumber: ''},
        qty,
        section: 'main' as const,
      }));
      const done = t('decks.lands.filled', {
        lands: basics.map(({name, qty}) => `${qty} × ${name}`).join(', '),
      });
      await save(tx => addToDeck(tx, deck.id, additions), {done, undoable: true});
    },
  });

  return (
    <Panel title={t('decks.lands.title')}>
      <AppText>
        {suggested === null
          ? t('decks.lands.early', {lands})
          : t('decks.lands.advice', {lands, suggested})}
      </AppText>
      {identity && wanted > 0 && (
        <Button
          kind="outlined"
          icon="plus"
          label={t('decks.lands.fill', {count: wanted})}
          busy={fill.isPending}
          onPress={() => fill.mutate()}
        />
      )}
    </Panel>
  );
}
