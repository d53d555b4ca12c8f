import type {PageTable} from '@/navigation/pages';
import {DeckAuditPage} from './DeckAuditPage';
import {PullListPage} from './PullListPage';

export type BuildingRoutes = {
  PullList: {deckId: string; showsHeld?: boolean};
  DeckAudit: {deckId: string};
};

export const buildingPages: PageTable<BuildingRoutes> = {
  PullList: {component: PullListPage, title: 'building.pullList.title'},
  DeckAudit: {component: DeckAuditPage, title: 'building.audit.title'},
};
