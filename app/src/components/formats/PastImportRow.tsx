import {type StandingImport, takeBackImport} from '@deckbuilder/core/formats/collectionImport';
import {sum} from 'es-toolkit/math';
import {useTranslation} from 'react-i18next';
import {detailText} from '@/components/cards/printingText';
import {Button} from '@/components/shared/Button';
import {ListRow} from '@/components/shared/ListRow';
import {useConfirm} from '@/context/confirm';
import {useSave} from '@/hooks/useStore';
import {dateTimeText} from '@/locale/dateText';

/** An import, made on any device, with the button that undoes it. */
export function PastImportRow({past}: {past: StandingImport}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const save = useSave();
  const label = past.label || t('formats.import.pasted');
  const removed = sum([...past.removed.values()]);

  async function undo() {
    const effects = [
      past.cards > 0 && t('formats.import.undoMessage', {count: past.cards}),
      removed > 0 && t('formats.import.returnMessage', {count: removed}),
    ];
    const agreed = await confirm({
      title: t('formats.import.undoTitle'),
      message: effects.filter(Boolean).join(' '),
      confirmLabel: t('common.undo'),
      destructive: true,
    });
    if (agreed) await save(tx => takeBackImport(tx, past), {done: t('formats.import.undone')});
  }

  return (
    <ListRow
      icon="tray-arrow-down"
      title={label}
      subtitle={detailText(
        t('cards.count', {count: past.cards}),
        removed > 0 ? t('formats.import.removed', {count: removed}) : '',
        dateTimeText(past.at),
      )}
      trailing={
        <Button
          kind="plain"
          label={t('common.undo')}
          aria-label={t('formats.import.undoLabel', {label})}
          onPress={undo}
        />
      }
    />
  );
}
