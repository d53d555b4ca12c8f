import type {Cash, TradeItem} from '@deckbuilder/core/trades/trade';
import {
  type Pages,
  pagesRead,
  receivedCash,
  receivedItems,
  receivedTradeId,
  withPage,
} from '@deckbuilder/core/trades/tradeCode';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QrCamera} from '@/components/scanner/QrCamera';
import {ProposalView} from '@/components/trades/ProposalView';
import type {PageProps} from '@/navigation/pages';
import {showError} from '@/services/toast';

export function ReceivePage({navigation}: PageProps<'ReceiveTrade'>) {
  const {t} = useTranslation();
  const [pages, setPages] = useState<Pages>();
  const [received, setReceived] = useState<{id: string; items: TradeItem[]; cash?: Cash}>();

  function read(text: string) {
    try {
      const next = withPage(pages, text);
      const isWhole = pagesRead(next) === next.count;
      setPages(isWhole ? undefined : next);
      if (isWhole)
        setReceived({
          items: receivedItems(next),
          cash: receivedCash(next),
          id: receivedTradeId(next),
        });
    } catch (error) {
      showError(error);
    }
  }

  if (received) {
    return (
      <ProposalView
        tradeId={received.id}
        received={received.items}
        cash={received.cash}
        onAccepted={({id}) => navigation.replace('Trade', {tradeId: id})}
        onDiscard={() => setReceived(undefined)}
      />
    );
  }
  return (
    <QrCamera
      onCode={read}
      status={pages && t('trades.receive.progress', {read: pagesRead(pages), count: pages.count})}
    />
  );
}
