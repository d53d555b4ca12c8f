/** The mono-green commander of the sample cards, whom the advice below is for. */
export const COMMANDER = 'Maelis, Grove Warden';

export const BAD_PICKS = {
  invented: 'Sword of Wishful Thinking',
  offColor: 'Cinder Volley',
  banned: 'Forbidden Hourglass',
  commander: COMMANDER,
};
export const GOOD_PICK = 'Forgotten Trinket';

/** A careless model's answer: invented, off-colour, banned and repeated cards around one good one. */
export function carelessAdvice(cut = '') {
  const cards = [...Object.values(BAD_PICKS), GOOD_PICK, GOOD_PICK.toUpperCase()];
  return {cards, swaps: cards.map(add => ({add, cut, reason: `The model likes ${add}.`}))};
}
