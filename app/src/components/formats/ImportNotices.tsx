import type {ImportPlan} from '@deckbuilder/core/formats/importPlan';
import {LEAVES_OUT} from '@deckbuilder/core/formats/reading';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/shared/Notice';

interface Props {
  plan: ImportPlan;
  destination: ImportPlan['kind'];
  onRetry(): void;
}

/** What the user should know before confirming an import. */
export function ImportNotices({plan, destination, onRetry}: Props) {
  const {t} = useTranslation();
  const {leftOut, hasSideboard} = useMemo(
    () => ({
      leftOut: plan.problems.filter(({cause}) => LEAVES_OUT[cause]).length,
      hasSideboard: plan.rows.some(row => row.section === 'sideboard'),
    }),
    [plan],
  );
  return (
    <>
      {leftOut > 0 && (
        <Notice tone="danger" text={t('formats.preview.leftOut', {count: leftOut})} />
      )}
      {plan.waitingRows > 0 && (
        <Notice
          icon="cloud-off-outline"
          text={t('formats.preview.waiting', {count: plan.waitingRows})}
          action={{label: t('common.retry'), onPress: onRetry}}
        />
      )}
      {hasSideboard && destination === 'deck' && <Notice text={t('formats.preview.sideboard')} />}
    </>
  );
}
