import type {Backup} from '@deckbuilder/core/formats/backup';
import {
  RESTORE_CHOICES,
  restoreBackup,
  type RestoreChoice,
  type RestoreEffect,
} from '@deckbuilder/core/formats/restore';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Column} from '@/components/shared/Layout';
import {Notice} from '@/components/shared/Notice';
import {Segments} from '@/components/shared/Segments';
import {Sheet} from '@/components/shared/Sheet';
import {useServices} from '@/context/services';
import {useSave, useVersion} from '@/hooks/useStore';
import {dateText} from '@/locale/dateText';

const DIFFERENCES = [
  'cardsAdded',
  'cardsRemoved',
  'cardsChanged',
  'decksAdded',
  'decksChanged',
  'otherRecords',
] as const;

const differencesIn = (effect: RestoreEffect) => DIFFERENCES.filter(kind => effect[kind] > 0);

/** Shows how a backup differs from the device, and restores it in the way that the user chooses. */
export function RestoreSheet({backup, onClose}: {backup: Backup; onClose(): void}) {
  const {t} = useTranslation();
  const {store} = useServices();
  const save = useSave();
  const version = useVersion('entries', 'decks');
  const [choice, setChoice] = useState<RestoreChoice>('missing');
  const [isSaving, setSaving] = useState(false);
  const effects = useMemo(() => {
    const effectOf = (way: RestoreChoice) => store.rehearse(tx => restoreBackup(tx, backup, way));
    return {version, missing: effectOf('missing'), everything: effectOf('everything')};
  }, [store, backup, version]);
  const effect = effects[choice];
  const differences = differencesIn(effect);
  const isSame = differencesIn(effects.everything).length === 0;

  async function restore() {
    setSaving(true);
    const announcement = {done: t('formats.backup.restored'), undoable: effect.isUndoable};
    if (await save(tx => restoreBackup(tx, backup, choice), announcement)) onClose();
    else setSaving(false);
  }

  return (
    <Sheet
      title={t('formats.backup.sheetTitle', {date: dateText(backup.createdAt)})}
      onClose={onClose}>
      <Segments<RestoreChoice>
        label={t('formats.backup.restoreTitle')}
        options={RESTORE_CHOICES}
        value={choice}
        labelOf={option => t(`formats.backup.choices.${option}`)}
        onChange={setChoice}
      />
      <AppText variant="small" tone="muted">
        {t(`formats.backup.choiceHints.${choice}`)}
      </AppText>
      <Column aria-live="polite" gap={4}>
        {differences.map(kind => (
          <AppText key={kind} variant="strong" tone={kind === 'cardsRemoved' ? 'danger' : 'text'}>
            {t(`formats.backup.effects.${kind}`, {count: effect[kind]})}
          </AppText>
        ))}
        {differences.length === 0 && !isSaving && (
          <Notice
            text={t(isSame ? 'formats.backup.nothingNew' : 'formats.backup.nothingMissing')}
          />
        )}
      </Column>
      <Button
        label={t('formats.backup.restore')}
        busy={isSaving}
        disabled={differences.length === 0}
        onPress={restore}
      />
    </Sheet>
  );
}
