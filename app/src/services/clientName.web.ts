/** A browser sends its own User-Agent, which Scryfall accepts. */
export const CLIENT_NAME: string | undefined = undefined;
