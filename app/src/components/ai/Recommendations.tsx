import {
  acceptAll,
  acceptRecommendation,
  closeJob,
  pendingIds,
  recommendationIds,
  rejectRecommendation,
} from '@deckbuilder/core/ai/edits';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Row} from '@/components/shared/Layout';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {EmptyState} from '@/components/shared/States';
import {Tag} from '@/components/shared/Tag';
import {useServices} from '@/context/services';
import {useRow, useSave, useStoreValue} from '@/hooks/useStore';
import {AnswerNotes} from './AnswerNotes';
import type {AnswerProps} from './LookedUpAnswer';
import {SuggestedCard} from './SuggestedCard';

function SwapPanel({id, cardOf}: {id: string} & Pick<AnswerProps, 'cardOf'>) {
  const {t} = useTranslation();
  const save = useSave();
  const recommendation = useRow('recommendations', id);
  if (!recommendation?.add || !recommendation.cut) return null;
  const {add, cut, reason, state} = recommendation;
  const swap = t('ai.analysis.swap', {add: add.name, cut: cut.name});
  const accept = () =>
    save(tx => acceptRecommendation(tx, id, cardOf), {done: swap, undoable: true});
  const reject = () =>
    save(tx => rejectRecommendation(tx, id), {done: t('ai.analysis.rejected'), undoable: true});
  return (
    <Panel role="group" aria-label={swap}>
      <SuggestedCard card={cardOf(add)} name={add.name} style={styles.card}>
        <Tag tone="money" label={t('ai.analysis.add')} />
      </SuggestedCard>
      <SuggestedCard card={cardOf(cut)} name={cut.name} style={styles.card} aside={null}>
        <Tag tone="danger" label={t('ai.analysis.cut')} />
      </SuggestedCard>
      <AppText variant="small">{reason}</AppText>
      {state === 'pending' ? (
        <Row>
          <Button grow kind="outlined" label={t('ai.analysis.reject')} onPress={reject} />
          <Button grow label={t('ai.analysis.accept')} onPress={accept} />
        </Row>
      ) : (
        <AppText variant="label" tone={state === 'accepted' ? 'money' : 'muted'}>
          {t(`ai.analysis.${state}`)}
        </AppText>
      )}
    </Panel>
  );
}

export function Recommendations({job, result, cardOf}: AnswerProps) {
  const {t} = useTranslation();
  const save = useSave();
  const {store} = useServices();
  const pending = useStoreValue(() => pendingIds(store, job).length);
  const close = () =>
    save(tx => closeJob(tx, job.id), {done: t('ai.analysis.closed'), undoable: true});
  const acceptPending = () =>
    save(tx => acceptAll(tx, job, cardOf), {
      done: ({accepted, skipped}) =>
        t(skipped > 0 ? 'ai.analysis.madeSome' : 'ai.analysis.made', {count: accepted, skipped}),
      undoable: true,
    });
  const footer = (
    <>
      <Button grow kind="outlined" label={t('ai.analysis.again')} onPress={close} />
      {result.swaps.length > 1 && (
        <Button
          grow
          label={t('ai.analysis.acceptAll')}
          disabled={pending === 0}
          onPress={acceptPending}
        />
      )}
    </>
  );
  return (
    <Page footer={footer}>
      <AnswerNotes result={result} />
      {result.swaps.length === 0 && (
        <EmptyState
          icon="swap-horizontal"
          title={t('ai.analysis.noneTitle')}
          hint={t('ai.analysis.noneHint')}
        />
      )}
      {recommendationIds(job).map(id => (
        <SwapPanel key={id} id={id} cardOf={cardOf} />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  card: {margin: -4, borderWidth: 0},
});
