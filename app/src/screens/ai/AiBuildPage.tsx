import {type AiRequest, budgetFrom} from '@deckbuilder/core/ai/request';
import type {Card} from '@deckbuilder/core/cards/card';
import {partnerTerms} from '@deckbuilder/core/deckRules/commanders';
import {MAX_THEME_LENGTH} from '@deckbuilder/core/deckRules/deck';
import {COMMANDER_SCOPE, partnerScope} from '@deckbuilder/core/decks/cardChoices';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BudgetField} from '@/components/ai/BudgetField';
import {DraftDeck} from '@/components/ai/DraftDeck';
import {JobFlow} from '@/components/ai/JobFlow';
import {SuggestedCard} from '@/components/ai/SuggestedCard';
import {CardChooser} from '@/components/decks/CardChooser';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {IconButton} from '@/components/shared/IconButton';
import {ListRow} from '@/components/shared/ListRow';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {useOpenJob} from '@/hooks/useAiJobs';
import {useLeaveGuard} from '@/hooks/useLeaveGuard';
import {useMoney} from '@/hooks/useMoney';
import type {PageProps} from '@/navigation/pages';

export function AiBuildPage({route, navigation}: PageProps<'AiBuild'>) {
  const {newDeck} = route.params;
  const {t} = useTranslation();
  const {currency} = useMoney();
  const job = useOpenJob(['build']);
  const [commanders, setCommanders] = useState<Card[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const [theme, setTheme] = useState(newDeck.theme);
  const [cap, setCap] = useState('');
  const [wasTried, setTried] = useState(false);
  const allowLeaving = useLeaveGuard(!job && newDeck.name + theme + cap !== '');
  const [first] = commanders;
  const scope = useMemo(() => (first ? partnerScope(first) : COMMANDER_SCOPE), [first]);
  const budget = budgetFrom(cap, currency);
  const isCapWrong = cap.trim() !== '' && !budget;
  const hasSeat = !first || (commanders.length === 1 && partnerTerms(first).length > 0);

  function makeRequest(): AiRequest | undefined {
    setTried(true);
    if (!first || isCapWrong) return undefined;
    return {kind: 'build', input: {commanders: commanders.map(card => card.name), theme, budget}};
  }

  function seat(card: Card) {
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
            <SuggestedCard card={card} name={card.name} onPress={() => seat(card)} />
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
      renderAnswer={answer => <DraftDeck {...answer} name={newDeck.name} onSaved={openDeck} />}>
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
      {hasSeat && (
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
      </Panel>
    </JobFlow>
  );
}
