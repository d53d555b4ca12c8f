import {CURRENCIES} from '@deckbuilder/core/cards/card';
import {type Acquisition, setPurchase} from '@deckbuilder/core/collection/acquisitions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Column, Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {Sheet} from '@/components/shared/Sheet';
import {Stepper} from '@/components/shared/Stepper';
import {useMoney} from '@/hooks/useMoney';
import {useSave} from '@/hooks/useStore';
import {useAmount, useDay} from '@/hooks/useTypedFields';

export function PurchaseSheet({copies, onClose}: {copies: Acquisition; onClose(): void}) {
  const {t} = useTranslation();
  const save = useSave();
  const {currency} = useMoney();
  const cost = useAmount(copies.cost);
  const acquired = useDay(copies.acquired);
  const [costCurrency, setCostCurrency] = useState(copies.costCurrency ?? currency);
  const [count, setCount] = useState(copies.quantity);
  const [isSaving, setSaving] = useState(false);

  async function submit() {
    setSaving(true);
    const purchase = {cost: cost.cents ?? undefined, costCurrency, acquired: acquired.day};
    const announcement = {done: t('value.purchase.saved'), undoable: true};
    if (await save(tx => setPurchase(tx, copies, count, purchase), announcement)) onClose();
    else setSaving(false);
  }

  return (
    <Sheet title={t('value.purchase.title')} onClose={onClose}>
      <Field {...cost.input} selectTextOnFocus label={t('value.purchase.cost')} />
      <Segments<string>
        label={t('value.purchase.currency')}
        options={CURRENCIES}
        value={costCurrency}
        labelOf={code => code.toUpperCase()}
        onChange={setCostCurrency}
      />
      <Field {...acquired.input} label={t('value.purchase.date')} />
      {copies.quantity > 1 && (
        <Row>
          <Column grow>
            <AppText>{t('value.purchase.count')}</AppText>
          </Column>
          <Stepper
            label={t('value.purchase.count')}
            value={count}
            max={copies.quantity}
            onChange={setCount}
          />
        </Row>
      )}
      <Button
        label={t('common.save')}
        busy={isSaving}
        disabled={!!cost.input.error || !!acquired.input.error}
        onPress={submit}
      />
    </Sheet>
  );
}
