import type {CardFinder} from '@deckbuilder/core/ai/edits';
import type {AiJob, AiResult} from '@deckbuilder/core/ai/job';
import type {Card} from '@deckbuilder/core/cards/card';
import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '@/components/shared/Page';
import {ErrorState, LoadingState} from '@/components/shared/States';
import {useServices} from '@/context/services';

export interface AnswerProps {
  job: AiJob;
  result: AiResult;
  cardOf: CardFinder;
}

interface Props extends Omit<AnswerProps, 'cardOf'> {
  render(answer: AnswerProps): ReactNode;
}

/** An answer names its cards. This fetches their pictures and prices before it is shown. */
export function LookedUpAnswer({job, result, render}: Props) {
  const {t} = useTranslation();
  const {cards} = useServices();
  const lookup = useQuery({
    queryKey: ['aiCards', job.id],
    async queryFn({signal}) {
      const refs = [...result.cards, ...result.swaps.flatMap(({add, cut}) => [add, cut])];
      const ids = refs.flatMap(({scryfallId}) => (scryfallId ? [{scryfallId}] : []));
      const found = await cards.lookUp(ids, {signal});
      return new Map<string | null, Card | null | undefined>(
        ids.map(({scryfallId}, at) => [scryfallId, found[at]]),
      );
    },
    staleTime: Infinity,
  });
  const byId = lookup.data;
  if (byId) return render({job, result, cardOf: ref => byId.get(ref.scryfallId) ?? undefined});
  return (
    <Page>
      {lookup.isError ? (
        <ErrorState error={lookup.error} onRetry={lookup.refetch} />
      ) : (
        <LoadingState label={t('ai.fetchingCards')} />
      )}
    </Page>
  );
}
