import {completeTrade} from '@deckbuilder/core/trades/complete';
import {markTrade, namePartner} from '@deckbuilder/core/trades/edits';
import {planGiving} from '@deckbuilder/core/trades/giving';
import {
  isBlank,
  MAX_PARTNER_LENGTH,
  type Side,
  type Trade,
  type TradeItem,
} from '@deckbuilder/core/trades/trade';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit/math';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Page} from '@/components/shared/Page';
import {useConfirm} from '@/context/confirm';
import {useServices} from '@/context/services';
import {useSave, useStacks} from '@/hooks/useStore';
import {useValuedTrade} from '@/hooks/useValuedTrade';
import {CashSheet} from './CashSheet';
import {TradeColumns} from './TradeColumns';
import {TradeItemSheet} from './TradeItemSheet';
import {TradeSourceSheet} from './TradeSourceSheet';

/** A trade that can still be changed, shared, completed or cancelled. */
export function OpenTrade({stored}: {stored: Trade}) {
  const {t} = useTranslation();
  const {navigate, goBack} = useNavigation();
  const {store, stacks} = useServices();
  const save = useSave();
  const confirm = useConfirm();
  const trade = useValuedTrade(stored);
  const {id: tradeId, items} = trade;
  const plan = planGiving(store, items, useStacks());
  const [isEditingCash, setEditingCash] = useState(false);
  const [addingTo, setAddingTo] = useState<Side>();
  const [opened, setOpened] = useState<TradeItem>();
  const [partner, setPartner] = useState(trade.partnerLabel);

  function rename(label: string) {
    setPartner(label);
    void save(tx => namePartner(tx, tradeId, label));
  }

  async function share() {
    if (await save(tx => markTrade(tx, tradeId, 'shared'))) navigate('ShareTrade', {tradeId});
  }

  async function complete() {
    const cardsOn = (side: Side) =>
      t('cards.count', {count: sumBy(items, item => (item.side === side ? item.qty : 0))});
    const agreed = await confirm({
      title: t('trades.completeTitle'),
      message: t('trades.completeMessage', {give: cardsOn('give'), get: cardsOn('get')}),
      confirmLabel: t('trades.complete'),
    });
    if (agreed) await save(tx => completeTrade(tx, stacks, tradeId), {done: t('trades.completed')});
  }

  // Leaving the page drops a blank trade.
  const cancel = () =>
    isBlank(trade)
      ? goBack()
      : save(tx => markTrade(tx, tradeId, 'cancelled'), {
          done: t('trades.cancelled'),
          undoable: true,
        });
  const footer = (
    <>
      <Button kind="plain" tone="danger" label={t('common.cancel')} onPress={cancel} />
      <Button
        grow
        kind="outlined"
        label={t('trades.share')}
        disabled={items.length === 0}
        onPress={share}
      />
      <Button grow label={t('trades.complete')} disabled={items.length === 0} onPress={complete} />
    </>
  );
  return (
    <Page scroll={false} footer={footer}>
      <TradeColumns
        trade={trade}
        plan={plan}
        onCash={() => setEditingCash(true)}
        onAdd={setAddingTo}
        onOpen={setOpened}>
        <Field
          label={t('trades.partner')}
          placeholder={t('trades.partnerHint')}
          maxLength={MAX_PARTNER_LENGTH}
          value={partner}
          onChangeText={rename}
        />
      </TradeColumns>
      {addingTo && (
        <TradeSourceSheet
          tradeId={tradeId}
          side={addingTo}
          onClose={() => setAddingTo(undefined)}
        />
      )}
      {isEditingCash && <CashSheet trade={trade} onClose={() => setEditingCash(false)} />}
      {opened && (
        <TradeItemSheet tradeId={tradeId} item={opened} onClose={() => setOpened(undefined)} />
      )}
    </Page>
  );
}
