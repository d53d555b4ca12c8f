import {type PastChange, undoChange} from '@deckbuilder/core/collection/history';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import type {GlyphName} from '@/components/shared/Glyph';
import {ListRow} from '@/components/shared/ListRow';
import {useSave} from '@/hooks/useStore';
import {dateTimeText} from '@/locale/dateText';
import {showToast} from '@/services/toast';

const ICONS: Record<PastChange['kind'], GlyphName> = {
  add: 'plus-circle-outline',
  take: 'minus-circle-outline',
  move: 'archive-outline',
  putBack: 'archive-arrow-down-outline',
  recount: 'counter',
  label: 'pencil-outline',
  purchase: 'cash',
  restore: 'backup-restore',
};

/** A change that was made on this device, with the button that undoes it. */
export function PastChangeRow({change}: {change: PastChange}) {
  const {t} = useTranslation();
  const save = useSave();
  const {kind, name, copies: count, location} = change;
  const cards = change.hasOtherCards
    ? t('cards.count', {count})
    : t('collection.history.copies', {count, name});
  const title = t(`collection.history.kinds.${kind === 'move' && !location ? 'unplace' : kind}`, {
    cards,
    name,
    location,
    quantity: count,
  });

  async function undo() {
    const saved = await save(tx => undoChange(tx, change.id));
    if (saved?.result)
      showToast({text: t('collection.history.partlyUndone', {count: saved.result})});
    else if (saved) showToast({text: t('collection.history.undone'), tone: 'money'});
  }

  const trailing = change.isUndone ? (
    <AppText variant="small" tone="muted">
      {t('collection.history.undone')}
    </AppText>
  ) : (
    <Button
      kind="plain"
      label={t('common.undo')}
      aria-label={t('collection.history.undoLabel', {title})}
      onPress={undo}
    />
  );
  return (
    <ListRow
      icon={ICONS[kind]}
      title={title}
      subtitle={dateTimeText(change.at)}
      trailing={trailing}
    />
  );
}
