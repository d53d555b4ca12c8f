import {FINISHES} from '@deckbuilder/core/cards/card';
import {priceSignalSlot} from '@deckbuilder/core/tray/scanSettings';
import type {AddTarget} from '@deckbuilder/core/tray/target';
import type {Tray} from '@deckbuilder/core/tray/tray';
import type {RunSettings} from '@deckbuilder/core/tray/trayRow';
import {t} from 'i18next';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ConditionChoice} from '@/components/cards/copyChoices';
import {LocationField} from '@/components/cards/LocationField';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Column, Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {Sheet} from '@/components/shared/Sheet';
import {Toggle} from '@/components/shared/Toggle';
import {useRun} from '@/hooks/scanner/useRun';
import {useTrayContents} from '@/hooks/scanner/useTray';
import {useMoney} from '@/hooks/useMoney';
import {useSlot} from '@/hooks/useStore';
import {useAmount, useDay} from '@/hooks/useTypedFields';
import {showError} from '@/services/toast';
import {SetLockField} from './SetLockField';

interface Props {
  target: AddTarget;
  tray: Tray;
  onClose(): void;
}

export const finishText = (finish: RunSettings['finish']) =>
  finish === 'auto' ? t('scanner.run.auto') : t(`cards.finishes.${finish}`);

/** What is set once for a run. Leaving the sheet in any way keeps the changes that are valid. */
export function RunSheet({target, tray, onClose}: Props) {
  const {totals} = useTrayContents(tray);
  const {currency} = useMoney();
  const [saved, saveRun] = useRun();
  const [savedSignal, saveSignal] = useSlot(priceSignalSlot);
  const signal = useAmount(savedSignal);
  const [changes, setChanges] = useState<Partial<RunSettings>>({});
  const [appliesToTray, setAppliesToTray] = useState(false);
  const cost = useAmount(saved.cost);
  const acquired = useDay(saved.acquired);
  const isCostChanged = cost.cents !== undefined && cost.cents !== (saved.cost ?? null);
  const run: RunSettings = {
    ...saved,
    ...changes,
    ...(isCostChanged && {cost: cost.cents ?? undefined, costCurrency: currency}),
    ...(!acquired.input.error && {acquired: acquired.day}),
  };
  const isValid = [signal, cost, acquired].every(({input}) => !input.error);
  const change = (more: Partial<RunSettings>) => setChanges({...changes, ...more});
  const inCurrency = {currency: currency.toUpperCase()};

  async function close() {
    await saveRun(run);
    if (signal.cents !== undefined) await saveSignal(signal.cents);
    // Auto is the default, so it undoes the user's flips only when it has just been chosen.
    const {finish, ...others} = run;
    const applied = finish === 'auto' && !changes.finish ? others : run;
    if (appliesToTray) await tray.applyRun(applied).catch(showError);
    onClose();
  }

  return (
    <Sheet title={t('scanner.run.title')} onClose={close}>
      <AppText variant="small" tone="muted">
        {t('scanner.run.hint')}
      </AppText>
      {target.kind !== 'deck' && (
        <>
          <Column gap={4}>
            <Segments
              label={t('cards.finish')}
              options={['auto', ...FINISHES]}
              value={run.finish}
              labelOf={finishText}
              onChange={finish => change({finish})}
            />
            {run.finish === 'auto' && (
              <AppText variant="caption">{t('scanner.run.autoHint')}</AppText>
            )}
          </Column>
          <ConditionChoice value={run.condition} onChange={condition => change({condition})} />
        </>
      )}
      {target.kind === 'collection' && (
        <>
          <LocationField value={run.location} onChange={location => change({location})} />
          <Row style={styles.pair}>
            <Column grow>
              <Field
                {...cost.input}
                label={t('scanner.run.cost', {
                  currency: (run.costCurrency ?? currency).toUpperCase(),
                })}
              />
            </Column>
            <Column grow>
              <Field {...acquired.input} label={t('scanner.run.acquired')} />
            </Column>
          </Row>
        </>
      )}
      <SetLockField value={run.setLock} onChange={setLock => change({setLock})} />
      <Field
        {...signal.input}
        label={t('scanner.run.signal', inCurrency)}
        hint={t('scanner.run.signalHint')}
      />
      {totals.cards > 0 && (
        <Toggle
          label={t('scanner.run.applyToTray', {count: totals.cards})}
          value={appliesToTray}
          onChange={setAppliesToTray}
        />
      )}
      <Button label={t('common.save')} disabled={!isValid} onPress={close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({pair: {alignItems: 'flex-start'}});
