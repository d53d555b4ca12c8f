import {DAILY_REQUESTS} from '@deckbuilder/core/ai/allowance';
import {closeJob} from '@deckbuilder/core/ai/edits';
import type {AiJob} from '@deckbuilder/core/ai/job';
import type {AiRequest} from '@deckbuilder/core/ai/request';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {useQuery} from '@tanstack/react-query';
import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {UpgradeSheet} from '@/components/account/UpgradeSheet';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {EmptyState, LoadingState} from '@/components/shared/States';
import {usePlan} from '@/context/session';
import {useJobQuery, useJobStarter} from '@/hooks/useAiJobs';
import {useOnline} from '@/hooks/useOnline';
import {useSave} from '@/hooks/useStore';
import {describeError} from '@/locale/describeError';
import {type AnswerProps, LookedUpAnswer} from './LookedUpAnswer';

interface Props {
  job: AiJob | undefined;
  startLabel: string;
  /** The form's request, or nothing after it has shown what is wrong. */
  makeRequest(): AiRequest | undefined;
  renderAnswer(answer: AnswerProps): ReactNode;
  /** The form. */
  children: ReactNode;
}

function Progress({job}: {job: AiJob}) {
  const {t} = useTranslation();
  const {data: status, error} = useQuery(useJobQuery()(job));
  return (
    <Page>
      {error && (
        <Notice tone="warning" text={t('ai.stillWaiting', {cause: describeError(error)})} />
      )}
      <LoadingState label={t(status === 'running' ? 'ai.running' : 'ai.queued')} />
      <AppText variant="caption" centered>
        {t('ai.mayLeave')}
      </AppText>
    </Page>
  );
}

/** What every AI page goes through: a form, progress, then an answer or a failure. */
export function JobFlow({job, startLabel, makeRequest, renderAnswer, children}: Props) {
  const {t} = useTranslation();
  const save = useSave();
  const isOnline = useOnline();
  const limit = DAILY_REQUESTS[usePlan()];
  const starter = useJobStarter();
  const {reset} = starter;
  // A request whose reply was lost has been found, so its error is no longer true.
  useEffect(reset, [reset, job?.id]);

  if (job?.result) return <LookedUpAnswer job={job} result={job.result} render={renderAnswer} />;
  if (job && !job.error) return <Progress job={job} />;

  function start() {
    const request = job?.request ?? makeRequest();
    if (request) starter.start({request, replacing: job?.id});
  }

  const footer = (
    <>
      {job && (
        <Button
          grow
          kind="outlined"
          label={t('ai.startOver')}
          onPress={() => save(tx => closeJob(tx, job.id))}
        />
      )}
      <Button
        grow
        label={job ? t('common.retry') : startLabel}
        busy={starter.isStarting}
        disabled={!isOnline}
        onPress={start}
      />
    </>
  );
  return (
    <Page footer={footer}>
      {!isOnline && <Notice tone="warning" icon="cloud-off-outline" text={t('ai.offline')} />}
      {isOnline && starter.error && <Notice tone="danger" text={describeError(starter.error)} />}
      {job?.error ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.errorTitle')}
          hint={t('ai.failed', {
            cause: describeError(new Refusal(job.error.code, job.error.message, job.error.details)),
          })}
        />
      ) : (
        children
      )}
      {starter.left !== undefined && (
        <AppText variant="caption" centered>
          {t('ai.left', {left: starter.left, limit})}
        </AppText>
      )}
      {starter.isOverLimit && (
        <UpgradeSheet reason={t('ai.overLimit', {limit})} onClose={starter.reset} />
      )}
    </Page>
  );
}
