import {deleteTrade, dropIfBlank} from '@deckbuilder/core/trades/edits';
import {isOpen} from '@deckbuilder/core/trades/trade';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/shared/Button';
import {IconButton} from '@/components/shared/IconButton';
import {Notice} from '@/components/shared/Notice';
import {Page} from '@/components/shared/Page';
import {EmptyState} from '@/components/shared/States';
import {OpenTrade} from '@/components/trades/OpenTrade';
import {TradeColumns} from '@/components/trades/TradeColumns';
import {useHeader} from '@/hooks/useHeader';
import {useRow, useSave} from '@/hooks/useStore';
import {dateText} from '@/locale/dateText';
import type {PageProps} from '@/navigation/pages';

export function TradePage({route, navigation}: PageProps<'Trade'>) {
  const {tradeId} = route.params;
  const {t} = useTranslation();
  const save = useSave();
  const trade = useRow('trades', tradeId);
  const buttons = useMemo(() => {
    function remove() {
      navigation.goBack();
      void save(tx => deleteTrade(tx, tradeId), {done: t('trades.deleted'), undoable: true});
    }
    return <IconButton icon="delete-outline" label={t('trades.delete')} onPress={remove} />;
  }, [navigation, save, t, tradeId]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => save(tx => dropIfBlank(tx, tradeId))),
    [navigation, save, tradeId],
  );
  const name = trade?.partnerLabel;
  useHeader({title: name ? t('trades.withPartner', {name}) : t('trades.title'), buttons});

  if (!trade) {
    return (
      <Page>
        <EmptyState icon="swap-horizontal-bold" title={t('trades.gone')} />
      </Page>
    );
  }
  if (isOpen(trade)) return <OpenTrade stored={trade} />;
  const closing = {
    status: t(`trades.statuses.${trade.status}`),
    date: dateText(trade.completedAt ?? trade.updatedAt),
  };
  return (
    <Page
      scroll={false}
      footer={
        trade.status === 'completed' && (
          <Button
            grow
            kind="outlined"
            icon="qrcode"
            label={t('trades.share')}
            onPress={() => navigation.navigate('ShareTrade', {tradeId})}
          />
        )
      }>
      <TradeColumns trade={trade}>
        <Notice
          tone={trade.status === 'completed' ? 'money' : 'accent'}
          text={t('trades.pastValues', closing)}
        />
      </TradeColumns>
    </Page>
  );
}
