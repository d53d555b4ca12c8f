import {startTrade} from '@deckbuilder/core/trades/edits';
import {isBlank, isOpen} from '@deckbuilder/core/trades/trade';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FirstSyncGate} from '@/components/collection/FirstSyncGate';
import {Button} from '@/components/shared/Button';
import {FloatingButton} from '@/components/shared/FloatingButton';
import {Row} from '@/components/shared/Layout';
import {ListPage} from '@/components/shared/ListPage';
import {EmptyState} from '@/components/shared/States';
import {TradeSummary} from '@/components/trades/TradeSummary';
import {useRows, useSave} from '@/hooks/useStore';

export function TradesPage() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const save = useSave();
  const trades = useRows('trades');
  const openFirst = useMemo(
    () =>
      trades
        .filter(trade => !isBlank(trade))
        .sort((a, b) => Number(isOpen(b)) - Number(isOpen(a)) || b.createdAt - a.createdAt),
    [trades],
  );

  async function add() {
    const saved = await save(tx => startTrade(tx));
    if (saved) navigate('Trade', {tradeId: saved.result.id});
  }

  return (
    <ListPage
      items={openFirst}
      header={
        <Row wrap gap={12}>
          <Button
            grow
            kind="outlined"
            icon="book-open-variant"
            label={t('trades.binder.title')}
            onPress={() => navigate('Binder', {})}
          />
          <Button
            grow
            kind="outlined"
            icon="qrcode-scan"
            label={t('trades.receive.action')}
            onPress={() => navigate('ReceiveTrade')}
          />
        </Row>
      }
      empty={
        <FirstSyncGate
          actions={<Button kind="outlined" icon="plus" label={t('trades.add')} onPress={add} />}>
          <EmptyState
            icon="swap-horizontal-bold"
            title={t('trades.emptyTitle')}
            hint={t('trades.emptyHint')}>
            <Button icon="plus" label={t('trades.add')} onPress={add} />
          </EmptyState>
        </FirstSyncGate>
      }
      keyOf={item => item.id}
      renderItem={item => (
        <TradeSummary trade={item} onPress={() => navigate('Trade', {tradeId: item.id})} />
      )}>
      {openFirst.length > 0 && <FloatingButton icon="plus" label={t('trades.add')} onPress={add} />}
    </ListPage>
  );
}
