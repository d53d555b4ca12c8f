import {typedCents} from '@deckbuilder/core/cards/money';
import {setCash} from '@deckbuilder/core/trades/edits';
import {type Cash, cashSchema, type Side, SIDES, type Trade} from '@deckbuilder/core/trades/trade';
import {fairnessOf} from '@deckbuilder/core/trades/value';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {Sheet} from '@/components/shared/Sheet';
import {useSave} from '@/hooks/useStore';

/** It opens with the trade's cash, or else with the amount that would even the trade. */
export function CashSheet({trade, onClose}: {trade: Trade; onClose(): void}) {
  const {t} = useTranslation();
  const save = useSave();
  const {cash, currency} = trade;
  const {give, get} = fairnessOf({...trade, cash: undefined});
  const [side, setSide] = useState<Side>(cash?.side ?? (give > get ? 'get' : 'give'));
  const cents = cash?.currency === currency ? cash.cents : Math.abs(give - get);
  const [text, setText] = useState(cents > 0 ? (cents / 100).toFixed(2) : '');
  const [error, setError] = useState<string>();

  async function apply(next?: Cash) {
    if (await save(tx => setCash(tx, trade.id, next))) onClose();
  }

  function submit() {
    const {data} = cashSchema.safeParse({side, cents: typedCents(text), currency});
    if (data) void apply(data);
    else setError(t('trades.cash.error'));
  }

  return (
    <Sheet title={t('trades.cash.title')} onClose={onClose}>
      <Segments
        label={t('trades.cash.side')}
        options={SIDES}
        value={side}
        labelOf={option => t(`trades.sides.${option}`)}
        onChange={setSide}
      />
      <Field
        label={t('trades.cash.amount', {currency: currency.toUpperCase()})}
        inputMode="decimal"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      <Row gap={12}>
        {cash && (
          <Button
            grow
            kind="outlined"
            tone="danger"
            label={t('trades.remove')}
            onPress={() => apply()}
          />
        )}
        <Button grow label={t('common.save')} onPress={submit} />
      </Row>
    </Sheet>
  );
}
