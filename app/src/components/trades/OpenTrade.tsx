import {completeTrade, planGiving} from '@deckbuilder/core/trades/complete';
import {markTrade, namePartner} from '@deckbuilder/core/trades/edits';
import {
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
import {TradeColumns} from './TradeColumns';
import {TradeItemSheet} from './TradeItemSheet';
import {TradeSourceSheet} from './TradeSourceSheet';

/** A trade that can still be changed, shared, completed or cancelled. */
export function OpenTrade({stored}: {stored: Trade}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {stacks} = useServices();
  const save = useSave();
  const confirm = useConfirm();
  const trade = useValuedTrade(stored);
  const {id: tradeId, items} = trade;
  const {short} = planGiving(items, useStacks());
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

  const cancel = () =>
    save(tx => markTrade(tx, tradeId, 'cancelled'), {done: t('trades.cancelled'), undoable: true});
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
      <TradeColumns trade={trade} short={short} onAdd={setAddingTo} onOpen={setOpened}>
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
      {opened && (
        <TradeItemSheet tradeId={tradeId} item={opened} onClose={() => setOpened(undefined)} />
      )}
    </Page>
  );
}
