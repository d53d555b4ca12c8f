import type {ServerConfig} from '@deckbuilder/core/api/config';
import type {CardProvider} from '@deckbuilder/core/cards/cardSource';
import type {DeviceCatalogue} from '@deckbuilder/core/catalogue/deviceCatalogue';
import type {StackIndex} from '@deckbuilder/core/collection/stack';
import type {LocalStore} from '@deckbuilder/core/store/localStore';
import type {CardLoader} from '@deckbuilder/core/upkeep/cardLoader';
import type {AxiosInstance} from 'axios';
import {createContext, useContext} from 'react';

/** What signing in provides. */
export interface SignedIn {
  accountId: string;
  /** Names the device's database, which may have served an earlier account of the same person. */
  storeId: string;
  config: ServerConfig;
  /** The app's own server, with the session's token. */
  backend: AxiosInstance;
}

export interface Services extends SignedIn {
  store: LocalStore;
  stacks: StackIndex;
  cards: CardProvider;
  catalogue: DeviceCatalogue;
  cardLoader: CardLoader;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('The services are not open yet.');
  return services;
}
