import {runSlot} from '@deckbuilder/core/tray/scanSettings';
import type {AddTarget} from '@deckbuilder/core/tray/target';
import type {Tray} from '@deckbuilder/core/tray/tray';
import type {RunSettings} from '@deckbuilder/core/tray/trayRow';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConditionChoice, FinishChoice} from '@/components/cards/copyChoices';
import {LocationField} from '@/components/cards/LocationField';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Sheet} from '@/components/shared/Sheet';
import {Toggle} from '@/components/shared/Toggle';
import {useTrayContents} from '@/hooks/scanner/useTray';
import {useSlot} from '@/hooks/useStore';
import {showError} from '@/services/toast';
import {SetLockField} from './SetLockField';

interface Props {
  target: AddTarget;
  tray: Tray;
  onClose(): void;
}

/** What is set once for a run. Leaving the sheet in any way keeps the changes. */
export function RunSheet({target, tray, onClose}: Props) {
  const {t} = useTranslation();
  const {rows, totals} = useTrayContents(tray);
  const [saved, saveRun] = useSlot(runSlot);
  const [changes, setChanges] = useState<Partial<RunSettings>>({});
  const [appliesToTray, setAppliesToTray] = useState(false);
  const run = {...saved, ...changes};
  const change = (more: Partial<RunSettings>) => setChanges({...changes, ...more});

  async function finish() {
    await saveRun(run);
    const ids = rows.map(({id}) => id);
    if (appliesToTray) await tray.change(ids, changes).catch(showError);
    onClose();
  }

  return (
    <Sheet title={t('scanner.run.title')} onClose={finish}>
      <AppText variant="small" tone="muted">
        {t('scanner.run.hint')}
      </AppText>
      {target.kind !== 'deck' && (
        <>
          <FinishChoice card={undefined} value={run.finish} onChange={to => change({finish: to})} />
          <ConditionChoice value={run.condition} onChange={condition => change({condition})} />
        </>
      )}
      {target.kind === 'collection' && (
        <LocationField value={run.location} onChange={location => change({location})} />
      )}
      <SetLockField value={run.setLock} onChange={setLock => change({setLock})} />
      {totals.cards > 0 && (
        <Toggle
          label={t('scanner.run.applyToTray', {count: totals.cards})}
          value={appliesToTray}
          onChange={setAppliesToTray}
        />
      )}
      <Button label={t('common.save')} onPress={finish} />
    </Sheet>
  );
}
