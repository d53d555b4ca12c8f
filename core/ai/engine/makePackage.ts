import type {RequestOf} from '../request';
import {type PoolCard, printingOf} from './cardPool';
import {type Answer, modelPicks, questionFor, type Resources} from './languageModel';
import {countNote, universeNote, unknownWordsNote} from './notes';
import {contextOf, resolveDeck} from './pricedDeck';
import {Ranking} from './ranking';
import {readTheme} from './theme';

/** The theme is the whole point of a package, so it counts for far more than in a deck. */
const THEME_POINTS = 15;

export async function makePackage(
  {input}: RequestOf<'package'>,
  resources: Resources,
): Promise<Answer> {
  const {size, deck} = input;
  const theme = readTheme(input.theme, resources.pool);
  const context = contextOf(resolveDeck(resources.pool, deck).lines, theme);
  const named = context.colors.filter(color => theme.colors.includes(color));
  const {price} = theme;
  const cardLimit =
    price?.scope === 'total' ? {...price, cents: Math.floor(price.cents / size)} : price;
  const ranking = new Ranking(resources.pool, {
    ...context,
    colors: named.length > 0 ? named : context.colors,
    cardLimit,
  });
  // "Under $1" or "green" alone only narrows the choice down.
  const hasSubject = theme.topics.length > 0 || theme.universe !== undefined;
  const isOnTheme = (entry: PoolCard) => !hasSubject || ranking.themeOf(entry) > 0;
  const ranked = ranking
    .best(entry => ranking.scoreOf(entry) + THEME_POINTS * ranking.themeOf(entry))
    .filter(isOnTheme);
  const {picks, dropped} = await modelPicks(
    resources,
    questionFor('package', ranking, ranked, {
      theme: input.theme,
      size,
      deck: context.deck?.map(card => card.name),
    }),
    // A model may understand words that the engine does not, so such a theme cannot be checked.
    entry => ranking.allows(entry) && (theme.unknownWords.length > 0 || isOnTheme(entry)),
  );
  const chosen = [...new Set([...picks, ...ranked])].slice(0, size);
  return {
    cards: chosen.map(entry => ({...printingOf(entry, price?.currency), qty: 1, section: 'main'})),
    notes: [
      ...unknownWordsNote(theme),
      ...countNote('fewCards', size - chosen.length),
      ...universeNote(theme),
      ...countNote('dropped', dropped),
    ],
  };
}
