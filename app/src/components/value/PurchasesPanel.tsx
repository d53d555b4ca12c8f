import {type Card, CURRENCIES} from '@deckbuilder/core/cards/card';
import {type Acquisition, acquisitionsOf} from '@deckbuilder/core/collection/acquisitions';
import {gainsOf} from '@deckbuilder/core/collection/gain';
import type {Stack} from '@deckbuilder/core/collection/stack';
import {t} from 'i18next';
import {useMemo, useState} from 'react';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {moneyText} from '@/hooks/useMoney';
import {dateText, dayText} from '@/locale/dateText';
import {GainText} from './GainText';
import {PurchaseSheet} from './PurchaseSheet';

function costText({cost, costCurrency = '', quantity: count}: Acquisition) {
  if (cost === undefined) return t('value.purchase.noCost', {count});
  const currency = CURRENCIES.find(each => each === costCurrency);
  const amount = currency
    ? moneyText(cost, currency)
    : `${(cost / 100).toFixed(2)} ${costCurrency.toUpperCase()}`;
  return t('value.purchase.each', {count, cost: amount});
}

const whenText = ({acquired, addedAt}: Acquisition) =>
  acquired
    ? t('value.purchase.acquired', {date: dayText(acquired)})
    : t('value.purchase.added', {date: dateText(addedAt)});

/** What a stack's copies cost, with a row for each acquisition, which a tap edits. */
export function PurchasesPanel({stack, card}: {stack: Stack; card: Card | undefined}) {
  const acquisitions = useMemo(() => acquisitionsOf(stack), [stack]);
  const [edited, setEdited] = useState<Acquisition>();
  return (
    <Panel flush title={t('value.purchase.title')}>
      {acquisitions.map(copies => (
        <ListRow
          key={copies.id}
          title={costText(copies)}
          subtitle={whenText(copies)}
          onPress={() => setEdited(copies)}>
          {gainsOf([{stack: copies, card}], 'usd').map(gain => (
            <GainText key={gain.currency} gain={gain} />
          ))}
        </ListRow>
      ))}
      {edited && <PurchaseSheet copies={edited} onClose={() => setEdited(undefined)} />}
    </Panel>
  );
}
