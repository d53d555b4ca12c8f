import type {PageTable} from '../../navigation/pages';

export type PlayRoutes = {};

export const playPages: PageTable<PlayRoutes> = {};
