import {refOf} from '../../cards/cardRef';
import type {RequestOf} from '../request';
import {
  advisedCards,
  type Answer,
  countNote,
  questionFor,
  type Resources,
  universeNote,
} from './adviser';
import {printingOf} from './cardPool';
import {briefOf, resolveDeck} from './heldDeck';
import {Ranking} from './ranking';
import {colorsNamedIn} from './theme';

export async function makePackage(
  {input: {theme, size, deck}}: RequestOf<'package'>,
  resources: Resources,
): Promise<Answer> {
  const brief = briefOf(resolveDeck(resources.pool, deck).lines, theme);
  const named = colorsNamedIn(theme).filter(color => brief.colors.includes(color));
  const colors = named.length > 0 ? named : brief.colors;
  const ranking = new Ranking(resources.pool, {...brief, colors});
  // The theme is the whole point of a package, so it counts twice.
  const ranked = ranking
    .best(entry => ranking.meritOf(entry) + ranking.themeOf(entry))
    .filter(entry => ranking.themeOf(entry) > 0);
  const {picks, dropped} = await advisedCards(
    resources,
    questionFor('package', ranking, ranked, {size, deck: brief.deck?.map(card => card.name)}),
    entry => ranking.allows(entry),
  );
  const chosen = [...new Set([...picks, ...ranked])].slice(0, size);
  return {
    cards: chosen.map(entry => ({...refOf(printingOf(entry)), qty: 1, section: 'main'})),
    notes: [
      ...countNote('fewCards', size - chosen.length),
      ...universeNote(ranking),
      ...countNote('dropped', dropped),
    ],
  };
}
