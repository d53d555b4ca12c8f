import {account} from './account';
import {ai} from './ai';
import {browsing} from './browsing';
import {building} from './building';
import {cardPage} from './cardPage';
import {cards} from './cards';
import {collection} from './collection';
import {common} from './common';
import {decks} from './decks';
import {formats} from './formats';
import {mana} from './mana';
import {photoReview} from './photoReview';
import {play} from './play';
import {power} from './power';
import {scanner} from './scanner';
import {trades} from './trades';
import {value} from './value';
import {wishlist} from './wishlist';

const areas = {
  account,
  ai,
  browsing,
  building,
  cardPage,
  cards,
  collection,
  common,
  decks,
  formats,
  mana,
  photoReview,
  play,
  power,
  scanner,
  trades,
  value,
  wishlist,
};

const refusals: typeof common.refusals = Object.assign(
  {},
  ...Object.values(areas).map(area => area.refusals),
);

export const en = {...areas, refusals};
