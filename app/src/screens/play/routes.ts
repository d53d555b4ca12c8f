import type {Seat} from '@deckbuilder/core/play/game';
import type {PageTable} from '@/navigation/pages';
import {LifePage} from './LifePage';
import {NewGamePage} from './NewGamePage';
import {PodPage} from './PodPage';
import {ScanScorePage} from './ScanScorePage';

export type PlayRoutes = {
  NewGame: {seats?: Seat[]; startingLife?: number};
  Life: undefined;
  Pod: undefined;
  ScanScore: undefined;
};

export const playPages: PageTable<PlayRoutes> = {
  NewGame: {component: NewGamePage, title: 'play.setup.title'},
  Life: {component: LifePage, title: 'play.life.title'},
  Pod: {component: PodPage, title: 'play.pod.title'},
  ScanScore: {component: ScanScorePage, title: 'play.pod.scan'},
};
