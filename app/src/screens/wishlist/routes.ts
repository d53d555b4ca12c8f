import type {PageTable} from '@/navigation/pages';
import {DeckMissingPage, SetMissingPage} from './MissingPages';
import {WishlistPage} from './WishlistPage';
import {WishSearchPage} from './WishSearchPage';

export type WishlistRoutes = {
  Wishlist: undefined;
  WishSearch: undefined;
  DeckMissing: {deckId: string};
  SetMissing: {code: string; name: string};
};

export const wishlistPages: PageTable<WishlistRoutes> = {
  Wishlist: {component: WishlistPage, title: 'wishlist.title'},
  WishSearch: {component: WishSearchPage, title: 'wishlist.find'},
  DeckMissing: {component: DeckMissingPage, title: 'wishlist.missing.title'},
  SetMissing: {component: SetMissingPage, title: 'wishlist.missing.title'},
};
