export const decks = {
  refusals: {},
};
