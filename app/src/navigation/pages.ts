import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ParseKeys} from 'i18next';
import type {ComponentType} from 'react';
import type {AiRoutes} from '@/screens/ai/routes';
import type {BuildingRoutes} from '@/screens/building/routes';
import type {CollectionRoutes} from '@/screens/collection/routes';
import type {DeckRoutes} from '@/screens/decks/routes';
import type {FormatRoutes} from '@/screens/formats/routes';
import type {PlayRoutes} from '@/screens/play/routes';
import type {PowerRoutes} from '@/screens/power/routes';
import type {ScannerRoutes} from '@/screens/scanner/routes';
import type {AccountRoutes} from '@/screens/settings/routes';
import type {TradeRoutes} from '@/screens/trades/routes';
import type {ValueRoutes} from '@/screens/value/routes';
import type {WishlistRoutes} from '@/screens/wishlist/routes';

export type TabRoutes = Record<'Collection' | 'Decks' | 'Trades' | 'Play' | 'Settings', undefined>;

export type Routes = {Home: NavigatorScreenParams<TabRoutes> | undefined} & AccountRoutes &
  AiRoutes &
  BuildingRoutes &
  CollectionRoutes &
  DeckRoutes &
  FormatRoutes &
  PlayRoutes &
  PowerRoutes &
  ScannerRoutes &
  TradeRoutes &
  ValueRoutes &
  WishlistRoutes;

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export interface PageEntry<Name extends keyof Routes> {
  component: ComponentType<PageProps<Name>>;
  title: ParseKeys;
  options?: NativeStackNavigationOptions;
}

/** Each area lists its own pages, and the root stack mounts them all. */
export type PageTable<Area> = {[Name in keyof Area & keyof Routes]: PageEntry<Name>};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
