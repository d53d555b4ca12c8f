/** What a combo comes to, the most decisive first: how published results say it, and how we do. */
export const OUTCOMES = {
  wins: [/win the game|each opponent loses the game/i, 'Wins the game.'],
  turns: [/infinite turns/i, 'Takes every turn.'],
  kills: [/loses the game/i, 'Knocks a player out.'],
  damage: [/infinite (?:combat )?damage/i, 'Deals huge or endless damage.'],
  drain: [/infinite lifeloss/i, 'Drains huge amounts of life.'],
  combats: [/infinite combat phases/i, 'Takes endless combats.'],
  mill: [/infinite mill|exile each opponent's library/i, 'Empties a library.'],
  tokens: [/infinite [\w ]*(?:tokens|copies)/i, 'Makes huge numbers of tokens or copies.'],
  mana: [/infinite [\w -]*mana/i, 'Makes huge or endless mana.'],
  cards: [/infinite (?:card draw|looting|rummaging)/i, 'Draws most of your deck.'],
  selfMill: [/infinite self-mill|exile your library/i, 'Empties your own library.'],
  life: [/infinite lifegain/i, 'Gains huge amounts of life.'],
  size: [/infinitely|infinite \+1/i, 'Makes creatures as big as you like.'],
  lock: [/lock|denial|(?:destroy|exile) all/i, 'Locks opponents out or clears their boards.'],
  draw: [/draw the game/i, 'Ends the game in a draw.'],
  loop: [/infinite/i, 'Repeats without end, which a third card can turn into a win.'],
  other: [/^/, 'The two cards are far stronger together.'],
} satisfies Record<string, [RegExp, string]>;

export type Outcome = keyof typeof OUTCOMES;

export const outcomeOf = (results: string) =>
  (Object.keys(OUTCOMES) as Outcome[]).find(key => OUTCOMES[key][0].test(results)) ?? 'other';
