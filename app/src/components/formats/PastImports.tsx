import {
  type StandingImport,
  standingImports,
  takeBackImport,
} from '@deckbuilder/core/formats/collectionImport';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {detailText} from '@/components/cards/printingText';
import {Button} from '@/components/shared/Button';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {useSave, useVersion} from '@/hooks/useStore';
import {dateTimeText} from '@/locale/dateText';

/** Memoised because it walks the whole collection, and its page renders on every keystroke. */
export const PastImports = memo(() => {
  const {t} = useTranslation();
  const {store} = useServices();
  const confirm = useConfirm();
  const save = useSave();
  useVersion('entries');
  const imports = standingImports(store);
  if (imports.length === 0) return null;

  async function undo(past: StandingImport) {
    const agreed = await confirm({
      title: t('formats.import.undoTitle'),
      message: t('formats.import.undoMessage', {count: past.cards}),
      confirmLabel: t('common.undo'),
      destructive: true,
    });
    if (agreed) await save(tx => takeBackImport(tx, past), {done: t('formats.import.undone')});
  }

  return (
    <Panel flush title={t('formats.import.pastTitle')}>
      {imports.map(past => {
        const label = past.label || t('formats.import.pasted');
        return (
          <ListRow
            key={past.at}
            title={label}
            subtitle={detailText(t('cards.count', {count: past.cards}), dateTimeText(past.at))}
            trailing={
              <Button
                kind="plain"
                label={t('common.undo')}
                aria-label={t('formats.import.undoLabel', {label})}
                onPress={() => undo(past)}
              />
            }
          />
        );
      })}
    </Panel>
  );
});
