import type {PageTable} from '@/navigation/pages';

export type AccountRoutes = {};

export const accountPages: PageTable<AccountRoutes> = {};
