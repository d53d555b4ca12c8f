import type {CardsConfig} from '@deckbuilder/core/api/config';
import {type AppOptions, buildApp, LIVE_CARDS} from '@deckbuilder/server/app';
import {readRawCards} from '@deckbuilder/server/cards/cardFile';
import {LocalCardService} from '@deckbuilder/server/localCards/cardService';
import {CardShelf} from '@deckbuilder/server/localCards/cardShelf';
import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import {type Environment, readSettings} from '@deckbuilder/server/settings';

/** With neither, cards come from Scryfall itself. */
export interface CardChoice {
  /** The path of a Scryfall JSON Lines file. */
  cards?: string;
  demo?: boolean;
}

async function localCards(file?: string): Promise<{config: CardsConfig; shelf: CardShelf}> {
  if (!file) {
    return {config: {kind: 'demo', apiUrl: '/scryfall'}, shelf: await CardShelf.of(SAMPLE_CARDS)};
  }
  const shelf = await CardShelf.of(readRawCards(file));
  if (shelf.catalog.cards.length === 0) throw new Error(`${file} holds no cards.`);
  // The app keeps the list of names for each address, so each file gets an address of its own.
  return {config: {kind: 'file', apiUrl: `/scryfall/${shelf.version}`}, shelf};
}

/** The server, the web app and, if chosen, the local card service on one origin; not yet listening. */
export async function assembleProduct(
  choice: CardChoice,
  env: Environment,
  options: AppOptions,
  Service = LocalCardService,
) {
  const settings = readSettings(env);
  if (!choice.cards && !choice.demo)
    return {app: await buildApp(settings, {...options, cards: LIVE_CARDS})};
  const local = await localCards(choice.cards);
  const cardService = new Service(local.shelf);
  const app = await buildApp(settings, {
    ...options,
    cards: local.config,
    cardFeed: cardService.feed,
  });
  await app.register(cardService.routes, {prefix: local.config.apiUrl});
  return {app, cardService, cardsPath: local.config.apiUrl};
}
