import type {PageTable} from '../../navigation/pages';

export type TradeRoutes = {Trade: {tradeId: string}};

export const tradePages: PageTable<TradeRoutes> = {};
