/** Scryfall refuses a library's default User-Agent, on its image host too. */
export const CLIENT_NAME: string | undefined = 'TradingCardDeckBuilder/1.0';
