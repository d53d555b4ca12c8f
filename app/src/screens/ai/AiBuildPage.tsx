import {draftDetails} from '@deckbuilder/core/ai/edits';
import {isUnfinished} from '@deckbuilder/core/ai/job';
import {type AiRequest, budgetFrom} from '@deckbuilder/core/ai/request';
import {targetBracketOf} from '@deckbuilder/core/ai/themeText';
import type {Card} from '@deckbuilder/core/cards/card';
import {partnerTerms} from '@deckbuilder/core/deckRules/commanders';
import {MAX_THEME_LENGTH} from '@deckbuilder/core/deckRules/deck';
import {COMMANDER_SCOPE, partnerScope} from '@deckbuilder/core/decks/cardChoices';
import {BRACKETS} from '@deckbuilder/core/scoring/brackets/bracket';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BudgetField} from '@/components/ai/BudgetField';
import {DraftDeck} from '@/components/ai/DraftDeck';
import {JobFlow} from '@/components/ai/JobFlow';
import {SuggestedCard} from '@/components/ai/SuggestedCard';
import {CardChooser} from '@/components/decks/CardChooser';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {IconButton} from '@/components/shared/IconButton';
import {ListRow} from '@/components/shared/ListRow';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {Toggle} from '@/components/shared/Toggle';
import {useOpenJobs} from '@/hooks/useAiJobs';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useMoney} from '@/hooks/useMoney';
import type {PageProps} from '@/navigation/pages';

/** The draft that was opened, or one begun since. Other drafts stay on the Decks tab. */
function useOwnJob(jobId?: string) {
  const jobs = useOpenJobs(['build']);
  const [otherIds] = useState(() =>
    jobs.filter(job => (jobId ? job.id !== jobId : !isUnfinished(job))).map(job => job.id),
  );
  return jobs.find(job => !otherIds.includes(job.id));
}

export function AiBuildPage({route, navigation}: PageProps<'AiBuild'>) {
  const {newDeck = {name: '', theme: ''}, jobId} = route.params;
  const {t} = useTranslation();
  const {currency} = useMoney();
  const job = useOwnJob(jobId);
  const [commanders, setCommanders] = useState<Card[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const [theme, setTheme] = useState(newDeck.theme);
  const [cap, setCap] = useState('');
  const [chosenBracket, setBracket] = useState<number>();
  const [onlyOwned, setOnlyOwned] = useState(false);
  const [wasTried, setTried] = useState(false);
  const allowLeaving = useLeaveGuard(!job && newDeck.name + theme + cap !== '');
  const [first] = commanders;
  const scope = useMemo(() => (first ? partnerScope(first) : COMMANDER_SCOPE), [first]);
  const budget = budgetFrom(cap, currency);
  const bracket = targetBracketOf({bracket: chosenBracket, theme});
  const isCapWrong = cap.trim() !== '' && !budget;
  const canAddCommander = !first || (commanders.length === 1 && partnerTerms(first).length > 0);

  function makeRequest(): AiRequest | undefined {
    setTried(true);
    if (!first || isCapWrong) return undefined;
    return {
      kind: 'build',
      input: {
        commanders: commanders.map(card => card.name),
        theme,
        budget,
        bracket,
        onlyOwned,
        name: newDeck.name,
      },
    };
  }

  function addCommander(card: Card) {
    setCommanders([...commanders, card]);
    setChoosing(false);
  }

  function openDeck(deckId: string) {
    allowLeaving();
    navigation.replace('DeckEditor', {deckId});
  }

  if (isChoosing) {
    const cancel = () => setChoosing(false);
    return (
      <Page
        scroll={false}
        footer={<Button grow kind="outlined" label={t('common.cancel')} onPress={cancel} />}>
        <CardChooser
          scope={scope}
          renderCard={card => (
            <SuggestedCard card={card} name={card.name} onPress={() => addCommander(card)} />
          )}
        />
      </Page>
    );
  }
  return (
    <JobFlow
      job={job}
      startLabel={t('ai.build.start')}
      makeRequest={makeRequest}
      renderAnswer={answer =>
        answer.job.request.kind === 'build' && (
          <DraftDeck {...answer} details={draftDetails(answer.job.request)} onSaved={openDeck} />
        )
      }>
      {commanders.map((card, at) => (
        <SuggestedCard
          key={card.scryfallId}
          card={card}
          name={card.name}
          aside={null}
          controls={
            <IconButton
              icon="close"
              label={t('ai.build.remove', {name: card.name})}
              onPress={() => setCommanders(commanders.slice(0, at))}
            />
          }
        />
      ))}
      {canAddCommander && (
        <Panel flush>
          <ListRow
            icon="crown-outline"
            title={t(first ? 'ai.build.choosePartner' : 'ai.build.chooseCommander')}
            onPress={() => setChoosing(true)}
          />
        </Panel>
      )}
      {wasTried && !first && <Notice tone="danger" text={t('ai.build.needsCommander')} />}
      <Panel>
        <Field
          multiline
          label={t('ai.build.theme')}
          hint={t('ai.build.themeHint')}
          maxLength={MAX_THEME_LENGTH}
          value={theme}
          onChangeText={setTheme}
        />
        <BudgetField
          kind="cap"
          value={cap}
          onChangeText={setCap}
          isWrong={wasTried && isCapWrong}
        />
        <AppText variant="label">{t('ai.targetBracket')}</AppText>
        <Segments<number>
          label={t('ai.targetBracket')}
          options={BRACKETS}
          value={bracket}
          labelOf={String}
          onChange={setBracket}
        />
        <Toggle
          label={t('ai.build.onlyOwned')}
          hint={t('ai.build.onlyOwnedHint')}
          value={onlyOwned}
          onChange={setOnlyOwned}
        />
      </Panel>
    </JobFlow>
  );
}
