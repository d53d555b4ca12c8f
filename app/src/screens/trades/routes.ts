import type {PageTable} from '@/navigation/pages';
import {BinderPage} from './BinderPage';
import {ReceivePage} from './ReceivePage';
import {ShareTradePage} from './ShareTradePage';
import {TradePage} from './TradePage';

export type TradeRoutes = {
  Trade: {tradeId: string};
  /** With a trade, the binder chooses what to give in it. */
  Binder: {tradeId?: string};
  ShareTrade: {tradeId: string};
  ReceiveTrade: undefined;
};

export const tradePages: PageTable<TradeRoutes> = {
  Trade: {component: TradePage, title: 'trades.title'},
  Binder: {component: BinderPage, title: 'trades.binder.title'},
  ShareTrade: {component: ShareTradePage, title: 'trades.share'},
  ReceiveTrade: {component: ReceivePage, title: 'trades.receive.title'},
};
