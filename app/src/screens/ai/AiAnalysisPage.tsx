import {deckListOf} from '@deckbuilder/core/ai/edits';
import {
  type AiRequest,
  ANALYSIS_KINDS,
  type AnalysisKind,
  budgetFrom,
} from '@deckbuilder/core/ai/request';
import type {Deck} from '@deckbuilder/core/deckRules/deck';
import {BRACKETS} from '@deckbuilder/core/scoring/brackets/bracket';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BudgetField} from '@/components/ai/BudgetField';
import {JobFlow} from '@/components/ai/JobFlow';
import {Recommendations} from '@/components/ai/Recommendations';
import {WithDeck} from '@/components/decks/WithDeck';
import {AppText} from '@/components/shared/AppText';
import {Chip, ChipRow} from '@/components/shared/Chip';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {useServices} from '@/context/services';
import {useOpenJobs} from '@/hooks/useAiJobs';
import {useMoney} from '@/hooks/useMoney';
import type {PageProps} from '@/navigation/pages';

function Analysis({deck}: {deck: Deck}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {currency} = useMoney();
  const [job] = useOpenJobs(ANALYSIS_KINDS, deck.id);
  const [kind, setKind] = useState<AnalysisKind>('optimise');
  const [target, setTarget] = useState(deck.bracket);
  const [total, setTotal] = useState('');
  const [wasTried, setTried] = useState(false);
  const budget = budgetFrom(total, currency);

  function makeRequest(): AiRequest | undefined {
    const input = {deck: deckListOf(store, deck, currency)};
    if (kind === 'bracket') return {kind, input: {...input, target}};
    if (kind !== 'budget') return {kind, input};
    setTried(true);
    return budget && {kind, input: {...input, budget}};
  }

  return (
    <JobFlow
      job={job}
      startLabel={t('ai.analysis.start')}
      makeRequest={makeRequest}
      renderAnswer={answer => <Recommendations {...answer} />}>
      <Panel title={deck.name}>
        <ChipRow>
          {ANALYSIS_KINDS.map(mode => (
            <Chip
              key={mode}
              label={t(`ai.analysis.modes.${mode}`)}
              selected={mode === kind}
              onPress={() => setKind(mode)}
            />
          ))}
        </ChipRow>
        <AppText variant="small" tone="muted">
          {t(`ai.analysis.hints.${kind}`, {bracket: deck.bracket})}
        </AppText>
        {kind === 'bracket' && (
          <Segments<number>
            label={t('ai.targetBracket')}
            options={BRACKETS}
            value={target}
            labelOf={String}
            onChange={setTarget}
          />
        )}
        {kind === 'budget' && (
          <BudgetField
            kind="target"
            value={total}
            onChangeText={setTotal}
            isWrong={wasTried && !budget}
          />
        )}
      </Panel>
    </JobFlow>
  );
}

export function AiAnalysisPage({route}: PageProps<'AiAnalysis'>) {
  return <WithDeck deckId={route.params.deckId}>{deck => <Analysis deck={deck} />}</WithDeck>;
}
