import {standingImports} from '@deckbuilder/core/formats/collectionImport';
import type {ImportPlan} from '@deckbuilder/core/formats/importPlan';
import {LEAVES_OUT} from '@deckbuilder/core/formats/reading';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/shared/Notice';
import {useServices} from '@/context/services';
import {dateText} from '@/locale/dateText';

interface Props {
  plan: ImportPlan;
  destination: ImportPlan['kind'];
  onRetry(): void;
}

/** What the user should know before confirming an import. */
export function ImportNotices({plan, destination, onRetry}: Props) {
  const {t} = useTranslation();
  const {store} = useServices();
  const {earlier, leftOut, hasSideboard} = useMemo(
    () => ({
      earlier: standingImports(store).find(past => past.fingerprint === plan.fingerprint),
      leftOut: plan.problems.filter(({cause}) => LEAVES_OUT[cause]).length,
      hasSideboard: plan.rows.some(row => row.section === 'sideboard'),
    }),
    [store, plan],
  );
  return (
    <>
      {earlier && destination === 'collection' && (
        <Notice tone="warning" text={t('formats.preview.repeated', {date: dateText(earlier.at)})} />
      )}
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
